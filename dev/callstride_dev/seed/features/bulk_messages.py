from datetime import timedelta

from callstride.activities.models import Activity
from callstride.core.database import db
from callstride.messages.models import BulkSend, EmailMessage, EmailOptOut, Template
from callstride.messages.starter_templates import create_starter_templates
from callstride.organizations.models import Member
from callstride_dev.seed.company import Company

QUOTE_TEXT = (
    "Hi {{firstName}}, it's {{myName}} from {{myCompany}}. The quote for {{company}} is ready, "
    "and I can hold the rate until Friday. Reply with a good time and I'll walk you through it."
)


def seed_feature(company: Company) -> None:
    manager = company.members[0]
    create_starter_templates(manager, sync_version=1)
    company.add_record(
        Template, name="Your quote is ready", channel="sms", body=QUOTE_TEXT, created_by=manager.id
    )
    for member in company.members:
        _add_finished_bulk_email(company, member)
    db.session.flush()


def _add_finished_bulk_email(company: Company, sender: Member) -> None:
    sent_at = company.now - timedelta(days=company.random.randint(2, 6))
    bulk_send = company.add_record(
        BulkSend,
        channel="email",
        list_name=company.list_by_stage["client"].name,
        template_name="Coverage review",
        created_by=sender.id,
        created_at=sent_at,
    )
    clients = [
        contact
        for contact in company.contacts
        if contact.stage == "client" and contact.owner_id == sender.id and contact.email
    ]
    for contact in clients:
        subject = f"Does your coverage still fit, {contact.first_name}?"
        company.add_record(
            EmailMessage,
            bulk_send_id=bulk_send.id,
            sender_id=sender.id,
            contact_id=contact.id,
            recipient=contact.email,
            subject=subject,
            body="",
            status="sent",
            sent_at=sent_at,
            created_at=sent_at,
        )
        company.add_record(
            Activity,
            rep_id=sender.id,
            contact_id=contact.id,
            type="email",
            at=sent_at,
            meta={"event": "emailSent", "label": subject},
        )
    for contact in clients[:1]:
        company.add_record(EmailOptOut, email=contact.email)
