from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from callstride.activities.models import Activity
from callstride.campaigns.models import Campaign, DialMode
from callstride.core.database import db
from callstride.messages.models import Template
from callstride.organizations.models import Member
from callstride_dev.seed.company import Company

RENEWAL_SCRIPT = (
    "Hi {{firstName}}, this is {{myName}}. The policy for {{company}} renews this month. "
    "Is now a good time to go over it?"
)
TRADE_SHOW_SCRIPT = (
    "Hi {{firstName}}, we met at the trade show. I'm {{myName}} with {{myCompany}}. "
    "Who looks after insurance at {{company}}?"
)


def seed_feature(company: Company) -> None:
    for member in company.members:
        renewals = _add_draft(company, member, f"{company.now:%B} renewals", "fastdial", "client")
        renewals.call_script = RENEWAL_SCRIPT
        renewals.answer_template_id = _find_template_id(company, "Thanks for your time")
        renewals.no_answer_template_id = _find_template_id(company, "Sorry I missed you")
        _start_campaign(company, renewals, "client", timedelta(days=6))

        quotes = _add_draft(company, member, "Quote follow-up", "sweep", "prospect")
        _start_campaign(company, quotes, "prospect", timedelta(days=25))
        quotes.queue = quotes.queue[: quotes.cursor]
        quotes.status = "completed"

        leads = _add_draft(company, member, "Trade show outreach", "prospecting", "lead")
        leads.call_script = TRADE_SHOW_SCRIPT


def _add_draft(company: Company, owner: Member, name: str, mode: DialMode, stage: str) -> Campaign:
    return company.add_record(
        Campaign,
        owner_id=owner.id,
        name=name,
        mode=mode,
        list_id=company.list_by_stage[stage].id,
        created_at=company.now - timedelta(days=28),
    )


def _start_campaign(company: Company, campaign: Campaign, stage: str, age: timedelta) -> None:
    """Queue the owner's contacts in `stage`, and attribute their calls within `age` to it."""
    contacts = [
        contact
        for contact in company.contacts
        if contact.owner_id == campaign.owner_id and contact.stage == stage
    ]
    contact_ids = [contact.id for contact in contacts if not contact.dnc]
    calls = db.session.scalars(
        sa.select(Activity)
        .where(Activity.contact_id.in_(contact_ids), Activity.outcome.is_not(None))
        .where(Activity.at > company.now - age)
        .order_by(Activity.at)
    )
    last_call_by_contact = {call.contact_id: call for call in calls}
    for call in last_call_by_contact.values():
        call.campaign_id = campaign.id
    campaign.status = "active"
    campaign.started_at = company.now - age
    campaign.queue = sorted(
        contact_ids, key=lambda queued_id: queued_id not in last_call_by_contact
    )
    campaign.cursor = len(last_call_by_contact)
    campaign.exclusion_counts = {"dnc": len(contacts) - len(contact_ids)}


def _find_template_id(company: Company, name: str) -> UUID | None:
    query = sa.select(Template.id).filter_by(org_id=company.organization.id, name=name)
    return db.session.scalar(query)
