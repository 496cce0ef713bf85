from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import ParamSpec, TypeVar
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request

from callstride.auth.guards import get_current_member, get_member_limit_key, token_auth
from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.core.pages import PAGE_RESPONSES, render_message_page
from callstride.core.rate_limits import limit_link_requests, limiter
from callstride.media.links import create_signed_link, find_linked_asset
from callstride.media.models import MAX_FILE_BYTES
from callstride.media.responses import send_asset, send_thumbnail
from callstride.media.schemas import MediaLink, UploadRequest, UploadResponse
from callstride.media.service import get_visible_asset, save_upload

MULTIPART_OVERHEAD_BYTES = 16 * 1024

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

blueprint = APIBlueprint("media", __name__)


def _accept_large_body(view: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    @wraps(view)
    def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
        request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
        # Ends the authentication's transaction, so a slow upload holds no pooled connection.
        db.session.rollback()
        return view(*args, **kwargs)

    return call_view


@blueprint.post("/media")
@blueprint.auth_required(token_auth)
@limiter.limit("1000 per hour", key_func=get_member_limit_key)
@_accept_large_body
@blueprint.input(UploadRequest, location="files", arg_name="body")
@blueprint.output(UploadResponse)
def post_media(body: UploadRequest) -> UploadResponse:
    save_upload(get_current_member(), body.id, body.file)
    return UploadResponse(id=body.id, url=f"{get_settings().public_url}/media/{body.id}")


@blueprint.get("/media/<uuid:asset_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(FileSchema(), content_type="*/*")
def get_media(asset_id: UUID) -> Response:
    return send_asset(get_visible_asset(get_current_member(), asset_id))


@blueprint.get("/media/<uuid:asset_id>/thumbnail")
@blueprint.auth_required(token_auth)
@blueprint.output(FileSchema(), content_type="image/webp")
def get_thumbnail(asset_id: UUID) -> Response:
    return send_thumbnail(get_visible_asset(get_current_member(), asset_id))


@blueprint.get("/media/<uuid:asset_id>/link")
@blueprint.auth_required(token_auth)
@blueprint.output(MediaLink)
def get_link(asset_id: UUID) -> MediaLink:
    return create_signed_link(get_visible_asset(get_current_member(), asset_id))


@blueprint.get("/m/<token>")
@blueprint.output(FileSchema(), content_type="*/*")
@blueprint.doc(responses={404: PAGE_RESPONSES[404]})
@limit_link_requests
def get_linked_media(token: str) -> Response:
    """Public by design: the signed token is the authorization."""
    asset = find_linked_asset(token)
    if asset and asset.upload_state == "uploaded":
        return send_asset(asset)
    page_name = "pending" if asset and asset.upload_state == "pending" else "expired"
    return render_message_page("media", page_name, status=HTTPStatus.NOT_FOUND)
