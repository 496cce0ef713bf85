from apiflask import APIBlueprint

from callstride.accounts.schemas import RegionsQuery
from callstride.auth.guards import token_auth
from callstride.time_zones.schemas import TimeZoneList
from callstride.time_zones.service import list_time_zones

blueprint = APIBlueprint("time_zones", __name__)


@blueprint.get("/time-zones")
@blueprint.auth_required(token_auth)
@blueprint.input(RegionsQuery, location="query", arg_name="query")
@blueprint.output(TimeZoneList)
def get_time_zones(query: RegionsQuery) -> TimeZoneList:
    return list_time_zones(query.locale)
