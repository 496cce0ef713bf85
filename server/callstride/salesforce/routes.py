from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response

from callstride.auth.guards import get_current_member, token_auth
from callstride.core.pages import PAGE_RESPONSES, render_message_page
from callstride.core.rate_limits import limit_link_requests
from callstride.organizations.models import Member
from callstride.salesforce import connections, service
from callstride.salesforce.schemas import (
    SalesforceAuthorizationRequest,
    SalesforceAuthorizationResponse,
    SalesforceCallbackQuery,
    SalesforceStatus,
)

blueprint = APIBlueprint("salesforce", __name__, url_prefix="/salesforce")


@blueprint.get("/connection")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.output(SalesforceStatus)
def get_connection() -> SalesforceStatus:
    return service.get_status(get_current_member().org_id)


@blueprint.delete("/connection")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.output({}, status_code=204)
def delete_connection() -> str:
    connections.disconnect_organization(get_current_member().organization)
    return ""


@blueprint.post("/sync")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.output({}, status_code=204)
def post_sync() -> str:
    service.request_sync(get_current_member().organization)
    return ""


@blueprint.post("/authorizations")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.input(SalesforceAuthorizationRequest, arg_name="body")
@blueprint.output(SalesforceAuthorizationResponse)
def post_authorization(body: SalesforceAuthorizationRequest) -> SalesforceAuthorizationResponse:
    url = connections.start_authorization(get_current_member(), body.environment)
    return SalesforceAuthorizationResponse(url=url)


@blueprint.get("/callback")
@blueprint.input(SalesforceCallbackQuery, location="query", arg_name="query")
@blueprint.doc(responses=PAGE_RESPONSES)
@limit_link_requests
def get_callback(query: SalesforceCallbackQuery) -> Response:
    """Name the organization and ask for confirmation, since a sign-in link can be forwarded."""
    authorization = connections.find_authorization(query.state)
    if authorization is None:
        return _render_expired_page()
    return _render_page("confirm" if query.code else "failed", authorization.member)


@blueprint.post("/callback")
@blueprint.input(SalesforceCallbackQuery, location="query", arg_name="query")
@blueprint.doc(responses=PAGE_RESPONSES)
@limit_link_requests
def post_callback(query: SalesforceCallbackQuery) -> Response:
    authorization = connections.find_authorization(query.state)
    if authorization is None:
        return _render_expired_page()
    manager = authorization.member
    is_connected = connections.complete_authorization(authorization, query.code)
    return _render_page("connected" if is_connected else "failed", manager)


def _render_page(page_name: str, manager: Member) -> Response:
    parameters = {"company": manager.organization.name, "email": manager.email}
    return render_message_page("salesforce", page_name, manager.locale, parameters)


def _render_expired_page() -> Response:
    return render_message_page("salesforce", "expired", status=HTTPStatus.NOT_FOUND)
