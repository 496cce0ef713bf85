from functools import partial

import pytest
import sqlalchemy as sa

from callstride.auth.models import AuthSession
from callstride.auth.service import find_member_by_email
from callstride.contacts.models import Contact
from callstride.core.database import db
from callstride.invoices.models import Invoice, Payment
from callstride.organizations.models import Member, Organization
from callstride.sync.models import ProcessedOp
from callstride.team.account_deletion import purge_organization
from callstride.team.tasks import purge_deleted_organizations
from tests.factories import ContactFactory, MemberFactory
from tests.helpers import build_auth_headers, build_create_contact_op, get_row, push_ops
from tests.invoices.factories import PaymentFactory


@pytest.fixture
def delete_account(call_api):
    return partial(call_api, "POST /account/deletion")


@pytest.mark.parametrize("role", ["rep", "manager"])
def test_member_is_erased_and_a_manager_gets_their_contacts(
    delete_account, organization, manager, role
):
    member = MemberFactory(organization=organization, role=role)
    contact = ContactFactory(owner=member)

    delete_account(member)

    erased_member = get_row(Member, member.id)
    assert (erased_member.email, erased_member.name) == ("", "")
    assert get_row(Contact, contact.id).owner_id == manager.id


@pytest.mark.parametrize("organization_name", [None, "", "Acme"])
def test_last_manager_must_confirm_with_the_name(delete_account, organization, organization_name):
    response = delete_account(organizationName=organization_name)

    assert response.json["code"] == "confirmation_required"
    assert not get_row(Organization, organization.id).deleted


def test_purge_deletes_only_the_deleted_organization(delete_account, rep):
    ContactFactory(owner=rep)
    foreign_contact = ContactFactory()

    delete_account(organizationName=" acme sales ")
    purge_deleted_organizations()

    assert db.session.scalars(sa.select(Contact.id)).all() == [foreign_contact.id]
    assert find_member_by_email(rep.email) is None


def test_purge_deletes_invoices_and_payments(delete_account, rep):
    PaymentFactory(invoice__owner=rep)

    delete_account(organizationName="Acme Sales")
    purge_organization(rep.org_id)

    assert db.session.scalars(sa.select(Invoice.id).union(sa.select(Payment.id))).all() == []


def test_purge_deletes_processed_op_ids(client, delete_account, rep):
    push_ops(client, rep, [build_create_contact_op()])

    delete_account(organizationName="Acme Sales")
    purge_organization(rep.org_id)

    assert db.session.scalars(sa.select(ProcessedOp.id)).all() == []


def test_purge_deletes_media_files(delete_account, organization, settings):
    file_path = settings.media_directory / str(organization.id) / "asset" / "photo.jpg"
    file_path.parent.mkdir(parents=True)
    file_path.touch()

    delete_account(organizationName="Acme Sales")
    purge_organization(organization.id)

    assert not file_path.exists()


def test_reps_of_a_purged_organization_get_access_removed(client, delete_account, rep):
    headers = build_auth_headers(rep)

    delete_account(organizationName="Acme Sales")
    purge_organization(rep.org_id)

    assert client.get("/sync", headers=headers).json["code"] == "access_removed"


def test_organization_row_is_deleted_after_its_last_token(delete_account, organization):
    delete_account(organizationName="Acme Sales")
    db.session.execute(sa.delete(AuthSession))

    purge_organization(organization.id)

    assert db.session.scalars(sa.select(Organization.id)).all() == []
