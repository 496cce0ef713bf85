from io import BytesIO

import pytest

from callstride.messages import content
from tests.helpers import build_auth_headers, build_op, push_ops
from tests.messages.helpers import deliver_due_email, get_delivery_state, push_email

FILE_CONTENT = b"Rates for 2027"


@pytest.fixture
def asset_id(client, rep, settings, monkeypatch, tmp_path):
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    op = build_op(
        "mediaAsset",
        type="document",
        name="Rates.txt",
        mimeType="text/plain",
        sizeBytes=len(FILE_CONTENT),
        createdAt="2027-01-04T09:00:00Z",
    )
    push_ops(client, rep, [op])
    return op["recordId"]


def upload_file(client, rep, asset_id):
    form = {"id": asset_id, "file": (BytesIO(FILE_CONTENT), "Rates.txt")}
    client.post("/media", data=form, headers=build_auth_headers(rep))


def test_email_waits_for_the_upload_of_its_attachment(client, rep, asset_id, smtp_sink):
    message_id = push_email(client, rep, mediaId=asset_id)
    deliver_due_email()
    state_before_upload = get_delivery_state(message_id)

    upload_file(client, rep, asset_id)
    deliver_due_email()

    [message] = smtp_sink.get_messages()
    assert state_before_upload == ("queued", "awaiting_upload")
    assert [part.get_payload(decode=True) for part in message.iter_attachments()] == [FILE_CONTENT]


def test_large_attachment_is_sent_as_a_working_link(client, rep, asset_id, smtp_sink, monkeypatch):
    monkeypatch.setattr(content, "MAX_ATTACHMENT_BYTES", len(FILE_CONTENT) - 1)
    upload_file(client, rep, asset_id)
    push_email(client, rep, mediaId=asset_id)

    deliver_due_email()

    [message] = smtp_sink.get_messages()
    assert client.get(message.get_content().split()[-1]).data == FILE_CONTENT


def test_email_fails_if_its_attachment_was_deleted(client, rep, asset_id):
    message_id = push_email(client, rep, mediaId=asset_id)
    push_ops(client, rep, [build_op("mediaAsset", asset_id, op="delete")])

    deliver_due_email()

    assert get_delivery_state(message_id) == ("failed", "attachment_missing")
