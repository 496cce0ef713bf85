from apiflask import APIBlueprint

from callstride.auth.guards import get_current_member, token_auth
from callstride.geocoding.commands import COMMANDS
from callstride.geocoding.schemas import GeocodeRequest, GeocodeResult
from callstride.geocoding.service import geocode_address

blueprint = APIBlueprint("geocoding", __name__, cli_group="geocode")
for command in COMMANDS:
    blueprint.cli.add_command(command)


@blueprint.post("/geocode")
@blueprint.auth_required(token_auth)
@blueprint.input(GeocodeRequest, arg_name="body")
@blueprint.output(GeocodeResult)
@blueprint.doc(responses=[404])
def post_geocode(body: GeocodeRequest) -> GeocodeResult:
    return geocode_address(body, get_current_member().organization.country)
