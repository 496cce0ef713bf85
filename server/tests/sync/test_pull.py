from datetime import timedelta

import pytest

from callstride.core.clock import get_current_time
from callstride.core.database import db
from tests.factories import ActivityFactory, ContactFactory
from tests.helpers import (
    build_auth_headers,
    build_create_contact_op,
    build_op,
    get_record_ids,
    pull_page,
    push_ops,
)


def test_rule_7_pull_returns_only_changes_after_the_cursor(client, rep):
    ContactFactory(owner=rep)
    cursor = pull_page(client, rep)["cursor"]
    new_contact = ContactFactory(owner=rep)

    page = pull_page(client, rep, cursor)

    assert get_record_ids(page, "contact") == [str(new_contact.id)]


@pytest.mark.parametrize("limit", [1, 2, 5])
def test_rule_7_pages_split_one_version_without_gaps_or_repeats(client, rep, limit):
    now = get_current_time().isoformat()
    ops = [build_create_contact_op() for _ in range(4)]
    ops += [build_op("activity", type="note", at=now) for _ in range(3)]
    page = pull_page(client, rep) | {"hasMore": True}
    push_ops(client, rep, ops)

    pulled_ids = []
    while page["hasMore"]:
        page = pull_page(client, rep, page["cursor"], limit)
        pulled_ids += get_record_ids(page, "contact") + get_record_ids(page, "activity")

    assert sorted(pulled_ids) == sorted(op["recordId"] for op in ops)


def test_rule_7_role_change_restarts_the_download(client, rep):
    cursor = pull_page(client, rep)["cursor"]
    rep.role = "manager"
    db.session.commit()

    assert pull_page(client, rep, cursor)["isReset"] is True


def test_rule_7_epoch_reset_restarts_the_download(app, client, rep):
    cursor = pull_page(client, rep)["cursor"]

    app.test_cli_runner().invoke(args=["sync", "reset-epoch"])

    assert pull_page(client, rep, cursor)["isReset"] is True


def test_first_page_reports_the_size_of_the_download(client, rep):
    ContactFactory.create_batch(3, owner=rep)
    organization_and_member_count = 2

    assert pull_page(client, rep, limit=1)["totalCount"] == 3 + organization_and_member_count


def test_malformed_cursor_is_refused(client, rep):
    assert client.get("/sync?since=abc", headers=build_auth_headers(rep)).status_code == 422


def test_rule_8_rep_pulls_only_owned_contacts(client, rep, other_rep):
    owned_contact = ContactFactory(owner=rep)
    ContactFactory(owner=other_rep)

    assert get_record_ids(pull_page(client, rep), "contact") == [str(owned_contact.id)]


def test_rule_8_manager_pulls_only_the_own_organization(client, manager, rep):
    rep_contact = ContactFactory(owner=rep)
    ContactFactory()

    assert get_record_ids(pull_page(client, manager), "contact") == [str(rep_contact.id)]


def test_rule_8_activities_sync_for_ninety_days(client, rep):
    recent_activity = ActivityFactory(owner=rep, at=get_current_time() - timedelta(days=89))
    ActivityFactory(owner=rep, at=get_current_time() - timedelta(days=91))

    assert get_record_ids(pull_page(client, rep), "activity") == [str(recent_activity.id)]


@pytest.mark.parametrize(("viewer_name", "expected_count"), [("rep", 1), ("other_rep", 0)])
def test_rule_8_older_timeline_loads_for_the_owner_only(
    client, rep, request, viewer_name, expected_count
):
    contact = ContactFactory(owner=rep)
    ActivityFactory(owner=rep, contact_id=contact.id, at=get_current_time() - timedelta(days=200))

    response = client.get(
        f"/contacts/{contact.id}/activities",
        query_string={"before": get_current_time().isoformat()},
        headers=build_auth_headers(request.getfixturevalue(viewer_name)),
    )

    assert len(response.json["activities"]) == expected_count


def test_deleted_record_is_pulled_as_an_id_only(client, rep):
    contact = ContactFactory(owner=rep, deleted=True)

    page = pull_page(client, rep)

    assert page["removedIds"] == {"contact": [str(contact.id)]}
    assert "contact" not in page["records"]
