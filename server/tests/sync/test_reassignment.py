import pytest
import sqlalchemy as sa

from callstride.contacts.models import Assignment
from callstride.core.clock import get_current_time
from callstride.core.database import db
from tests.factories import ActivityFactory, ContactFactory, ContactListFactory, MemberFactory
from tests.helpers import build_op, get_record_ids, pull_page, push_ops


@pytest.fixture
def contact(rep):
    return ContactFactory(owner=rep)


@pytest.fixture
def assign_contact(client, manager, contact):
    def push_assignment(owner):
        return push_ops(client, manager, [build_op("contact", contact.id, ownerId=owner.id)])[0]

    return push_assignment


def test_rule_11_new_owner_pulls_the_children(client, rep, other_rep, contact, assign_contact):
    activity = ActivityFactory(owner=rep, contact_id=contact.id)
    cursor = pull_page(client, other_rep)["cursor"]

    assign_contact(other_rep)

    assert get_record_ids(pull_page(client, other_rep, cursor), "activity") == [str(activity.id)]


def test_rule_11_former_owner_pulls_revocations(client, manager, rep, contact, assign_contact):
    activity = ActivityFactory(owner=manager, contact_id=contact.id)
    cursor = pull_page(client, rep)["cursor"]

    assign_contact(manager)

    removed_ids = pull_page(client, rep, cursor)["removedIds"]
    assert removed_ids == {"contact": [str(contact.id)], "activity": [str(activity.id)]}


def test_rule_11_revocation_of_a_visible_contact_is_omitted(client, rep, other_rep, assign_contact):
    cursor = pull_page(client, rep)["cursor"]

    assign_contact(other_rep)
    assign_contact(rep)

    assert pull_page(client, rep, cursor)["removedIds"] == {}


def test_rule_11_former_owner_can_log_a_call(client, rep, other_rep, contact, assign_contact):
    assign_contact(other_rep)
    op = build_op("activity", type="call", at=get_current_time().isoformat(), contactId=contact.id)

    assert push_ops(client, rep, [op])[0]["code"] == "applied"


def test_hidden_child_created_by_a_former_owner_is_revoked(
    client, rep, other_rep, contact, assign_contact
):
    assign_contact(other_rep)
    op = build_op("listMembership", listId=ContactListFactory(owner=rep).id, contactId=contact.id)
    cursor = pull_page(client, rep)["cursor"]

    push_ops(client, rep, [op])

    assert pull_page(client, rep, cursor)["removedIds"] == {"listMembership": [op["recordId"]]}


def test_reassignment_appends_history(manager, other_rep, assign_contact):
    assign_contact(other_rep)

    assignment = db.session.scalars(sa.select(Assignment)).one()
    assert (assignment.rep_id, assignment.assigned_by) == (other_rep.id, manager.id)


def test_member_of_another_organization_cannot_become_owner(assign_contact):
    assert assign_contact(MemberFactory())["code"] == "reference_not_found"


def test_removed_member_cannot_become_owner(organization, assign_contact):
    removed_rep = MemberFactory(organization=organization, status="removed")

    assert assign_contact(removed_rep)["code"] == "reference_not_found"
