from apiflask import APIBlueprint

from callstride.accounts.regions import list_regions
from callstride.accounts.schemas import OnboardingRequest, Regions, RegionsQuery
from callstride.accounts.service import complete_onboarding
from callstride.auth.guards import get_current_member, token_auth
from callstride.auth.schemas import Account

blueprint = APIBlueprint("accounts", __name__)


@blueprint.get("/regions")
@blueprint.auth_required(token_auth)
@blueprint.input(RegionsQuery, location="query", arg_name="query")
@blueprint.output(Regions)
def get_regions(query: RegionsQuery) -> Regions:
    return list_regions(query.locale)


@blueprint.post("/onboarding")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.input(OnboardingRequest, arg_name="body")
@blueprint.output(Account)
def post_onboarding(body: OnboardingRequest) -> Account:
    manager = get_current_member()
    complete_onboarding(manager, body)
    return Account(member=manager, organization=manager.organization)
