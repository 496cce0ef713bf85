import pytest

from callstride.tasks.models import Task
from tests.factories import ContactFactory
from tests.helpers import build_op, get_record_ids, get_row, pull_page, push_ops
from tests.tasks.factories import TaskFactory


def build_create_task_op(**payload):
    return build_op("task", **({"title": "Call back", "dueAt": "2027-01-11T15:00:00Z"} | payload))


@pytest.fixture
def contact(rep):
    return ContactFactory(owner=rep)


@pytest.fixture
def reassign_contact(client, manager, other_rep, contact):
    return lambda: push_ops(
        client, manager, [build_op("contact", contact.id, ownerId=other_rep.id)]
    )


def test_rep_pulls_only_their_own_tasks(client, rep, other_rep):
    task = TaskFactory(owner=rep)
    TaskFactory(owner=other_rep)

    assert get_record_ids(pull_page(client, rep), "task") == [str(task.id)]


@pytest.mark.parametrize(
    "payload",
    [{"title": ""}, {"dueAt": None}, {"remindMinutesBefore": -1}, {"remindMinutesBefore": 10_081}],
)
def test_invalid_task_is_rejected(client, rep, payload):
    assert push_ops(client, rep, [build_create_task_op(**payload)])[0]["code"] == "invalid_input"


def test_task_for_the_contact_of_another_rep_is_rejected(client, other_rep, contact):
    results = push_ops(client, other_rep, [build_create_task_op(contactId=contact.id)])

    assert results[0]["code"] == "reference_not_found"


def test_open_task_reaches_the_new_owner(client, rep, other_rep, contact, reassign_contact):
    task = TaskFactory(owner=rep, contact_id=contact.id)
    cursor = pull_page(client, other_rep)["cursor"]

    reassign_contact()

    assert get_record_ids(pull_page(client, other_rep, cursor), "task") == [str(task.id)]


def test_open_task_is_revoked_from_the_former_owner(client, rep, contact, reassign_contact):
    task = TaskFactory(owner=rep, contact_id=contact.id)
    cursor = pull_page(client, rep)["cursor"]

    reassign_contact()

    assert set(pull_page(client, rep, cursor)["removedIds"]["task"]) == {str(task.id)}


def test_completed_task_stays_with_the_former_owner(rep, contact, reassign_contact):
    task = TaskFactory(owner=rep, contact_id=contact.id, done=True)

    reassign_contact()

    assert get_row(Task, task.id).owner_id == rep.id


def test_task_of_a_manager_for_a_reps_contact_keeps_its_owner(
    client, manager, contact, reassign_contact
):
    op = build_create_task_op(contactId=contact.id)
    push_ops(client, manager, [op])

    reassign_contact()

    assert get_row(Task, op["recordId"]).owner_id == manager.id


def test_task_created_offline_by_a_former_owner_is_transferred(
    client, rep, other_rep, contact, reassign_contact
):
    reassign_contact()
    cursor = pull_page(client, rep)["cursor"]
    op = build_create_task_op(contactId=contact.id)

    push_ops(client, rep, [op])

    assert get_row(Task, op["recordId"]).owner_id == other_rep.id
    assert pull_page(client, rep, cursor)["removedIds"] == {"task": [op["recordId"]]}
