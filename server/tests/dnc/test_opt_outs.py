import json
from pathlib import Path

import pytest
import sqlalchemy as sa

from callstride.contacts.models import Contact
from callstride.core.database import db
from callstride.dnc.service import IS_CONTACT_BLOCKED
from tests.factories import ContactFactory, DncEntryFactory
from tests.helpers import build_create_contact_op, build_op, pull_page, push_ops

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors/dnc-check.json").read_bytes())
PHONE = "+14155550111"
OTHER_PHONE = "+14155550112"


def is_contact_blocked(contact_id):
    return db.session.scalars(sa.select(IS_CONTACT_BLOCKED).where(Contact.id == contact_id)).one()


def pull_listed_phones(client, member):
    entries = pull_page(client, member)["records"].get("dncEntry", [])
    return sorted(entry["phone"] for entry in entries)


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_check_matches_the_shared_vector(rep, vector):
    contact = ContactFactory(owner=rep, **vector["contact"])
    for phone in vector["listedPhones"]:
        DncEntryFactory(owner=rep, phone=phone)

    assert is_contact_blocked(contact.id) is vector["isBlocked"]


def test_entry_of_another_organization_does_not_block(rep):
    DncEntryFactory(phone=PHONE)

    assert not is_contact_blocked(ContactFactory(owner=rep, phones=[PHONE]).id)


def test_removed_entry_does_not_block(rep):
    DncEntryFactory(owner=rep, phone=PHONE, deleted=True)

    assert not is_contact_blocked(ContactFactory(owner=rep, phones=[PHONE]).id)


def test_flag_lists_the_callable_numbers_for_the_organization(client, manager, rep, other_rep):
    contact = ContactFactory(owner=rep, phones=[PHONE, "555"])

    push_ops(client, manager, [build_op("contact", contact.id, dnc=True)])

    assert pull_listed_phones(client, other_rep) == [PHONE]


def test_flag_does_not_duplicate_an_entry_in_the_same_batch(client, rep):
    contact = ContactFactory(owner=rep, phones=[PHONE])
    entry_op = build_op("dncEntry", phone=PHONE, addedAt="2027-01-04T09:00:00Z")

    push_ops(client, rep, [build_op("contact", contact.id, dnc=True), entry_op])

    assert pull_listed_phones(client, rep) == [PHONE]


def test_number_edit_lists_the_previous_and_the_new_number(client, rep):
    contact = ContactFactory(owner=rep, phones=[PHONE], dnc=True)

    push_ops(client, rep, [build_op("contact", contact.id, phones=[OTHER_PHONE])])

    assert pull_listed_phones(client, rep) == [PHONE, OTHER_PHONE]


def test_opt_out_survives_deletion_and_reimport(client, rep, other_rep):
    contact = ContactFactory(owner=rep, phones=[PHONE], dnc=True)
    import_op = build_create_contact_op(phones=[PHONE], dnc=False)

    push_ops(client, rep, [build_op("contact", contact.id, op="delete")])
    push_ops(client, other_rep, [import_op])

    assert is_contact_blocked(import_op["recordId"])


def test_name_edit_does_not_restore_a_removed_entry(client, rep):
    contact = ContactFactory(owner=rep, phones=[PHONE], dnc=True)
    DncEntryFactory(owner=rep, phone=PHONE, deleted=True)

    push_ops(client, rep, [build_op("contact", contact.id, firstName="Mia")])

    assert pull_listed_phones(client, rep) == []


@pytest.mark.parametrize(
    ("member_fixture", "expected_code"),
    [("rep", "applied"), ("manager", "applied"), ("other_rep", "forbidden")],
)
def test_only_the_author_or_a_manager_removes_an_entry(
    request, client, rep, member_fixture, expected_code
):
    op = build_op("dncEntry", DncEntryFactory(owner=rep).id, op="delete")

    results = push_ops(client, request.getfixturevalue(member_fixture), [op])

    assert results[0]["code"] == expected_code
