import pytest
import sqlalchemy as sa

from callstride.contacts.models import Contact
from callstride.core.database import db
from callstride.dnc.models import DncEntry
from callstride.lists.models import ListMembership
from tests.factories import ContactFactory
from tests.helpers import build_auth_headers

ROW_WITH_PHONE = {"firstName": "Maya", "lastName": "Alvarez", "phones": ["+14155550111"]}
ROW_WITH_NAME_ONLY = {"firstName": "Noah", "lastName": "Fischer"}


@pytest.fixture
def import_rows(client, manager):
    def send_request(rows, **options):
        body = {"fileName": "leads.csv", "contacts": rows, **options}
        return client.post("/contacts/import", json=body, headers=build_auth_headers(manager))

    return send_request


def count_rows(model):
    return db.session.scalar(sa.select(sa.func.count(model.id)))


def test_duplicate_within_the_file_is_skipped(import_rows):
    response = import_rows([ROW_WITH_PHONE, ROW_WITH_PHONE])

    assert response.json["duplicateKeys"] == [None, "+14155550111"]


def test_repeated_import_creates_no_duplicates(import_rows):
    for _ in range(2):
        import_rows([ROW_WITH_PHONE, ROW_WITH_NAME_ONLY], listName="Expo")

    assert (count_rows(Contact), count_rows(ListMembership)) == (2, 2)


def test_skipped_row_still_adds_its_opt_out(import_rows, rep):
    ContactFactory(owner=rep, email="maya@acme.example")

    import_rows([ROW_WITH_PHONE | {"email": "maya@acme.example", "dnc": True}])

    assert db.session.scalars(sa.select(DncEntry.phone)).all() == ["+14155550111"]


def test_import_over_the_row_limit_is_refused(import_rows):
    assert import_rows([ROW_WITH_NAME_ONLY] * 5001).status_code == 422
