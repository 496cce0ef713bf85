import pytest

from tests.factories import ActivityFactory, ContactFactory, DncEntryFactory
from tests.helpers import build_auth_headers


@pytest.fixture(autouse=True)
def _create_contacts(manager, rep):
    ContactFactory(owner=rep, first_name="Chloé", company="Zenith", phones=["+14155550111"])
    ContactFactory(owner=manager, first_name="ben", company="Atlas", stage="client", tags=["auto"])
    ContactFactory(owner=manager, first_name="Deleted", deleted=True)
    ContactFactory(first_name="Foreign", tags=["foreign"])


@pytest.fixture
def get_json(client, manager):
    def send_request(path, **query):
        return client.get(path, query_string=query, headers=build_auth_headers(manager)).json

    return send_request


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["ben", "Chloé"]),
        ({"sort": "company", "isDescending": True}, ["Chloé", "ben"]),
        ({"pageIndex": 1, "pageSize": 1}, ["Chloé"]),
        ({"terms": "zen chloe"}, ["Chloé"]),
        ({"terms": "5550111"}, ["Chloé"]),
        ({"terms": "%"}, []),
        ({"stage": "client"}, ["ben"]),
        ({"tag": "auto"}, ["ben"]),
    ],
)
def test_contact_page_applies_the_query(get_json, query, expected_names):
    page = get_json("/contacts", **query)

    assert [contact["firstName"] for contact in page["contacts"]] == expected_names


def test_contact_page_filters_by_owner(get_json, rep):
    assert get_json("/contacts", ownerId=rep.id)["totalCount"] == 1


def test_tags_come_from_the_own_organization(get_json):
    assert get_json("/contacts/tags") == {"tags": ["auto"]}


def test_export_flags_a_contact_whose_number_is_listed(get_json, manager):
    DncEntryFactory(owner=manager, phone="+14155550111")

    contacts = get_json("/contacts/export")["contacts"]

    assert {row["firstName"]: row["dnc"] for row in contacts} == {"ben": False, "Chloé": True}


@pytest.mark.parametrize(
    ("first_name", "last_name", "expected_name"),
    [("Maya", "Alvarez", "Maya Alvarez"), ("太郎", "田中", "田中 太郎")],
)
def test_feed_names_the_contact_of_an_activity(get_json, rep, first_name, last_name, expected_name):
    contact = ContactFactory(owner=rep, first_name=first_name, last_name=last_name)
    ActivityFactory(owner=rep, contact_id=contact.id)

    [entry] = get_json("/activities")["activities"]

    assert entry["contactName"] == expected_name
