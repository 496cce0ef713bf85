from http import HTTPStatus

import sqlalchemy as sa
from apiflask import APIBlueprint
from sqlalchemy.exc import OperationalError

from callstride.core.database import db
from callstride.core.errors import ApiError

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output({}, status_code=204)
def check_health() -> str:
    try:
        db.session.execute(sa.select(1))
    except OperationalError as error:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, "server_error", "PostgreSQL is unreachable"
        ) from error
    return ""
