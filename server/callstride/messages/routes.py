from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response

from callstride.auth.guards import get_current_member, token_auth
from callstride.core.database import db
from callstride.core.pages import PAGE_RESPONSES, render_message_page
from callstride.core.rate_limits import limit_link_requests
from callstride.messages.models import EmailMessage
from callstride.messages.opt_outs import find_message_by_token, unsubscribe_recipient
from callstride.messages.quota import get_email_quota
from callstride.messages.schemas import EmailQuota
from callstride.organizations.models import Member

blueprint = APIBlueprint("messages", __name__)


@blueprint.get("/email-quota")
@blueprint.auth_required(token_auth)
@blueprint.output(EmailQuota)
def get_quota() -> EmailQuota:
    return get_email_quota(get_current_member().organization)


@blueprint.get("/unsubscribe/<token>")
@blueprint.doc(responses=PAGE_RESPONSES)
@limit_link_requests
def get_unsubscribe_page(token: str) -> Response:
    """Ask for confirmation. Mail scanners follow links, so a GET has no effect."""
    return _render_page(find_message_by_token(token), "unsubscribe")


@blueprint.post("/unsubscribe/<token>")
@blueprint.doc(responses=PAGE_RESPONSES)
@limit_link_requests
def post_unsubscribe(token: str) -> Response:
    """Unsubscribe in one click, as RFC 8058 specifies."""
    message = find_message_by_token(token)
    if message:
        unsubscribe_recipient(message)
    return _render_page(message, "unsubscribed")


def _render_page(message: EmailMessage | None, page_name: str) -> Response:
    if message is None:
        return render_message_page("messages", "invalid_link", status=HTTPStatus.NOT_FOUND)
    sender = db.session.get_one(Member, message.sender_id)
    parameters = {"company": sender.organization.name}
    return render_message_page("messages", page_name, sender.locale, parameters)
