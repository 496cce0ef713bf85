from datetime import timedelta

import sqlalchemy as sa

from callstride.accounts.service import organization_onboarded
from callstride.contacts.entities import CONTACT_REFERENCE
from callstride.media.entities import MEDIA_REFERENCE
from callstride.media.service import media_uploaded
from callstride.messages import schemas
from callstride.messages.models import BulkSend, EmailMessage, EmailOptOut, Template
from callstride.messages.queue import release_email_with_attachment
from callstride.messages.rules import BulkSendRules, EmailMessageRules
from callstride.messages.starter_templates import create_starter_templates
from callstride.sync.entity import Reference, SyncedEntity

SYNC_WINDOW = timedelta(days=30)

TEMPLATE = SyncedEntity(
    name="template",
    model=Template,
    record_schema=schemas.TemplateRecord,
    fields_schema=schemas.TemplateFields,
    author_column="created_by",
    references={"media_id": MEDIA_REFERENCE},
    update_permission="author",
    delete_permission="author",
)

BULK_SEND = SyncedEntity(
    name="bulkSend",
    model=BulkSend,
    record_schema=schemas.BulkSendRecord,
    fields_schema=schemas.BulkSendFields,
    rep_filter=lambda rep_id: BulkSend.created_by == rep_id,
    author_column="created_by",
    update_permission="author",
    delete_permission="nobody",
    immutable_columns=("channel", "created_at"),
    rules=BulkSendRules,
)

EMAIL_MESSAGE = SyncedEntity(
    name="emailMessage",
    model=EmailMessage,
    record_schema=schemas.EmailMessageRecord,
    fields_schema=schemas.EmailMessageFields,
    rep_filter=lambda rep_id: EmailMessage.sender_id == rep_id,
    pull_filter=(
        (EmailMessage.updated_at > sa.func.now() - SYNC_WINDOW) | (EmailMessage.status == "queued")
    ),
    author_column="sender_id",
    references={
        "contact_id": CONTACT_REFERENCE,
        "bulk_send_id": Reference("bulkSend"),
        "activity_id": Reference("activity"),
        "media_id": MEDIA_REFERENCE,
    },
    update_permission="nobody",
    delete_permission="nobody",
    rules=EmailMessageRules,
)

EMAIL_OPT_OUT = SyncedEntity(
    name="emailOptOut",
    model=EmailOptOut,
    record_schema=schemas.EmailOptOutRecord,
    fields_schema=schemas.EmailOptOutFields,
    create_permission="nobody",
    update_permission="nobody",
    delete_permission="nobody",
)

ENTITIES = [TEMPLATE, BULK_SEND, EMAIL_MESSAGE, EMAIL_OPT_OUT]

organization_onboarded.connect(create_starter_templates)
media_uploaded.connect(release_email_with_attachment)
