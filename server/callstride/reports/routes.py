from apiflask import APIBlueprint

from callstride.auth.guards import get_current_member, token_auth
from callstride.reports.schemas import ActivityReport, ActivityReportQuery
from callstride.reports.service import build_activity_report

blueprint = APIBlueprint("reports", __name__)


@blueprint.get("/reports/activity")
@blueprint.auth_required(token_auth)
@blueprint.input(ActivityReportQuery, location="query", arg_name="query")
@blueprint.output(ActivityReport)
def get_activity_report(query: ActivityReportQuery) -> ActivityReport:
    return build_activity_report(get_current_member(), query)
