from dataclasses import dataclass, field
from datetime import datetime, timedelta
from itertools import product
from random import Random
from typing import TypeVar
from unicodedata import normalize
from uuid import uuid4

from callstride.contacts.models import Contact
from callstride.contacts.phone_numbers import get_time_zones
from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.core.models import SyncedModel
from callstride.lists.models import ContactList, ListMembership
from callstride.organizations.models import Member, Organization
from callstride_dev.seed import vocabulary

MANAGER_EMAIL = "sam@bluebonnet.example"
MEMBERS = [
    ("Sam Rivera", MANAGER_EMAIL, "manager"),
    ("Jordan Okafor", "jordan@bluebonnet.example", "rep"),
    ("Elena Kim", "elena@bluebonnet.example", "rep"),
]
LIST_NAME_BY_STAGE = {
    "client": "Policy renewals",
    "lead": "Trade show leads",
    "prospect": "Open quotes",
}
CONTACT_COUNT = 360

RecordT = TypeVar("RecordT", bound=SyncedModel)


@dataclass
class Company:
    organization: Organization
    now: datetime
    random: Random = field(default_factory=lambda: Random(7))
    members: list[Member] = field(default_factory=list)
    contacts: list[Contact] = field(default_factory=list)
    list_by_stage: dict[str, ContactList] = field(default_factory=dict)

    def add_record(self, model: type[RecordT], **values: object) -> RecordT:
        record = model(id=uuid4(), org_id=self.organization.id, sync_version=1, **values)
        db.session.add(record)
        return record


def create_company() -> Company:
    now = get_current_time()
    organization = Organization(
        name="Bluebonnet Insurance",
        is_onboarded=True,
        industry="insurance",
        time_zone="America/Chicago",
        postal_address="600 Congress Ave, Austin, TX 78701",
        calling_start_minute=0,
        calling_end_minute=24 * 60,
        billing_status="active",
        seat_count=5,
        trial_ends_at=now - timedelta(days=83),
    )
    db.session.add(organization)
    db.session.flush()
    company = Company(organization, now)
    joined_at = now - timedelta(days=90)
    company.members = [
        company.add_record(
            Member, name=name, email=email, role=role, status="active", joined_at=joined_at
        )
        for name, email, role in MEMBERS
    ]
    names = list(product(vocabulary.FIRST_NAMES, vocabulary.LAST_NAMES))
    company.contacts = [
        _add_contact(company, index, *name)
        for index, name in enumerate(company.random.sample(names, CONTACT_COUNT))
    ]
    company.list_by_stage = {stage: _add_list(company, stage) for stage in LIST_NAME_BY_STAGE}
    db.session.flush()
    return company


def _add_contact(company: Company, index: int, first_name: str, last_name: str) -> Contact:
    random = company.random
    line_number, city_index = divmod(index, len(vocabulary.CITIES))
    city, area_code, postal_codes = vocabulary.CITIES[city_index]
    business_name = f"{random.choice(vocabulary.BRANDS)} {random.choice(vocabulary.TRADES)}"
    email = f"{first_name}.{last_name}@{business_name.replace(' ', '')}.example".lower()
    street = f"{random.randint(100, 4900)} {random.choice(vocabulary.STREETS)}"
    phones = [f"+1{area_code}55501{line_number:02d}"]
    if line_number < 12:
        phones.append(f"+1{area_code}55501{line_number + 80}")
    return company.add_record(
        Contact,
        owner_id=random.choice(company.members).id,
        first_name=first_name,
        last_name=last_name,
        phones=phones,
        time_zones=get_time_zones(phones),
        email=normalize("NFKD", email).encode("ascii", "ignore").decode(),
        company=business_name,
        city=city,
        address=f"{street}, {city}, TX {random.choice(postal_codes)}",
        stage=random.choices(["lead", "prospect", "client", "contact"], [50, 22, 22, 6])[0],
        tags=random.sample(vocabulary.TAGS, random.randint(0, 2)),
        created_at=company.now - timedelta(days=random.randint(31, 88)),
    )


def _add_list(company: Company, stage: str) -> ContactList:
    contact_list = company.add_record(
        ContactList,
        name=LIST_NAME_BY_STAGE[stage],
        kind="static",
        created_by=company.members[0].id,
        created_at=company.now - timedelta(days=30),
    )
    for contact in [contact for contact in company.contacts if contact.stage == stage][:120]:
        company.add_record(ListMembership, list_id=contact_list.id, contact_id=contact.id)
    return contact_list
