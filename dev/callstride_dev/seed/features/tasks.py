from datetime import timedelta
from zoneinfo import ZoneInfo

from callstride.tasks.models import Task
from callstride_dev.seed.company import Company

# Title and minutes from the current hour.
NEAR_TASKS = [
    ("Call back about the quote", -60),
    ("Confirm site visit", 150),
    ("Send the renewal paperwork", 180),
]
# Title, days from today and local hour. Those in the past are completed.
DATED_TASKS = [
    ("Email the certificate of insurance", -3, 10),
    ("Collect the signed application", -1, 15),
    ("Review coverage limits", 1, 9),
    ("Follow up on the fleet quote", 1, 14),
    ("Ask for a referral", 3, 11),
    ("Annual policy review", 6, 10),
]


def seed_feature(company: Company) -> None:
    local_now = company.now.astimezone(ZoneInfo(company.organization.time_zone))
    hour_start = local_now.replace(minute=0, second=0, microsecond=0)
    schedule = [
        (title, hour_start + timedelta(minutes=minutes), False) for title, minutes in NEAR_TASKS
    ] + [
        (title, hour_start.replace(hour=hour) + timedelta(days=days), days < 0)
        for title, days, hour in DATED_TASKS
    ]
    for member in company.members:
        contacts = [row for row in company.contacts if row.owner_id == member.id and not row.dnc]
        for contact, (title, due_at, done) in zip(contacts, schedule, strict=False):
            company.add_record(
                Task,
                owner_id=member.id,
                contact_id=contact.id,
                title=title,
                due_at=due_at,
                remind_minutes_before=5,
                done=done,
            )
