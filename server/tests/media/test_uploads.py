from io import BytesIO

import pytest
from PIL import ExifTags, Image

from callstride.core.database import db
from callstride.media.models import MAX_FILE_BYTES, MediaAsset
from callstride.media.service import media_uploaded
from callstride.media.storage import delete_organization_files, get_file_path
from tests.factories import ContactFactory
from tests.helpers import build_auth_headers, get_row, pull_page, run_concurrently
from tests.media.factories import MediaAssetFactory
from tests.media.helpers import encode_image, get_media, upload_file

PDF_CONTENT = b"%PDF-1.7"
JPEG_CONTENT = encode_image()
ROTATED_180_DEGREES = 3


def create_image_asset(owner, content):
    return MediaAssetFactory(
        owner=owner, type="image", name="Roof.jpg", mime_type="image/jpeg", size_bytes=len(content)
    )


def list_stored_files(settings, organization):
    directory = settings.media_directory / str(organization.id)
    return [path for path in directory.rglob("*") if path.is_file()]


def test_uploaded_file_can_be_downloaded(client, rep):
    asset = MediaAssetFactory(owner=rep)

    response = upload_file(client, rep, asset, PDF_CONTENT)

    expected_url = f"https://api.callstride.example/media/{asset.id}"
    assert response.json == {"id": str(asset.id), "url": expected_url}
    assert get_media(client, rep, asset).data == PDF_CONTENT


def test_upload_state_reaches_other_devices(client, rep, manager):
    asset = MediaAssetFactory(owner=rep)
    cursor = pull_page(client, manager)["cursor"]

    upload_file(client, rep, asset, PDF_CONTENT)

    [record] = pull_page(client, manager, cursor)["records"]["mediaAsset"]
    assert record["uploadState"] == "uploaded"


def test_repeated_upload_keeps_the_first_file(client, rep):
    asset = MediaAssetFactory(owner=rep, content=PDF_CONTENT)

    response = upload_file(client, rep, asset, b"replaced")

    assert response.status_code == 200
    assert get_media(client, rep, asset).data == PDF_CONTENT


def test_concurrent_uploads_send_one_signal(app, rep):
    asset_id = MediaAssetFactory(owner=rep).id
    headers = build_auth_headers(rep)
    signalled_ids = []

    def post_file():
        data = {"id": str(asset_id), "file": (BytesIO(PDF_CONTENT), "upload")}
        return app.test_client().post("/media", data=data, headers=headers).status_code

    with media_uploaded.connected_to(lambda asset, sync_version: signalled_ids.append(asset.id)):
        statuses = run_concurrently([post_file] * 4)

    assert statuses == [200] * 4
    assert signalled_ids == [asset_id]


def test_only_the_author_can_upload(client, rep, manager):
    asset = MediaAssetFactory(owner=rep)

    assert upload_file(client, manager, asset, PDF_CONTENT).status_code == 404


def test_author_can_upload_after_the_contact_is_reassigned(client, rep, other_rep):
    asset = MediaAssetFactory(owner=rep, contact_id=ContactFactory(owner=other_rep).id)

    upload_file(client, rep, asset, PDF_CONTENT)

    assert get_media(client, other_rep, asset).data == PDF_CONTENT


def test_read_only_organization_cannot_upload(client, rep, organization):
    asset = MediaAssetFactory(owner=rep)
    organization.billing_status = "canceled"
    db.session.commit()

    assert upload_file(client, rep, asset, PDF_CONTENT).json["code"] == "read_only"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(JPEG_CONTENT[:2000], "media_corrupt", id="truncated JPEG"),
        pytest.param(encode_image(image_format="PNG")[:500], "media_corrupt", id="truncated PNG"),
        pytest.param(b"<html></html>", "media_corrupt", id="not an image"),
        pytest.param(encode_image((9, 9), "TIFF"), "media_corrupt", id="unsupported format"),
        pytest.param(encode_image((7000, 7000), "PNG", "1"), "image_too_large", id="49 megapixels"),
    ],
)
def test_invalid_image_is_refused_with_its_reason(client, settings, rep, content, expected_code):
    asset = create_image_asset(rep, content)

    response = upload_file(client, rep, asset, content)

    assert (response.status_code, response.json["code"]) == (422, expected_code)
    assert get_row(MediaAsset, asset.id).upload_state == "failed"
    assert list_stored_files(settings, rep.organization) == []


