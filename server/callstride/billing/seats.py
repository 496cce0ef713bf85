from http import HTTPStatus
from uuid import UUID

import sqlalchemy as sa

from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.organizations.models import Member, Organization


def count_used_seats(org_id: UUID) -> int:
    """Count active members and pending invitations."""
    query = sa.select(sa.func.count()).where(Member.org_id == org_id, Member.status != "removed")
    return db.session.scalars(query).one()


def require_available_seat(organization: Organization) -> None:
    is_limited = organization.billing_status != "trial"
    if is_limited and count_used_seats(organization.id) >= organization.seat_count:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "no_seat_available",
            f"all seats of seat_count={organization.seat_count} are used",
        )
