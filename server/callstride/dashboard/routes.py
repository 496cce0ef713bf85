from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request

from callstride.auth.cookies import set_session_cookies
from callstride.auth.guards import get_current_member, get_member_limit_key, token_auth
from callstride.auth.routes import limit_sign_in_failures
from callstride.auth.schemas import VerifyRequest
from callstride.core.errors import ApiError
from callstride.core.rate_limits import limiter
from callstride.dashboard import contact_queries, schemas, sessions, team_activity
from callstride.dashboard.contact_import import import_contacts
from callstride.dashboard.static_files import send_dashboard_file

blueprint = APIBlueprint("dashboard", __name__)
require_manager = blueprint.auth_required(token_auth, roles=["manager"])
limit_bulk_requests = limiter.limit("60 per minute", key_func=get_member_limit_key)


@blueprint.get("/dashboard/")
@blueprint.get("/dashboard/<path:path>")
def get_dashboard_file(path: str = "") -> Response:
    return send_dashboard_file(path)


@blueprint.post("/auth/session")
@blueprint.input(VerifyRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@limit_sign_in_failures
def create_cookie_session(body: VerifyRequest) -> Response:
    # A cross-site form cannot send this content type, which prevents login CSRF.
    if not request.is_json:
        raise ApiError(HTTPStatus.UNSUPPORTED_MEDIA_TYPE, "invalid_input", "body must be JSON")
    response = Response(status=HTTPStatus.NO_CONTENT)
    set_session_cookies(response, sessions.issue_manager_token(body.email, body.code))
    return response


@blueprint.get("/auth/session")
@require_manager
@blueprint.output(schemas.DashboardSession)
def get_session() -> schemas.DashboardSession:
    return sessions.describe_session(get_current_member())


@blueprint.get("/contacts")
@require_manager
@blueprint.input(schemas.ContactPageQuery, location="query", arg_name="query")
@blueprint.output(schemas.ContactPage)
def get_contacts(query: schemas.ContactPageQuery) -> schemas.ContactPage:
    return contact_queries.get_contact_page(get_current_member(), query)


@blueprint.get("/contacts/ids")
@require_manager
@blueprint.input(schemas.ContactQuery, location="query", arg_name="query")
@blueprint.output(schemas.ContactIds)
def get_contact_ids(query: schemas.ContactQuery) -> schemas.ContactIds:
    return schemas.ContactIds(
        contact_ids=contact_queries.list_contact_ids(get_current_member(), query)
    )


@blueprint.get("/contacts/tags")
@require_manager
@blueprint.output(schemas.ContactTags)
def get_contact_tags() -> schemas.ContactTags:
    return schemas.ContactTags(tags=contact_queries.list_tags(get_current_member()))


@blueprint.get("/contacts/export")
@require_manager
@blueprint.input(schemas.ContactQuery, location="query", arg_name="query")
@blueprint.output(schemas.ContactExport)
@limit_bulk_requests
def get_contact_export(query: schemas.ContactQuery) -> Response:
    body = contact_queries.build_export_json(get_current_member(), query)
    return Response(body, mimetype="application/json")


@blueprint.post("/contacts/import")
@require_manager
@blueprint.input(schemas.ImportRequest, arg_name="body")
@blueprint.output(schemas.ImportResult)
@limit_bulk_requests
def post_contact_import(body: schemas.ImportRequest) -> schemas.ImportResult:
    return import_contacts(get_current_member(), body)


@blueprint.get("/contacts/<uuid:contact_id>")
@require_manager
@blueprint.output(schemas.ContactRow)
def get_contact(contact_id: UUID) -> schemas.ContactRow:
    return contact_queries.get_contact_row(get_current_member(), contact_id)


@blueprint.get("/activities")
@require_manager
@blueprint.output(schemas.ActivityFeed)
def get_activities() -> schemas.ActivityFeed:
    return team_activity.get_activity_feed(get_current_member())


@blueprint.get("/campaigns")
@require_manager
@blueprint.output(schemas.CampaignProgressList)
def get_campaigns() -> schemas.CampaignProgressList:
    return team_activity.list_running_campaigns(get_current_member())


@blueprint.get("/check-ins")
@require_manager
@blueprint.input(schemas.CheckInQuery, location="query", arg_name="query")
@blueprint.output(schemas.CheckInList)
def get_check_ins(query: schemas.CheckInQuery) -> schemas.CheckInList:
    return team_activity.list_check_ins(get_current_member(), query)
