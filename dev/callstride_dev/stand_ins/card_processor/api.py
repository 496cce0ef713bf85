from collections.abc import Iterable
from http import HTTPStatus
from typing import NoReturn

from flask import Blueprint, abort, make_response, request, url_for
from stripe.params.checkout import SessionCreateParams
from stripe.params.v2.core import AccountCreateParams, AccountLinkCreateParams

from callstride_dev.stand_ins.card_processor.processor import (
    SECRET_KEY,
    JsonObject,
    Processor,
    Session,
    create_id,
)

MIN_AMOUNT = 50
MAX_AMOUNT = 99_999_999


def create_api_blueprint(processor: Processor) -> Blueprint:
    blueprint = Blueprint("card_processor_api", __name__)

    @blueprint.before_request
    def check_request() -> None:
        if processor.is_unavailable:
            _reject_request(HTTPStatus.SERVICE_UNAVAILABLE, "api_error")
        if request.headers.get("Authorization") != f"Bearer {SECRET_KEY}":
            _reject_request(HTTPStatus.UNAUTHORIZED, "secret_key_required")

    _add_account_routes(blueprint, processor)
    _add_session_routes(blueprint, processor)
    return blueprint


def _add_account_routes(blueprint: Blueprint, processor: Processor) -> None:
    @blueprint.post("/v2/core/accounts")
    def create_account() -> JsonObject:
        _check_parameter_names(request.get_json(), AccountCreateParams)
        account_id = create_id("acct")
        processor.pending_account_ids.add(account_id)
        return {"object": "v2.core.account", "id": account_id}

    @blueprint.get("/v2/core/accounts/<account_id>")
    def get_account(account_id: str) -> JsonObject:
        status = "restricted" if account_id in processor.pending_account_ids else "active"
        merchant = {"capabilities": {"card_payments": {"status": status}}}
        is_included = "configuration.merchant" in request.args.values()
        configuration = {"merchant": merchant} if is_included else None
        return {"object": "v2.core.account", "id": account_id, "configuration": configuration}

    @blueprint.post("/v2/core/account_links")
    def create_account_link() -> JsonObject:
        body = request.get_json()
        _check_parameter_names(body, AccountLinkCreateParams)
        url = url_for(
            "card_processor.show_onboarding",
            account_id=body["account"],
            return_url=body["use_case"]["account_onboarding"]["return_url"],
            _external=True,
        )
        return {"object": "v2.core.account_link", "url": url}


def _add_session_routes(blueprint: Blueprint, processor: Processor) -> None:
    @blueprint.post("/v1/checkout/sessions")
    def create_session() -> JsonObject:
        _check_parameter_names((name.split("[")[0] for name in request.form), SessionCreateParams)
        sessions_by_key = {row.idempotency_key: row for row in processor.sessions.values()}
        session = sessions_by_key.get(request.headers["Idempotency-Key"]) or _parse_session()
        processor.sessions[session.id] = session
        url = url_for("card_processor.show_checkout", session_id=session.id, _external=True)
        return session.serialize_session() | {"url": url}

    @blueprint.get("/v1/checkout/sessions/<session_id>")
    def get_session(session_id: str) -> JsonObject:
        if session_id not in processor.sessions:
            return {"object": "checkout.session", "status": "expired", "payment_status": "unpaid"}
        is_expanded = "payment_intent.latest_charge" in request.args.values()
        return _get_own_session(processor, session_id).serialize_session(is_expanded=is_expanded)

    @blueprint.post("/v1/checkout/sessions/<session_id>/expire")
    def expire_session(session_id: str) -> JsonObject:
        session = _get_own_session(processor, session_id)
        if session.status != "open":
            _reject_request(HTTPStatus.BAD_REQUEST, "status_transition_invalid")
        session.status = "expired"
        return session.serialize_session()


def _parse_session() -> Session:
    form = request.form
    amount = int(form["line_items[0][price_data][unit_amount]"])
    if not MIN_AMOUNT <= amount <= MAX_AMOUNT:
        code = "amount_too_small" if amount < MIN_AMOUNT else "amount_too_large"
        _reject_request(HTTPStatus.BAD_REQUEST, code)
    return Session(
        account_id=request.headers["Stripe-Account"],
        idempotency_key=request.headers["Idempotency-Key"],
        description=form["line_items[0][price_data][product_data][name]"],
        amount=amount,
        currency=form["line_items[0][price_data][currency]"],
        metadata={"checkout_id": form["metadata[checkout_id]"]},
        charge_metadata={"checkout_id": form["payment_intent_data[metadata][checkout_id]"]},
        success_url=form["success_url"],
        cancel_url=form["cancel_url"],
    )


def _get_own_session(processor: Processor, session_id: str) -> Session:
    session = processor.sessions.get(session_id)
    if session is None or session.account_id != request.headers.get("Stripe-Account"):
        _reject_request(HTTPStatus.NOT_FOUND, "resource_missing")
    return session


def _check_parameter_names(names: Iterable[str], parameter_type: type) -> None:
    if set(names) - parameter_type.__annotations__.keys():
        _reject_request(HTTPStatus.BAD_REQUEST, "parameter_unknown")


def _reject_request(status: HTTPStatus, code: str) -> NoReturn:
    error = {"type": "invalid_request_error", "code": code, "message": code}
    abort(make_response({"error": error}, status, {"Stripe-Should-Retry": "false"}))
