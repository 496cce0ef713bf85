import pytest

from tests.factories import ContactFactory, ContactListFactory
from tests.helpers import build_op, pull_page, push_ops

CRITERIA = {
    "stages": ["lead"],
    "tags": ["auto"],
    "cities": ["São Paulo"],
    "outcomes": ["not_called", "callback"],
    "ownerIds": ["00000000-0000-4000-8000-000000000001"],
    "createdAfter": "2027-01-04",
}


def build_create_list_op(**payload):
    return build_op("contactList", name="Callbacks", createdAt="2027-01-04T09:00:00Z", **payload)


def build_membership_op(contact_list, contact):
    return build_op("listMembership", listId=str(contact_list.id), contactId=str(contact.id))


def test_criteria_reach_teammates_unchanged(client, rep, other_rep):
    push_ops(client, rep, [build_create_list_op(kind="dynamic", criteria=CRITERIA)])

    [record] = pull_page(client, other_rep)["records"]["contactList"]
    assert record["criteria"] == CRITERIA


@pytest.mark.parametrize(
    ("kind", "criteria"),
    [
        ("dynamic", None),
        ("static", CRITERIA),
        ("dynamic", CRITERIA | {"stages": ["customer"]}),
        ("dynamic", CRITERIA | {"createdAfter": "2027-02-30"}),
        ("dynamic", CRITERIA | {"tags": ["auto"] * 101}),
        ("dynamic", CRITERIA | {"cities": ["\x00"]}),
    ],
)
def test_invalid_criteria_are_refused(client, rep, kind, criteria):
    [result] = push_ops(client, rep, [build_create_list_op(kind=kind, criteria=criteria)])

    assert result["code"] == "invalid_input"


def test_only_the_author_or_a_manager_edits_criteria(client, rep, other_rep, manager):
    list_id = ContactListFactory(owner=rep, kind="dynamic", criteria=CRITERIA).id

    codes = [
        push_ops(client, member, [build_op("contactList", list_id, criteria=CRITERIA)])[0]["code"]
        for member in (rep, manager, other_rep)
    ]

    assert codes == ["applied", "applied", "forbidden"]


def test_dynamic_list_refuses_a_membership(client, rep):
    contact_list = ContactListFactory(owner=rep, kind="dynamic", criteria=CRITERIA)

    [result] = push_ops(client, rep, [build_membership_op(contact_list, ContactFactory(owner=rep))])

    assert result["code"] == "reference_not_found"


def test_deleting_a_list_removes_the_memberships_of_every_rep(client, rep, other_rep):
    contact_list = ContactListFactory(owner=rep)
    membership_op = build_membership_op(contact_list, ContactFactory(owner=other_rep))
    push_ops(client, other_rep, [membership_op])
    cursor = pull_page(client, other_rep)["cursor"]

    push_ops(client, rep, [build_op("contactList", contact_list.id, op="delete")])

    removed_ids = pull_page(client, other_rep, cursor)["removedIds"]
    assert removed_ids["listMembership"] == [membership_op["recordId"]]
