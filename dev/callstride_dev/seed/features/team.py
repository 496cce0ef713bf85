from datetime import timedelta

from callstride.organizations.models import Member
from callstride_dev.seed.company import Company


def seed_feature(company: Company) -> None:
    for index, member in enumerate(company.members):
        member.last_synced_at = company.now - timedelta(minutes=17 * index)
    company.add_record(
        Member,
        email="priya@bluebonnet.example",
        role="rep",
        status="invited",
        invited_at=company.now - timedelta(days=1),
    )
