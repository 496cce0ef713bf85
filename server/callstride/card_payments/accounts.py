"""Connects an organization's processor account and mirrors its state in the organization."""

from http import HTTPStatus

from callstride.card_payments.models import ProcessorAccount
from callstride.card_payments.processor import (
    get_gateway,
    is_processor_configured,
    lock_processor_calls,
)
from callstride.card_payments.schemas import CardPaymentStatus
from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.organizations.models import Member, Organization
from callstride.organizations.read_only import require_writable
from callstride.organizations.versioning import allocate_sync_version, update_record


def refresh_account_status(organization: Organization) -> CardPaymentStatus:
    lock_processor_calls(organization.id)
    status = _fetch_account_status(organization)
    is_enabled = status == "active"
    if organization.card_payments_enabled != is_enabled:
        sync_version = allocate_sync_version(organization.id)
        # An edit can commit during the processor call, and its `field_updated_at` must be kept.
        db.session.refresh(organization)
        update_record(organization, sync_version, card_payments_enabled=is_enabled)
    db.session.commit()
    return status


def create_onboarding_url(manager: Member) -> str:
    organization = manager.organization
    require_writable(organization)
    gateway = get_gateway()
    lock_processor_calls(organization.id)
    account = db.session.get(ProcessorAccount, organization.id)
    if account is None:
        external_id = gateway.create_account(
            name=organization.name, email=manager.email, country=organization.country
        )
        account = ProcessorAccount(org_id=organization.id, external_id=external_id)
        db.session.add(account)
    db.session.commit()
    return_url = f"{get_settings().public_url}/card-payments/return"
    return gateway.create_onboarding_url(account.external_id, return_url)


def set_account_paused(organization: Organization, is_paused: bool) -> CardPaymentStatus:
    require_writable(organization)
    lock_processor_calls(organization.id)
    account = db.session.get(ProcessorAccount, organization.id)
    if account is None:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "cards_unavailable",
            f"org_id={organization.id} has no processor account",
        )
    account.is_paused = is_paused
    db.session.flush()
    return refresh_account_status(organization)


def _fetch_account_status(organization: Organization) -> CardPaymentStatus:
    if not is_processor_configured():
        return "unavailable"
    gateway = get_gateway()
    if not gateway.supports_currency(organization.currency):
        return "unsupported_currency"
    account = db.session.get(ProcessorAccount, organization.id)
    if account is None:
        return "not_connected"
    if account.is_paused:
        return "paused"
    return "active" if gateway.can_accept_cards(account.external_id) else "pending"
