from functools import partial

import pytest

from callstride.campaigns.models import Campaign
from callstride.contacts.models import Contact
from callstride.tasks.models import Task
from tests.factories import ContactFactory, MemberFactory
from tests.helpers import build_auth_headers, build_op, get_row, push_ops, run_concurrently
from tests.tasks.factories import TaskFactory


@pytest.fixture
def remove(call_api):
    return lambda member: call_api(f"DELETE /team/members/{member.id}")


def test_removed_rep_gets_access_removed(client, remove, rep):
    headers = build_auth_headers(rep)

    remove(rep)

    response = client.get("/sync", headers=headers)
    assert (response.status_code, response.json["code"]) == (403, "access_removed")


def test_contacts_move_to_the_removing_manager(remove, manager, rep):
    contact = ContactFactory(owner=rep)

    remove(rep)

    assert get_row(Contact, contact.id).owner_id == manager.id


@pytest.mark.parametrize(("done", "is_moved"), [(False, True), (True, False)])
def test_only_open_tasks_move(remove, manager, rep, done, is_moved):
    task = TaskFactory(owner=rep, done=done)

    remove(rep)

    assert get_row(Task, task.id).owner_id == (manager.id if is_moved else rep.id)


@pytest.mark.parametrize(("cursor", "is_moved"), [(0, True), (1, False)])
def test_only_open_campaigns_move(client, remove, manager, rep, cursor, is_moved):
    op = build_op(
        "campaign",
        name="Renewals",
        mode="sweep",
        status="active",
        queue=[ContactFactory(owner=rep).id],
        cursor=cursor,
        createdAt="2026-03-09T09:00:00Z",
    )
    push_ops(client, rep, [op])

    remove(rep)

    assert get_row(Campaign, op["recordId"]).owner_id == (manager.id if is_moved else rep.id)


def test_revoking_an_invitation_returns_its_contacts(call_api, organization, manager):
    invitee = MemberFactory(organization=organization, status="invited")
    contact = ContactFactory(owner=invitee)

    call_api(f"DELETE /team/invitations/{invitee.id}")

    assert get_row(Contact, contact.id).owner_id == manager.id


def test_repeated_removal_succeeds(remove, rep):
    assert [remove(rep).status_code, remove(rep).status_code] == [204, 204]


def test_last_manager_cannot_be_removed(remove, manager):
    assert remove(manager).json["code"] == "last_manager"


def test_two_managers_cannot_remove_each_other(client, organization, manager):
    other_manager = MemberFactory(organization=organization, role="manager")

    responses = run_concurrently(
        [
            partial(client.delete, f"/team/members/{target.id}", headers=build_auth_headers(caller))
            for caller, target in [(manager, other_manager), (other_manager, manager)]
        ]
    )

    assert sorted(response.status_code for response in responses) == [204, 403]
