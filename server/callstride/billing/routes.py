from apiflask import APIBlueprint

from callstride.auth.guards import get_current_member, token_auth
from callstride.billing.overview import get_billing_overview
from callstride.billing.schemas import BillingOverview

blueprint = APIBlueprint("billing", __name__)


@blueprint.get("/billing")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.output(BillingOverview)
def get_billing() -> BillingOverview:
    return get_billing_overview(get_current_member().organization)
