"""The public pay page, in the language of the visitor's browser."""

import re
from functools import partial
from http import HTTPStatus

import sqlalchemy as sa
from babel import Locale
from babel.dates import format_date
from babel.numbers import format_decimal
from flask import Response, render_template, request

from callstride.card_payments.checkouts import find_open_checkout, get_chargeable_minor
from callstride.core.database import db
from callstride.core.money import format_money
from callstride.core.pages import PAGE_HEADERS, get_browser_language
from callstride.core.translations import load_translations
from callstride.invoices.models import Invoice
from callstride.invoices.totals import calculate_line_amount
from callstride.organizations.models import Organization

PAY_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]+")


def find_invoice_by_token(token: str) -> Invoice | None:
    if not PAY_TOKEN_PATTERN.fullmatch(token):
        return None
    return db.session.scalar(sa.select(Invoice).where(Invoice.pay_token == token))


def render_pay_page(invoice: Invoice, error_code: str | None = None) -> Response:
    language = get_browser_language()
    organization = db.session.get_one(Organization, invoice.org_id)
    checkout = find_open_checkout(invoice.id)
    page = render_template(
        "card_payments/pay.html",
        language=language,
        direction=Locale.parse(language).text_direction,
        text=load_translations("card_payments", language),
        invoice=invoice,
        organization=organization,
        error_code=error_code,
        is_chargeable=get_chargeable_minor(invoice) > 0,
        # The customer can return from the processor before its webhook arrives.
        is_confirming=checkout is not None and request.args.get("checkout") == str(checkout.id),
        calculate_line_amount=calculate_line_amount,
        format_money=partial(format_money, currency=organization.currency, language=language),
        format_date=partial(format_date, locale=language),
        format_decimal=partial(format_decimal, locale=language),
    )
    return Response(page, HTTPStatus.OK, PAGE_HEADERS)
