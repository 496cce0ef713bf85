"""Who may call each route. docs/security.md states the same rules."""

from collections.abc import Callable
from dataclasses import dataclass
from io import BytesIO

from tests.access.records import IMAGE_CONTENT

# Maps each route that takes no session to its status without a valid code, link or signature.
PUBLIC_ROUTES = {
    "GET /card-payments/return": 200,
    "GET /dashboard/": 200,
    "GET /dashboard/{path}": 200,
    "GET /health": 204,
    "GET /m/{token}": 404,
    "GET /pay/{token}": 404,
    "GET /salesforce/callback": 404,
    "GET /unsubscribe/{token}": 404,
    "POST /auth/request-code": 422,
    "POST /auth/session": 422,
    "POST /auth/verify": 422,
    "POST /pay/{token}": 404,
    "POST /salesforce/callback": 404,
    "POST /unsubscribe/{token}": 404,
    "POST /webhooks/app-store": 422,
    "POST /webhooks/card-payments": 409,
    "POST /webhooks/play-store": 422,
}


@dataclass(frozen=True)
class RouteRule:
    # Builds the options of a valid request from the record ids.
    build_options: Callable = lambda _ids: {}
    # The status for a permitted caller. It is 409 or 422 if an outside service is not configured.
    status: int = 200
    # Whether the route answers 404 to a caller who cannot see the record that the request names.
    names_record: bool = False
    # Whether a read-only organization is refused.
    requires_writable: bool = False


def use_json(**body):
    return lambda _ids: {"json": body}


def build_period_options(_ids):
    return {"query_string": {"startDate": "2020-01-01", "endDate": "2099-12-31"}}


def build_upload_options(ids):
    return {"data": {"id": ids["mediaAsset"], "file": (BytesIO(IMAGE_CONTENT), "upload")}}


def build_assignment_options(ids):
    return {"json": {"contactIds": [ids["contact"]], "repIds": [ids["member"]]}}


PROFILE = {"memberName": "Dana", "name": "Acme", "industry": "other"}
REGION = {"country": "US", "currency": "USD", "timeZone": "UTC"}

MEMBER_ROUTES = {
    "GET /card-payments": RouteRule(),
    "GET /contacts/{contact_id}/activities": RouteRule(
        lambda _ids: {"query_string": {"before": "2199-01-01T00:00:00Z"}}
    ),
    "GET /email-quota": RouteRule(),
    "GET /media/{asset_id}": RouteRule(names_record=True),
    "GET /media/{asset_id}/link": RouteRule(names_record=True),
    "GET /media/{asset_id}/thumbnail": RouteRule(names_record=True),
    "GET /regions": RouteRule(),
    "GET /reports/activity": RouteRule(build_period_options),
    "GET /reports/finance": RouteRule(build_period_options),
    "GET /sync": RouteRule(),
    "GET /time-zones": RouteRule(),
    "POST /account/deletion": RouteRule(use_json(organizationName="Acme Sales"), status=204),
    "POST /auth/sign-out": RouteRule(status=204),
    "POST /geocode": RouteRule(use_json(address="Austin, TX")),
    "POST /media": RouteRule(build_upload_options, names_record=True, requires_writable=True),
    # ENTITY_RULES covers the ops.
    "POST /sync/ops": RouteRule(use_json(ops=[])),
}

MANAGER_ROUTES = {
    "DELETE /salesforce/connection": RouteRule(status=204),
    "DELETE /team/invitations/{member_id}": RouteRule(status=204),
    "DELETE /team/members/{member_id}": RouteRule(status=204, names_record=True),
    "GET /activities": RouteRule(),
    "GET /auth/session": RouteRule(),
    "GET /billing": RouteRule(),
    "GET /campaigns": RouteRule(),
    "GET /check-ins": RouteRule(build_period_options),
    "GET /contacts": RouteRule(),
    "GET /contacts/export": RouteRule(),
    "GET /contacts/ids": RouteRule(),
    "GET /contacts/tags": RouteRule(),
    "GET /contacts/{contact_id}": RouteRule(names_record=True),
    "GET /salesforce/connection": RouteRule(),
    "GET /team": RouteRule(build_period_options),
    "POST /billing/purchases": RouteRule(use_json(store="app_store", purchaseId="1"), status=422),
    "POST /card-payments/onboarding-link": RouteRule(status=409, requires_writable=True),
    "POST /contacts/import": RouteRule(use_json(fileName="", contacts=[]), requires_writable=True),
    "POST /onboarding": RouteRule(use_json(**PROFILE, **REGION)),
    "POST /salesforce/authorizations": RouteRule(
        use_json(environment="sandbox"), status=409, requires_writable=True
    ),
    "POST /salesforce/sync": RouteRule(status=204, requires_writable=True),
    "POST /team/assignments": RouteRule(
        build_assignment_options, names_record=True, requires_writable=True
    ),
    "POST /team/invitations": RouteRule(use_json(email="new@acme.example"), requires_writable=True),
    "POST /team/invitations/{member_id}/resend": RouteRule(
        status=204, names_record=True, requires_writable=True
    ),
    "POST /team/members/{member_id}/promote": RouteRule(names_record=True, requires_writable=True),
    "PUT /card-payments": RouteRule(use_json(isPaused=True), status=409, requires_writable=True),
}

SESSION_ROUTES = MEMBER_ROUTES | MANAGER_ROUTES
