from callstride.core.database import db
from callstride.core.translations import load_translations
from callstride.messages.models import Template
from callstride.organizations.models import Member


def create_starter_templates(manager: Member, sync_version: int) -> None:
    """Add the dialer's two follow-up texts, and a text and an email for the industry."""
    translations = load_translations("messages", manager.locale)
    industry = manager.organization.industry
    for key in ("missed_call", "thanks", f"{industry}_text", f"{industry}_email"):
        subject = translations.get(f"{key}_subject")
        body = translations[f"{key}_body"]
        if subject:
            body = (
                f"{translations['email_greeting']}\n\n{body}\n\n{translations['email_signature']}"
            )
        db.session.add(
            Template(
                org_id=manager.org_id,
                sync_version=sync_version,
                created_by=manager.id,
                name=translations[f"{key}_name"],
                channel="email" if subject else "sms",
                subject=subject,
                body=body,
            )
        )
