from datetime import timedelta

import pytest
import time_machine

from callstride.core.clock import get_current_time
from tests.factories import ContactFactory, MemberFactory
from tests.helpers import build_op, push_ops
from tests.media.factories import MediaAssetFactory
from tests.media.helpers import encode_image, get_media

CONTENT = encode_image((8, 8))


@pytest.fixture
def asset(rep):
    contact = ContactFactory(owner=rep)
    return MediaAssetFactory(
        owner=rep, contact_id=contact.id, type="image", mime_type="image/jpeg", content=CONTENT
    )


def get_link_url(client, member, asset):
    return get_media(client, member, asset, "/link").json["url"]


@pytest.mark.parametrize("suffix", ["", "/thumbnail", "/link"])
def test_download_requires_access_to_the_contact(client, asset, rep, other_rep, manager, suffix):
    members = [rep, manager, other_rep, MemberFactory(role="manager")]

    statuses = [get_media(client, member, asset, suffix).status_code for member in members]

    assert statuses == [200, 200, 404, 404]
    assert client.get(f"/media/{asset.id}{suffix}").status_code == 401


def test_asset_without_a_contact_is_shared_with_the_organization(client, rep, other_rep):
    asset = MediaAssetFactory(owner=rep, content=CONTENT)

    assert get_media(client, other_rep, asset).data == CONTENT


def test_pending_asset_has_no_file(client, rep):
    assert get_media(client, rep, MediaAssetFactory(owner=rep)).json["code"] == "media_not_uploaded"


@pytest.mark.parametrize("mime_type", ["text/html", "image/svg+xml", "application/xhtml+xml"])
def test_markup_is_never_served_inline(client, rep, mime_type):
    asset = MediaAssetFactory(owner=rep, mime_type=mime_type, content=b"<svg></svg>")

    responses = [get_media(client, rep, asset), client.get(get_link_url(client, rep, asset))]

    for response in responses:
        assert response.mimetype == "application/octet-stream"
        assert response.headers["Content-Disposition"].startswith("attachment;")


def test_html_file_name_does_not_change_the_served_type(client, rep):
    asset = MediaAssetFactory(owner=rep, name="a.html", mime_type="video/mp4", content=b"<html>")

    response = get_media(client, rep, asset)

    assert response.mimetype == "video/mp4"
    assert response.headers["X-Content-Type-Options"] == "nosniff"


def test_signed_link_serves_a_byte_range_without_a_token(client, asset, rep):
    response = client.get(get_link_url(client, rep, asset), headers={"Range": "bytes=0-9"})

    assert (response.status_code, response.data) == (206, CONTENT[:10])


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(167, 200), (169, 404)])
def test_signed_link_expires_after_seven_days(client, asset, rep, elapsed_hours, expected_status):
    url = get_link_url(client, rep, asset)

    with time_machine.travel(get_current_time() + timedelta(hours=elapsed_hours)):
        assert client.get(url).status_code == expected_status


def test_signature_is_valid_for_one_asset_only(client, asset, rep):
    other_asset = MediaAssetFactory(owner=rep, content=CONTENT)
    unsigned_url, _ = get_link_url(client, rep, asset).rsplit(".", 1)
    _, other_signature = get_link_url(client, rep, other_asset).rsplit(".", 1)

    assert client.get(f"{unsigned_url}.{other_signature}").status_code == 404


def test_deleting_an_asset_revokes_its_links(client, asset, rep):
    url = get_link_url(client, rep, asset)

    push_ops(client, rep, [build_op("mediaAsset", asset.id, op="delete")])

    assert "This link no longer works" in client.get(url).text


def test_link_to_a_pending_asset_explains_it_in_the_browser_language(client, rep):
    url = get_link_url(client, rep, MediaAssetFactory(owner=rep))

    response = client.get(url, headers={"Accept-Language": "es-MX"})

    assert "Este archivo está en camino" in response.text
