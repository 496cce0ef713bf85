import pytest

from callstride.media.models import MAX_FILE_BYTES, MediaAsset
from tests.factories import ContactFactory
from tests.helpers import build_op, get_record_ids, get_row, pull_page, push_ops
from tests.media.factories import MediaAssetFactory
from tests.media.helpers import get_media


def build_create_media_op(**payload):
    defaults = {
        "type": "document",
        "name": "Quote.pdf",
        "mimeType": "application/pdf",
        "sizeBytes": 8,
        "createdAt": "2027-01-04T09:00:00Z",
    }
    return build_op("mediaAsset", **(defaults | payload))


@pytest.mark.parametrize(
    ("payload", "expected_state"),
    [
        ({"sizeBytes": MAX_FILE_BYTES}, "pending"),
        ({"sizeBytes": MAX_FILE_BYTES + 1}, "failed"),
        ({"type": "url", "url": "https://example.com/tour"}, "uploaded"),
    ],
)
def test_server_derives_the_initial_upload_state(client, rep, payload, expected_state):
    push_ops(client, rep, [build_create_media_op(**payload)])

    [record] = pull_page(client, rep)["records"]["mediaAsset"]
    assert record["uploadState"] == expected_state


@pytest.mark.parametrize(
    "payload",
    [
        {"type": "url", "url": "javascript:void(0)"},
        {"type": "url"},
        {"url": "https://example.com"},
        {"name": "Quote\r\n.pdf"},
        {"mimeType": "text/plain\n"},
        {"sizeBytes": -1},
        {"uploadState": "uploaded"},
        {"storagePath": "other/file.pdf"},
    ],
)
def test_invalid_asset_is_refused(client, rep, payload):
    [result] = push_ops(client, rep, [build_create_media_op(**payload)])

    assert result["code"] == "invalid_input"


def test_rep_pulls_shared_media_and_that_of_their_contacts(client, rep, other_rep):
    shared_asset = MediaAssetFactory(owner=other_rep)
    contact_asset = MediaAssetFactory(owner=other_rep, contact_id=ContactFactory(owner=rep).id)
    MediaAssetFactory(owner=rep, contact_id=ContactFactory(owner=other_rep).id)

    pulled_ids = get_record_ids(pull_page(client, rep), "mediaAsset")

    assert pulled_ids == [str(shared_asset.id), str(contact_asset.id)]


def test_rep_cannot_delete_the_media_of_a_teammate(client, rep, other_rep):
    asset = MediaAssetFactory(owner=other_rep)

    [result] = push_ops(client, rep, [build_op("mediaAsset", asset.id, op="delete")])

    assert result["code"] == "forbidden"


def test_deleting_a_contact_soft_deletes_only_its_media(client, rep):
    contact = ContactFactory(owner=rep)
    asset = MediaAssetFactory(owner=rep, contact_id=contact.id, content=b"%PDF")
    MediaAssetFactory(owner=rep, contact_id=ContactFactory(owner=rep).id)
    cursor = pull_page(client, rep)["cursor"]

    push_ops(client, rep, [build_op("contact", contact.id, op="delete")])

    assert pull_page(client, rep, cursor)["removedIds"]["mediaAsset"] == [str(asset.id)]
    assert get_media(client, rep, asset).status_code == 404


def test_media_attached_offline_to_a_deleted_contact_is_soft_deleted(client, rep):
    op = build_create_media_op(contactId=str(ContactFactory(owner=rep, deleted=True).id))

    push_ops(client, rep, [op])

    assert get_row(MediaAsset, op["recordId"]).deleted
