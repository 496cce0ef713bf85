from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from callstride.activities.models import Activity
from callstride.contacts.models import Contact, Outcome
from callstride.dnc.models import DncEntry
from callstride_dev.seed.company import Company

OUTCOME_WEIGHTS: dict[Outcome, int] = {
    "connected": 30,
    "no_answer": 34,
    "voicemail": 17,
    "callback": 9,
    "busy": 4,
    "not_interested": 5,
    "wrong_number": 1,
}
CALL_NOTES = [
    "Wants a quote for two company vans",
    "Current policy ends next month",
    "Needs to check with a business partner",
    "Asked about bundling home and auto",
    "Prefers calls after 3 pm",
]
OPT_OUT_COUNT = 14


def seed_feature(company: Company) -> None:
    random = company.random
    for contact in company.contacts:
        call_count = random.choices([0, 1, 2, 3, 5], [30, 20, 20, 20, 10])[0]
        for call_time in sorted(_choose_call_time(company) for _ in range(call_count)):
            _add_call(company, contact, call_time)
    for contact in random.sample(company.contacts, OPT_OUT_COUNT):
        contact.dnc = True
        for phone in contact.phones:
            company.add_record(
                DncEntry,
                phone=phone,
                reason="Asked not to be called",
                added_by=contact.owner_id,
                added_at=contact.last_called_at or contact.created_at,
            )


def _choose_call_time(company: Company) -> datetime:
    """Return a time in the last hour, or within business hours of the previous 30 days."""
    random = company.random
    if random.random() < 0.07:
        return company.now - timedelta(minutes=random.randint(1, 60))
    local_now = company.now.astimezone(ZoneInfo(company.organization.time_zone))
    day = local_now - timedelta(days=random.randint(1, 30))
    return day.replace(hour=random.randint(9, 17), minute=random.randint(0, 59))


def _add_call(company: Company, contact: Contact, call_time: datetime) -> None:
    random = company.random
    outcome = random.choices(list(OUTCOME_WEIGHTS), list(OUTCOME_WEIGHTS.values()))[0]
    meta = {"phone": contact.phones[0], "durationSeconds": random.randint(15, 50)}
    if outcome == "connected":
        meta |= {"durationSeconds": random.randint(70, 420), "note": random.choice(CALL_NOTES)}
    company.add_record(
        Activity,
        rep_id=contact.owner_id,
        contact_id=contact.id,
        type="call",
        outcome=outcome,
        at=call_time,
        meta=meta,
    )
    contact.last_outcome = outcome
    contact.last_called_at = call_time
