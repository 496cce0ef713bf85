from flask import Blueprint, abort, redirect, render_template, request, url_for
from werkzeug import Response

from callstride.card_payments.stripe_amounts import convert_from_stripe_amount
from callstride.core.money import format_money
from callstride_dev.stand_ins.card_processor.processor import Processor, Session


def create_pages_blueprint(processor: Processor) -> Blueprint:
    blueprint = Blueprint("card_processor", __name__, template_folder="templates")
    blueprint.context_processor(lambda: {"format_amount": _format_amount})

    def get_session(session_id: str) -> Session:
        return processor.sessions.get(session_id) or abort(404)

    @blueprint.get("")
    def show_payments() -> str:
        sessions = [row for row in processor.sessions.values() if row.status == "complete"]
        return render_template("card_processor/payments.html", sessions=sessions)

    @blueprint.post("/refunds/<session_id>")
    def refund_payment(session_id: str) -> Response:
        session = get_session(session_id)
        processor.refund_session(session, session.amount)
        return redirect(url_for(".show_payments"))

    @blueprint.route("/onboarding/<account_id>", methods=["GET", "POST"])
    def show_onboarding(account_id: str) -> str | Response:
        if request.method == "GET":
            return render_template("card_processor/onboarding.html")
        processor.activate_account(account_id)
        return redirect(request.args["return_url"])

    @blueprint.route("/checkout/<session_id>", methods=["GET", "POST"])
    def show_checkout(session_id: str) -> str | Response:
        session = get_session(session_id)
        result = request.form.get("result")
        if result == "approved" and session.status == "open":
            processor.pay_session(session)
            return redirect(session.success_url)
        return render_template("card_processor/checkout.html", checkout=session, result=result)

    return blueprint


def _format_amount(session: Session) -> str:
    currency = session.currency.upper()
    return format_money(convert_from_stripe_amount(session.amount, currency), currency, "en")
