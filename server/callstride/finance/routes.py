from apiflask import APIBlueprint

from callstride.auth.guards import get_current_member, token_auth
from callstride.finance.schemas import FinanceReport
from callstride.finance.service import build_finance_report
from callstride.reports.periods import PeriodQuery

blueprint = APIBlueprint("finance", __name__)


@blueprint.get("/reports/finance")
@blueprint.auth_required(token_auth)
@blueprint.input(PeriodQuery, location="query", arg_name="query")
@blueprint.output(FinanceReport)
def get_finance_report(query: PeriodQuery) -> FinanceReport:
    return build_finance_report(get_current_member(), query)
