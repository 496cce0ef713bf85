"""Expiring signed links, which let a contact open a file without an account."""

import hashlib
from datetime import timedelta
from uuid import UUID

from itsdangerous import BadData, TimestampSigner, base64_decode, base64_encode

from callstride.core.clock import get_current_time
from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.media.models import MediaAsset
from callstride.media.schemas import MediaLink


def create_signed_link(asset: MediaAsset) -> MediaLink:
    # Links are sent by SMS, so the token holds the id's 16 bytes and nothing else.
    token = _create_signer().sign(base64_encode(asset.id.bytes)).decode()
    return MediaLink(
        url=f"{get_settings().public_url}/m/{token}",
        expires_at=get_current_time() + _get_link_lifetime(),
    )


def find_linked_asset(token: str) -> MediaAsset | None:
    """Return None if `token` is invalid or expired, or if its asset is deleted."""
    max_age_seconds = int(_get_link_lifetime().total_seconds())
    try:
        encoded_id = _create_signer().unsign(token, max_age=max_age_seconds)
    except BadData:
        return None
    asset = db.session.get(MediaAsset, UUID(bytes=base64_decode(encoded_id)))
    return asset if asset and not asset.deleted else None


def _create_signer() -> TimestampSigner:
    secret_key = get_settings().secret_key.get_secret_value()
    return TimestampSigner(secret_key, salt="media-link", digest_method=hashlib.sha256)


def _get_link_lifetime() -> timedelta:
    return timedelta(days=get_settings().media_link_days)
