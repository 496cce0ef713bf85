from http import HTTPStatus
from pathlib import Path

from flask import Response, send_file

from callstride.core.errors import ApiError
from callstride.media.images import IMAGE_MIME_TYPES
from callstride.media.models import MediaAsset
from callstride.media.storage import get_file_path, get_thumbnail_path

# Any other type, HTML and SVG included, could run a script on the API's origin.
INLINE_MIME_TYPES = IMAGE_MIME_TYPES | {
    "application/pdf",
    "audio/aac",
    "audio/mp4",
    "audio/mpeg",
    "audio/ogg",
    "audio/wav",
    "audio/x-m4a",
    "video/mp4",
    "video/quicktime",
    "video/webm",
}


def send_asset(asset: MediaAsset) -> Response:
    return _send_stored_file(get_file_path(asset), asset.name, asset.mime_type)


def send_thumbnail(asset: MediaAsset) -> Response:
    return _send_stored_file(get_thumbnail_path(asset), "thumbnail.webp", "image/webp")


def _send_stored_file(path: Path, download_name: str, mime_type: str) -> Response:
    if not path.is_file():
        raise ApiError(HTTPStatus.NOT_FOUND, "not_found", "MEDIA_DIRECTORY has no such file")
    is_inline = mime_type in INLINE_MIME_TYPES
    response = send_file(
        path,
        mimetype=mime_type if is_inline else "application/octet-stream",
        as_attachment=not is_inline,
        download_name=download_name,
    )
    response.cache_control.private = True
    return response
