from callstride.contacts.entities import CONTACT_REFERENCE, match_owned_contact
from callstride.invoices.invoice_rules import InvoiceRules
from callstride.invoices.models import Invoice, Payment
from callstride.invoices.payment_rules import PaymentRules
from callstride.invoices.schemas import InvoiceFields, InvoiceRecord, PaymentFields, PaymentRecord
from callstride.sync.entity import Reference, SyncedEntity

INVOICE = SyncedEntity(
    name="invoice",
    model=Invoice,
    record_schema=InvoiceRecord,
    fields_schema=InvoiceFields,
    rep_filter=lambda rep_id: match_owned_contact(Invoice.contact_id, rep_id),
    author_column="created_by",
    references={"contact_id": CONTACT_REFERENCE},
    immutable_columns=("contact_id", "created_at"),
    rules=InvoiceRules,
)

PAYMENT = SyncedEntity(
    name="payment",
    model=Payment,
    record_schema=PaymentRecord,
    fields_schema=PaymentFields,
    rep_filter=lambda rep_id: match_owned_contact(Payment.contact_id, rep_id),
    author_column="rep_id",
    references={"invoice_id": Reference("invoice", allows_former_owner=True)},
    update_permission="nobody",
    delete_permission="nobody",
    rules=PaymentRules,
)

ENTITIES = [INVOICE, PAYMENT]
