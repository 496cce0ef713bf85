from http import HTTPStatus

from apiflask import APIBlueprint
from flask import redirect, request
from werkzeug import Response

from callstride.auth.guards import get_current_member, get_member_limit_key, token_auth
from callstride.card_payments.accounts import (
    create_onboarding_url,
    refresh_account_status,
    set_account_paused,
)
from callstride.card_payments.checkouts import open_checkout
from callstride.card_payments.gateway import ProcessorError
from callstride.card_payments.pages import (
    find_invoice_by_token,
    render_pay_page,
)
from callstride.card_payments.schemas import (
    CardPaymentPreferences,
    CardPaymentSetup,
    ProcessorOnboardingLink,
)
from callstride.card_payments.webhooks import handle_webhook
from callstride.core.database import db
from callstride.core.pages import PAGE_RESPONSES, render_message_page
from callstride.core.rate_limits import hash_limit_key, limit_link_requests, limiter

blueprint = APIBlueprint("card_payments", __name__, template_folder="templates")

# Each request uses the processor's rate limit, which all organizations share.
limit_processor_requests = limiter.shared_limit(
    "60 per minute", scope="processor_requests", key_func=get_member_limit_key
)


@blueprint.get("/card-payments")
@blueprint.auth_required(token_auth)
@blueprint.output(CardPaymentSetup)
@limit_processor_requests
def get_setup() -> CardPaymentSetup:
    return CardPaymentSetup(status=refresh_account_status(get_current_member().organization))


@blueprint.put("/card-payments")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.input(CardPaymentPreferences, arg_name="body")
@blueprint.output(CardPaymentSetup)
@limit_processor_requests
def put_preferences(body: CardPaymentPreferences) -> CardPaymentSetup:
    organization = get_current_member().organization
    return CardPaymentSetup(status=set_account_paused(organization, body.is_paused))


@blueprint.post("/card-payments/onboarding-link")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.output(ProcessorOnboardingLink)
@limit_processor_requests
def post_onboarding_link() -> ProcessorOnboardingLink:
    return ProcessorOnboardingLink(url=create_onboarding_url(get_current_member()))


@blueprint.get("/card-payments/return")
@blueprint.doc(responses=PAGE_RESPONSES)
def get_return_page() -> Response:
    """Public by design: a static page that ends the processor's onboarding."""
    return render_message_page("card_payments", "return")


@blueprint.post("/webhooks/card-payments")
@blueprint.output({}, status_code=HTTPStatus.NO_CONTENT.value)
def post_webhook() -> None:
    """Public by design: the processor's signature is the authorization."""
    handle_webhook(request.get_data(), dict(request.headers))


@blueprint.get("/pay/<token>")
@blueprint.doc(responses=PAGE_RESPONSES)
@limit_link_requests
def get_pay_page(token: str) -> Response:
    """Public by design. It creates nothing, because mail scanners open links."""
    invoice = find_invoice_by_token(token)
    if invoice is None:
        return render_message_page("card_payments", "not_found", status=HTTPStatus.NOT_FOUND)
    return render_pay_page(invoice)


@blueprint.post("/pay/<token>")
@blueprint.doc(responses=PAGE_RESPONSES | {303: "Redirects to a checkout for the current balance"})
@limit_link_requests
@limiter.limit("20 per minute", key_func=lambda: hash_limit_key(request.path))
def post_pay_page(token: str) -> Response:
    """Public by design: the random token is the authorization."""
    invoice = find_invoice_by_token(token)
    if invoice is None:
        return render_message_page("card_payments", "not_found", status=HTTPStatus.NOT_FOUND)
    try:
        return redirect(open_checkout(invoice) or request.path, HTTPStatus.SEE_OTHER)
    except ProcessorError as error:
        db.session.rollback()
        return render_pay_page(invoice, error.code)
