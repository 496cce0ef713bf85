from datetime import UTC, datetime
from uuid import uuid4

import pytest

from callstride.organizations.models import Member
from tests.factories import ActivityFactory, ContactFactory, MemberFactory
from tests.helpers import build_op, get_row, pull_page, push_ops

OVERVIEW_ROUTE = "GET /team?startDate=2026-03-01&endDate=2026-03-31"


@pytest.fixture
def get_team_member(call_api):
    def find_row(member):
        rows = call_api(OVERVIEW_ROUTE).json["members"]
        return next((row for row in rows if row["id"] == str(member.id)), None)

    return find_row


def test_overview_counts_assigned_and_worked_contacts(rep, get_team_member):
    contacts = ContactFactory.create_batch(3, owner=rep)
    ActivityFactory(owner=rep, contact_id=contacts[0].id, at=datetime(2026, 3, 9, tzinfo=UTC))

    row = get_team_member(rep)

    assert (row["assignedCount"], row["workedCount"]) == (3, 1)


def test_overview_has_the_latest_check_in(client, rep, other_rep, get_team_member):
    ops = [
        build_op("checkIn", lat=30.27, lng=-97.74, accuracyM=8, at=at, note=note)
        for at, note in [("2026-03-09T15:00:00Z", "Latest"), ("2026-03-09T09:00:00Z", "Earlier")]
    ]
    push_ops(client, rep, ops)

    assert get_team_member(rep)["lastCheckIn"]["note"] == "Latest"
    assert get_team_member(other_rep)["lastCheckIn"] is None


def test_overview_has_the_time_of_the_last_sync(client, rep, get_team_member):
    pull_page(client, rep)

    assert get_team_member(rep)["lastSyncedAt"] is not None


def test_overview_omits_other_organizations(get_team_member):
    assert get_team_member(MemberFactory()) is None


def test_promoted_rep_can_open_the_overview(call_api, rep):
    call_api(f"POST /team/members/{rep.id}/promote")

    assert call_api(OVERVIEW_ROUTE, rep).status_code == 200


def test_invited_member_cannot_be_promoted(call_api, organization):
    invitee = MemberFactory(organization=organization, status="invited")

    assert call_api(f"POST /team/members/{invitee.id}/promote").json["code"] == "member_not_active"


@pytest.mark.parametrize(
    "route",
    [
        OVERVIEW_ROUTE,
        "POST /team/invitations",
        "POST /team/invitations/{id}/resend",
        "DELETE /team/invitations/{id}",
        "DELETE /team/members/{id}",
        "POST /team/members/{id}/promote",
        "POST /team/assignments",
        "GET /billing",
    ],
)
def test_rep_is_refused_a_manager_route(call_api, rep, route):
    assert call_api(route.format(id=uuid4()), rep).status_code == 403


@pytest.mark.parametrize(
    ("route", "status"),
    [
        ("DELETE /team/invitations/{id}", "invited"),
        ("DELETE /team/members/{id}", "active"),
        ("POST /team/members/{id}/promote", "active"),
    ],
)
def test_member_of_another_organization_is_unchanged(call_api, route, status):
    foreign_member = MemberFactory(status=status)

    call_api(route.format(id=foreign_member.id))

    row = get_row(Member, foreign_member.id)
    assert (row.status, row.role) == (status, "rep")
