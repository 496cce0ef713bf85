from datetime import datetime

import pytest

from tests.factories import ActivityFactory, ContactFactory, MemberFactory
from tests.helpers import build_auth_headers

PERIOD = {"startDate": "2026-03-02", "endDate": "2026-03-08"}


def request_report(client, member, **query):
    headers = build_auth_headers(member)
    return client.get("/reports/activity", query_string=PERIOD | query, headers=headers)


def get_figures(client, viewer, member):
    [figures] = request_report(client, viewer, repId=member.id).json["reps"]
    return figures


def create_activity(member, at="2026-03-04T12:00:00Z", **fields):
    return ActivityFactory(owner=member, at=datetime.fromisoformat(at), **fields)


def test_report_counts_outcomes_and_types_without_blocked_attempts(client, manager, rep):
    create_activity(rep, type="call", outcome="connected")
    create_activity(manager, type="call", outcome="connected")
    create_activity(rep, type="call", outcome="busy")
    create_activity(rep, type="call", meta={"blocked": True})
    create_activity(rep, type="sms")

    report = request_report(client, manager).json

    assert report["outcomeCounts"] == {"connected": 2, "busy": 1}
    assert report["activityCounts"] == {"call": 3, "sms": 1}


def test_rep_figures_count_each_worked_contact_once(client, manager, rep):
    contacts = ContactFactory.create_batch(10, owner=rep)
    for contact in contacts[:4]:
        create_activity(rep, type="call", outcome="busy", contact_id=contact.id)
    create_activity(rep, type="call", outcome="connected", contact_id=contacts[0].id)
    create_activity(rep, type="check_in")

    assert get_figures(client, manager, rep) == {
        "repId": str(rep.id),
        "name": rep.name,
        "assignedCount": 10,
        "workedCount": 4,
        "callCount": 5,
        "connectedCount": 1,
        "checkInCount": 1,
    }


@pytest.mark.parametrize(
    "fields",
    [
        {"type": "import"},
        {"type": "create"},
        {"type": "call", "meta": {"blocked": True}},
        {"type": "note", "at": "2026-03-01T12:00:00Z"},
    ],
)
def test_activity_is_not_counted_as_work(client, rep, fields):
    create_activity(rep, contact_id=ContactFactory(owner=rep).id, **fields)

    assert get_figures(client, rep, rep)["workedCount"] == 0


def test_work_on_a_deleted_or_reassigned_contact_counts_for_nobody(client, manager, rep):
    for contact in [ContactFactory(owner=rep, deleted=True), ContactFactory(owner=manager)]:
        create_activity(rep, contact_id=contact.id)

    reps = request_report(client, manager).json["reps"]

    assert {row["name"]: (row["workedCount"], row["assignedCount"]) for row in reps} == {
        manager.name: (0, 1),
        rep.name: (0, 0),
    }


@pytest.mark.parametrize(
    ("at", "expected_counts"),
    [
        ("2026-03-02T05:59:59Z", {}),
        ("2026-03-02T06:00:00Z", {"note": 1}),
        ("2026-03-09T04:59:59Z", {"note": 1}),
        ("2026-03-09T05:00:00Z", {}),
    ],
)
def test_period_follows_the_organization_time_zone_across_dst(client, at, expected_counts):
    rep = MemberFactory(organization__time_zone="America/Chicago")
    create_activity(rep, at)

    assert request_report(client, rep).json["activityCounts"] == expected_counts


def test_rep_sees_only_their_own_figures(client, manager, rep):
    create_activity(manager, contact_id=ContactFactory(owner=rep).id)

    report = request_report(client, rep).json

    assert report["activityCounts"] == {}
    assert [row["repId"] for row in report["reps"]] == [str(rep.id)]


def test_rep_may_not_filter_by_another_rep(client, rep, other_rep):
    assert request_report(client, rep, repId=other_rep.id).status_code == 403


def test_member_of_another_organization_is_not_revealed(client, manager):
    foreign_rep = MemberFactory()
    create_activity(foreign_rep)

    report = request_report(client, manager, repId=foreign_rep.id).json

    assert report == {"outcomeCounts": {}, "activityCounts": {}, "reps": []}


def test_removed_rep_is_listed_only_for_a_period_with_their_activity(client, manager, organization):
    active_in_period, _ = MemberFactory.create_batch(2, organization=organization, status="removed")
    create_activity(active_in_period)

    reps = request_report(client, manager).json["reps"]

    assert {row["name"] for row in reps} == {manager.name, active_in_period.name}


@pytest.mark.parametrize(
    ("end_date", "expected_code"),
    [
        ("2026-03-01", "reversed_period"),
        ("2026-02-30", "invalid_input"),
        ("9999-12-31", "invalid_input"),
    ],
)
def test_invalid_period_is_refused(client, rep, end_date, expected_code):
    response = request_report(client, rep, endDate=end_date)

    assert (response.status_code, response.json["code"]) == (422, expected_code)
