from callstride.contacts.entities import CONTACT_REFERENCE, match_owned_contact
from callstride.invoice_emails.models import InvoiceEmail
from callstride.invoice_emails.rules import InvoiceEmailRules
from callstride.invoice_emails.schemas import InvoiceEmailFields, InvoiceEmailRecord
from callstride.media.entities import MEDIA_REFERENCE
from callstride.sync.entity import Reference, SyncedEntity

INVOICE_EMAIL = SyncedEntity(
    name="invoiceEmail",
    model=InvoiceEmail,
    record_schema=InvoiceEmailRecord,
    fields_schema=InvoiceEmailFields,
    rep_filter=lambda rep_id: match_owned_contact(InvoiceEmail.contact_id, rep_id),
    author_column="created_by",
    references={
        "invoice_id": Reference("invoice"),
        "contact_id": CONTACT_REFERENCE,
        "media_id": MEDIA_REFERENCE,
    },
    delete_permission="nobody",
    immutable_columns=("invoice_id", "contact_id", "recipient", "created_at"),
    rules=InvoiceEmailRules,
)

ENTITIES = [INVOICE_EMAIL]
