import click
import sqlalchemy as sa
from apiflask import APIBlueprint
from flask import Response

from callstride.auth.guards import get_current_member, token_auth
from callstride.core.database import db
from callstride.organizations.models import Organization
from callstride.sync.cursor import require_current_epoch
from callstride.sync.pull import pull_changes
from callstride.sync.push import push_ops
from callstride.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

blueprint = APIBlueprint("sync", __name__, cli_group="sync")


@blueprint.get("/sync")
@blueprint.auth_required(token_auth)
@blueprint.input(PullQuery, location="query", arg_name="query")
@blueprint.output(PullResponse)
def get_changes(query: PullQuery) -> Response:
    member = get_current_member()
    require_current_epoch(member, query.epoch)
    body = pull_changes(member, query.since, query.limit)
    return Response(body, mimetype="application/json")


@blueprint.post("/sync/ops")
@blueprint.auth_required(token_auth)
@blueprint.input(PushRequest, arg_name="body")
@blueprint.output(PushResponse)
def post_ops(body: PushRequest) -> Response:
    member = get_current_member()
    require_current_epoch(member, body.epoch)
    response = PushResponse(results=push_ops(member, body.ops))
    return Response(response.model_dump_json(by_alias=True), mimetype="application/json")


@blueprint.cli.command("reset-epoch")
def reset_epoch() -> None:
    """Make every phone download its data again. Run this after restoring a backup."""
    db.session.execute(sa.update(Organization).values(sync_epoch=sa.func.gen_random_uuid()))
    db.session.commit()
    click.echo("Replaced sync_epoch of every organization.")
