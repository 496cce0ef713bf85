from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest
import sqlalchemy as sa

from callstride.contacts.models import Assignment, Contact
from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.push.models import PushMessage
from tests.factories import ActivityFactory, ContactFactory, MemberFactory
from tests.helpers import (
    build_create_contact_op,
    build_op,
    get_record_ids,
    get_row,
    pull_page,
    push_ops,
)
from tests.invoices.factories import InvoiceFactory, build_payment_op


@pytest.fixture
def assign(call_api):
    def post_assignment(contacts, reps):
        contact_ids = [contact.id for contact in contacts]
        rep_ids = [rep.id for rep in reps]
        return call_api("POST /team/assignments", contactIds=contact_ids, repIds=rep_ids).json

    return post_assignment


def list_push_counts():
    return db.session.execute(sa.select(PushMessage.member_id, PushMessage.record_count)).all()


def test_contacts_are_distributed_evenly(assign, manager, rep, other_rep):
    contacts = ContactFactory.create_batch(5, owner=manager)

    assign(contacts, [rep, other_rep, rep])

    assert Counter(db.session.scalars(sa.select(Contact.owner_id))) == {rep.id: 3, other_rep.id: 2}


def test_repeated_assignment_appends_history_once(assign, manager, rep, other_rep):
    contacts = ContactFactory.create_batch(2, owner=manager)

    results = [assign(contacts, [rep, other_rep]), assign(contacts, [rep, other_rep])]

    assert results == [{"assignedCount": 2, "skippedCount": 0}] * 2
    assert len(db.session.scalars(sa.select(Assignment)).all()) == 2


def test_new_owner_pulls_the_contact_and_its_timeline(client, assign, rep, other_rep):
    contact = ContactFactory(owner=rep)
    activity = ActivityFactory(owner=rep, contact_id=contact.id)
    cursor = pull_page(client, other_rep)["cursor"]

    assign([contact], [other_rep])

    page = pull_page(client, other_rep, cursor)
    assert get_record_ids(page, "contact") == [str(contact.id)]
    assert get_record_ids(page, "activity") == [str(activity.id)]


def test_former_owner_drops_the_contact(client, assign, rep, other_rep):
    contact = ContactFactory(owner=rep)
    cursor = pull_page(client, rep)["cursor"]

    assign([contact], [other_rep])

    assert pull_page(client, rep, cursor)["removedIds"] == {"contact": [str(contact.id)]}


def test_offline_call_arrives_after_assignment(client, assign, rep, other_rep):
    contact = ContactFactory(owner=rep)
    op = build_op("activity", type="call", at=get_current_time().isoformat(), contactId=contact.id)

    assign([contact], [other_rep])

    assert push_ops(client, rep, [op])[0]["code"] == "applied"


def test_offline_cash_arrives_after_assignment(client, assign, rep, other_rep):
    contact = ContactFactory(owner=rep)
    op = build_payment_op(InvoiceFactory(owner=rep, contact=contact).id, 5000)

    assign([contact], [other_rep])

    assert push_ops(client, rep, [op])[0]["code"] == "applied"


def test_earlier_offline_edit_does_not_undo_an_assignment(client, assign, manager, rep, other_rep):
    now = get_current_time()
    contact = ContactFactory(owner=manager, updated_at=now - timedelta(days=1))
    op = build_op("contact", contact.id, ownerId=other_rep.id, updated_at=now - timedelta(hours=1))

    assign([contact], [rep])
    push_ops(client, manager, [op])

    assert get_row(Contact, contact.id).owner_id == rep.id


def test_deleted_and_foreign_contacts_are_skipped(assign, manager, rep):
    foreign_contact = ContactFactory()

    result = assign([ContactFactory(owner=manager, deleted=True), foreign_contact], [rep])

    assert result == {"assignedCount": 0, "skippedCount": 2}
    assert get_row(Contact, foreign_contact.id).owner_id != rep.id


def test_removed_and_foreign_members_cannot_receive_contacts(assign, organization, manager):
    contacts = [ContactFactory(owner=manager)]
    members = [MemberFactory(organization=organization, status="removed"), MemberFactory()]

    assert [assign(contacts, [member])["code"] for member in members] == ["member_not_found"] * 2


@pytest.mark.parametrize("contact_count", [0, 10_001])
def test_contact_count_outside_the_limits_is_refused(call_api, rep, contact_count):
    contact_ids = [uuid4() for _ in range(contact_count)]

    response = call_api("POST /team/assignments", contactIds=contact_ids, repIds=[rep.id])

    assert response.status_code == 422


def test_each_new_owner_but_the_manager_gets_one_push_message(assign, manager, rep, other_rep):
    assign(ContactFactory.create_batch(4, owner=other_rep), [rep, manager])

    assert list_push_counts() == [(rep.id, 2)]


def test_contacts_created_for_a_rep_send_a_push_message(client, manager, rep):
    push_ops(client, manager, [build_create_contact_op(ownerId=rep.id), build_create_contact_op()])

    assert list_push_counts() == [(rep.id, 1)]
