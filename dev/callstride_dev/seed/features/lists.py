from datetime import timedelta

from callstride.lists.models import ContactList
from callstride_dev.seed.company import Company

EMPTY_CRITERIA: dict[str, list[str] | None] = {
    "stages": [],
    "tags": [],
    "cities": [],
    "outcomes": [],
    "ownerIds": [],
    "createdAfter": None,
}
CRITERIA_BY_NAME = {
    "Austin leads to reach": {
        "stages": ["lead"],
        "cities": ["Austin"],
        "outcomes": ["not_called", "no_answer"],
    },
    "Home and auto bundle": {"stages": ["client", "prospect"], "tags": ["auto", "home"]},
    "Waiting for a callback": {"outcomes": ["callback"]},
}


def seed_feature(company: Company) -> None:
    for name, criteria in CRITERIA_BY_NAME.items():
        company.add_record(
            ContactList,
            name=name,
            kind="dynamic",
            criteria=EMPTY_CRITERIA | criteria,
            created_by=company.members[0].id,
            created_at=company.now - timedelta(days=12),
        )
