from http import HTTPStatus
from typing import Any

from apiflask import APIBlueprint
from babel import Locale
from flask import render_template

from callstride.auth.guards import get_current_member, token_auth
from callstride.core.database import db
from callstride.core.translations import load_translations
from callstride.messages.models import EmailMessage
from callstride.messages.opt_outs import find_message_by_token, unsubscribe_recipient
from callstride.messages.quota import get_email_quota
from callstride.messages.schemas import EmailQuota
from callstride.organizations.models import Member

blueprint = APIBlueprint("messages", __name__, template_folder="templates")

PAGE_RESPONSES: dict[int, Any] = {
    status.value: {"description": status.phrase, "content": {"text/html": {}}}
    for status in (HTTPStatus.OK, HTTPStatus.NOT_FOUND)
}


@blueprint.get("/email-quota")
@blueprint.auth_required(token_auth)
@blueprint.output(EmailQuota)
def get_quota() -> EmailQuota:
    return get_email_quota(get_current_member().organization)


@blueprint.get("/unsubscribe/<token>")
@blueprint.doc(responses=PAGE_RESPONSES)
def get_unsubscribe_page(token: str) -> tuple[str, HTTPStatus]:
    """Ask for confirmation. Mail scanners follow links, so a GET has no effect."""
    return _render_page(find_message_by_token(token), "unsubscribe")


@blueprint.post("/unsubscribe/<token>")
@blueprint.doc(responses=PAGE_RESPONSES)
def post_unsubscribe(token: str) -> tuple[str, HTTPStatus]:
    """Unsubscribe in one click, as RFC 8058 specifies."""
    message = find_message_by_token(token)
    if message:
        unsubscribe_recipient(message)
    return _render_page(message, "unsubscribed")


def _render_page(message: EmailMessage | None, page_name: str) -> tuple[str, HTTPStatus]:
    sender = db.session.get_one(Member, message.sender_id) if message else None
    language = sender.locale if sender else "en"
    page = render_template(
        "unsubscribe.html",
        page_name=page_name if sender else "invalid_link",
        company=sender.organization.name if sender else "",
        language=language,
        direction=Locale.parse(language).text_direction,
        translations=load_translations("messages", language),
    )
    return page, HTTPStatus.OK if sender else HTTPStatus.NOT_FOUND