def test_incomplete_file_is_refused_and_can_be_sent_again(client, rep):
    asset = MediaAssetFactory(owner=rep, size_bytes=len(PDF_CONTENT))

    refusal = upload_file(client, rep, asset, PDF_CONTENT[:4])
    upload_file(client, rep, asset, PDF_CONTENT)

    assert refusal.json["code"] == "media_corrupt"
    assert get_row(MediaAsset, asset.id).upload_state == "uploaded"


def test_oversized_request_is_refused_from_its_content_length(client, rep):
    response = client.post(
        "/media",
        headers=build_auth_headers(rep),
        content_type="multipart/form-data; boundary=unused",
        environ_overrides={"CONTENT_LENGTH": str(2 * MAX_FILE_BYTES)},
    )

    assert (response.status_code, response.json["code"]) == (413, "request_too_large")


def test_file_can_exceed_the_size_limit_of_other_routes(app, client, rep):
    content = bytes(app.config["MAX_CONTENT_LENGTH"] + 1)
    asset = MediaAssetFactory(owner=rep, size_bytes=len(content))

    assert upload_file(client, rep, asset, content).status_code == 200


@pytest.mark.parametrize("fields", [{}, {"file": "text"}])
def test_request_without_a_file_is_invalid(client, rep, fields):
    data = {"id": str(MediaAssetFactory(owner=rep).id), **fields}

    response = client.post("/media", data=data, headers=build_auth_headers(rep))

    assert response.json["code"] == "invalid_input"


@pytest.mark.parametrize("name", ["../../Quote.pdf", "..", "見積書", "x" * 255])
def test_file_is_stored_in_the_directory_of_its_asset(client, settings, rep, name):
    asset = MediaAssetFactory(owner=rep, name=name)

    upload_file(client, rep, asset, PDF_CONTENT)

    [path] = list_stored_files(settings, rep.organization)
    assert path.parent.name == str(asset.id)


def test_thumbnail_follows_the_exif_orientation(client, rep):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_180_DEGREES
    buffer = BytesIO()
    # The gradient is stored with its black edge at the top.
    Image.linear_gradient("L").save(buffer, "JPEG", exif=exif)
    asset = create_image_asset(rep, buffer.getvalue())

    upload_file(client, rep, asset, buffer.getvalue())

    thumbnail = Image.open(BytesIO(get_media(client, rep, asset, "/thumbnail").data))
    assert thumbnail.size == (480, 480)
    assert thumbnail.convert("L").getpixel((0, 0)) > 200


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(encode_image(exif=b"Exif\x00\x00malformed"), id="malformed EXIF"),
        pytest.param(encode_image((26408, 30), "GIF"), id="narrow strip"),
        pytest.param(encode_image(mode="CMYK"), id="CMYK"),
    ],
)
def test_unusual_image_is_accepted(client, rep, content):
    assert upload_file(client, rep, create_image_asset(rep, content), content).status_code == 200


def test_deleting_the_files_of_an_organization_keeps_those_of_others(rep):
    deleted_path = get_file_path(MediaAssetFactory(owner=rep, content=PDF_CONTENT))
    retained_path = get_file_path(MediaAssetFactory(content=PDF_CONTENT))

    delete_organization_files(rep.org_id)
    delete_organization_files(rep.org_id)

    assert (deleted_path.exists(), retained_path.exists()) == (False, True)
