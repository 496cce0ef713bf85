from datetime import timedelta
from functools import cache
from zoneinfo import ZoneInfo

import zipcodes

from callstride.activities.models import Activity
from callstride.check_ins.models import CheckIn
from callstride.contacts.models import Contact
from callstride_dev.seed.company import Company

# The other contacts receive an approximate pin from the geocoding task.
PINNED_RATIO = 0.8
PIN_SPREAD_DEGREES = 0.018
VISITS_PER_MEMBER = 8
VISIT_NOTES = [
    "Walked the property and took photos of the roof",
    "Dropped off the renewal packet",
    "Owner was out. Left a card with the front desk",
    "Signed the application in person",
    None,
    None,
]


def seed_feature(company: Company) -> None:
    random = company.random
    for contact in company.contacts:
        if contact.address and random.random() < PINNED_RATIO:
            contact.lat, contact.lng = (
                degrees + random.uniform(-PIN_SPREAD_DEGREES, PIN_SPREAD_DEGREES)
                for degrees in _get_zip_code_center(contact.address[-5:])
            )
            contact.geocode_precision = "exact"
    local_contacts = [row for row in company.contacts if row.city == "Austin" and row.lat]
    for member in company.members:
        owned_contacts = [contact for contact in local_contacts if contact.owner_id == member.id]
        for index, contact in enumerate(owned_contacts[:VISITS_PER_MEMBER]):
            _add_visit(company, contact, 1 + index * 2, VISIT_NOTES[index % len(VISIT_NOTES)])


@cache
def _get_zip_code_center(zip_code: str) -> tuple[float, float]:
    [row] = zipcodes.matching(zip_code)  # type: ignore[no-untyped-call]  # It has no annotations.
    return float(row["lat"]), float(row["long"])


def _add_visit(company: Company, contact: Contact, age_days: int, note: str | None) -> None:
    random = company.random
    local_now = company.now.astimezone(ZoneInfo(company.organization.time_zone))
    day = local_now - timedelta(days=age_days)
    at = day.replace(hour=random.randint(9, 16), minute=random.randint(0, 59))
    shared_values = {"rep_id": contact.owner_id, "contact_id": contact.id, "at": at}
    check_in = company.add_record(
        CheckIn,
        **shared_values,
        lat=contact.lat,
        lng=contact.lng,
        accuracy_m=random.randint(5, 30),
        address=(contact.address or "")[:-6],
        note=note,
    )
    meta = {"checkInId": str(check_in.id), "note": check_in.note}
    company.add_record(Activity, **shared_values, type="check_in", meta=meta)
