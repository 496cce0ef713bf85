from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint

from callstride.auth.guards import get_current_member, token_auth
from callstride.core.rate_limits import limiter
from callstride.organizations.schemas import MemberRecord
from callstride.reports.periods import PeriodQuery
from callstride.team.account_deletion import delete_account
from callstride.team.assignment import assign_contacts
from callstride.team.invitations import invite_member, resend_invitation, revoke_invitation
from callstride.team.members import promote_member
from callstride.team.overview import get_team_overview
from callstride.team.removal import remove_member
from callstride.team.schemas import (
    AccountDeletionRequest,
    AssignmentRequest,
    AssignmentResult,
    InvitationRequest,
    TeamOverview,
)

blueprint = APIBlueprint("team", __name__)

# A trial has no seat limit, so this bounds the mail that one organization can send.
limit_invitations = limiter.shared_limit(
    "200 per day",
    scope="invitations",
    key_func=lambda: str(get_current_member().org_id),
    deduct_when=lambda response: response.status_code < HTTPStatus.BAD_REQUEST,
)


@blueprint.get("/team")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.input(PeriodQuery, location="query", arg_name="period")
@blueprint.output(TeamOverview)
def get_team(period: PeriodQuery) -> TeamOverview:
    return get_team_overview(get_current_member(), period)


@blueprint.post("/team/invitations")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.input(InvitationRequest, arg_name="body")
@blueprint.output(MemberRecord)
@limit_invitations
def post_invitation(body: InvitationRequest) -> MemberRecord:
    return MemberRecord.model_validate(invite_member(get_current_member(), body.email))


@blueprint.post("/team/invitations/<uuid:member_id>/resend")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.output({}, status_code=204)
@limit_invitations
def post_invitation_resend(member_id: UUID) -> str:
    resend_invitation(get_current_member(), member_id)
    return ""


@blueprint.delete("/team/invitations/<uuid:member_id>")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.output({}, status_code=204)
def delete_invitation(member_id: UUID) -> str:
    revoke_invitation(get_current_member(), member_id)
    return ""


@blueprint.delete("/team/members/<uuid:member_id>")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.output({}, status_code=204)
def delete_member(member_id: UUID) -> str:
    remove_member(get_current_member(), member_id)
    return ""


@blueprint.post("/team/members/<uuid:member_id>/promote")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.output(MemberRecord)
def post_promotion(member_id: UUID) -> MemberRecord:
    return MemberRecord.model_validate(promote_member(get_current_member(), member_id))


@blueprint.post("/team/assignments")
@blueprint.auth_required(token_auth, roles=["manager"])
@blueprint.input(AssignmentRequest, arg_name="body")
@blueprint.output(AssignmentResult)
def post_assignment(body: AssignmentRequest) -> AssignmentResult:
    return assign_contacts(get_current_member(), body)


@blueprint.post("/account/deletion")
@blueprint.auth_required(token_auth)
@blueprint.input(AccountDeletionRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def post_account_deletion(body: AccountDeletionRequest) -> str:
    delete_account(get_current_member(), body.organization_name)
    return ""
