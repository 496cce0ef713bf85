from uuid import UUID

from apiflask import APIBlueprint

from callstride.activities.schemas import TimelinePage, TimelineQuery
from callstride.activities.service import get_timeline_page
from callstride.auth.guards import get_current_member, token_auth

blueprint = APIBlueprint("activities", __name__)


@blueprint.get("/contacts/<uuid:contact_id>/activities")
@blueprint.auth_required(token_auth)
@blueprint.input(TimelineQuery, location="query", arg_name="query")
@blueprint.output(TimelinePage)
def get_timeline(contact_id: UUID, query: TimelineQuery) -> TimelinePage:
    return get_timeline_page(get_current_member(), contact_id, query)
