from datetime import timedelta

import factory
from factory.alchemy import SQLAlchemyModelFactory

from callstride.activities.models import Activity
from callstride.contacts.models import Contact
from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.dnc.models import DncEntry
from callstride.lists.models import ContactList
from callstride.organizations.models import Member, Organization
from callstride.organizations.versioning import allocate_sync_version


class ModelFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session_persistence = "commit"

        @staticmethod
        def sqlalchemy_session_factory():
            return db.session


class OrganizationFactory(ModelFactory):
    class Meta:
        model = Organization

    name = "Acme Sales"
    is_onboarded = True
    trial_ends_at = factory.LazyFunction(lambda: get_current_time() + timedelta(days=7))


class MemberFactory(ModelFactory):
    class Meta:
        model = Member

    organization = factory.SubFactory(OrganizationFactory)
    sync_version = factory.LazyAttribute(lambda row: allocate_sync_version(row.organization.id))
    email = factory.Sequence(lambda index: f"member{index}@acme.example")
    name = factory.Sequence(lambda index: f"Member {index}")
    role = "rep"
    status = "active"


class SyncedFactory(ModelFactory):
    """Base for synced records. `owner` is the member whose organization the record joins."""

    class Meta:
        abstract = True

    class Params:
        owner = factory.SubFactory(MemberFactory)

    org_id = factory.SelfAttribute("owner.org_id")
    sync_version = factory.LazyAttribute(lambda row: allocate_sync_version(row.org_id))


class ContactFactory(SyncedFactory):
    class Meta:
        model = Contact

    owner_id = factory.SelfAttribute("owner.id")
    first_name = "Maya"
    last_name = "Alvarez"
    created_at = factory.LazyFunction(get_current_time)


class ActivityFactory(SyncedFactory):
    class Meta:
        model = Activity

    rep_id = factory.SelfAttribute("owner.id")
    type = "note"
    at = factory.LazyFunction(get_current_time)


class ContactListFactory(SyncedFactory):
    class Meta:
        model = ContactList

    created_by = factory.SelfAttribute("owner.id")
    name = "Renewals"
    kind = "static"
    created_at = factory.LazyFunction(get_current_time)


class DncEntryFactory(SyncedFactory):
    class Meta:
        model = DncEntry

    added_by = factory.SelfAttribute("owner.id")
    phone = "+14155550111"
    added_at = factory.LazyFunction(get_current_time)
