import struct
from contextlib import suppress
from http import HTTPStatus
from pathlib import Path

from PIL import Image, ImageOps

from callstride.core.errors import ApiError

IMAGE_MIME_TYPES = frozenset({"image/gif", "image/jpeg", "image/png", "image/webp"})
IMAGE_FORMATS = ("GIF", "JPEG", "PNG", "WEBP")
THUMBNAIL_SIZE = (480, 480)
MAX_DECODED_PIXELS = 40_000_000


def write_thumbnail(image_path: Path, thumbnail_path: Path) -> None:
    """Decode the image at `image_path`, which validates it, and save a square WebP crop."""
    try:
        thumbnail = _decode_thumbnail(image_path)
    except Image.DecompressionBombError as error:
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "image_too_large", str(error)) from error
    # Pillow's decoders report malformed data with any of these types.
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "media_corrupt",
            f"Decoding the image failed with {type(error).__name__}",
        ) from error
    thumbnail.save(thumbnail_path, "WEBP")


def _decode_thumbnail(image_path: Path) -> Image.Image:
    with Image.open(image_path, formats=IMAGE_FORMATS) as image:
        # A JPEG is then decoded at as little as 1/8 of its width and height.
        image.draft("RGB", THUMBNAIL_SIZE)
        pixel_count = image.width * image.height
        if pixel_count == 0:
            raise ValueError(f"size={image.size} has no pixels")
        if pixel_count > MAX_DECODED_PIXELS:
            raise Image.DecompressionBombError(
                f"pixel_count={pixel_count} exceeds {MAX_DECODED_PIXELS}"
            )
        thumbnail = ImageOps.fit(image.convert("RGBA"), THUMBNAIL_SIZE)
    # Malformed EXIF data does not make the picture unusable.
    with suppress(LookupError, SyntaxError, TypeError, ValueError, struct.error):
        ImageOps.exif_transpose(thumbnail, in_place=True)
    return thumbnail
