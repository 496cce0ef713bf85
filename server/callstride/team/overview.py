import sqlalchemy as sa

from callstride.check_ins.models import CheckIn
from callstride.core.database import db
from callstride.organizations.models import Member
from callstride.organizations.schemas import MemberRecord
from callstride.reports.periods import PeriodQuery
from callstride.reports.productivity import Productivity, calculate_productivity
from callstride.team.schemas import TeamMember, TeamOverview


def get_team_overview(manager: Member, period: PeriodQuery) -> TeamOverview:
    productivity = calculate_productivity(manager, period)
    last_check_in_id = (
        sa.select(CheckIn.id)
        .where(CheckIn.rep_id == Member.id)
        .order_by(CheckIn.at.desc())
        .limit(1)
        .correlate(Member)
        .scalar_subquery()
    )
    rows = db.session.execute(
        sa.select(Member, CheckIn)
        .outerjoin(CheckIn, CheckIn.id == last_check_in_id)
        .where(Member.org_id == manager.org_id, ~Member.deleted)
        .order_by(Member.name, Member.email)
    )
    return TeamOverview(
        members=[
            _build_team_member(member, productivity.get(member.id, Productivity()), check_in)
            for member, check_in in rows
        ]
    )


def _build_team_member(
    member: Member, productivity: Productivity, last_check_in: CheckIn | None
) -> TeamMember:
    return TeamMember(
        **dict(MemberRecord.model_validate(member)),
        invited_at=member.invited_at,
        last_synced_at=member.last_synced_at,
        assigned_count=productivity.assigned_count,
        worked_count=productivity.worked_count,
        last_check_in=last_check_in,
    )
