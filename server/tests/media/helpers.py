from io import BytesIO

from PIL import Image

from tests.helpers import build_auth_headers


def encode_image(size=(1200, 900), image_format="JPEG", mode="RGB", **options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **options)
    return buffer.getvalue()


def upload_file(client, member, asset, content):
    data = {"id": str(asset.id), "file": (BytesIO(content), "upload")}
    return client.post("/media", data=data, headers=build_auth_headers(member))


def get_media(client, member, asset, suffix=""):
    return client.get(
        f"/media/{asset.id}{suffix}", headers=build_auth_headers(member), buffered=True
    )
