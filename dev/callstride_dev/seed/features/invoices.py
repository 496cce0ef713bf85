from dataclasses import asdict
from datetime import datetime, timedelta

from callstride.activities.models import Activity
from callstride.card_payments.models import ProcessorAccount
from callstride.contacts.models import Contact
from callstride.core.database import db
from callstride.invoices.ledger import recalculate_invoices
from callstride.invoices.models import Invoice, Payment
from callstride.invoices.totals import calculate_invoice_totals
from callstride.items.models import Item
from callstride_dev.seed.company import Company

# Name, SKU, unit price and tax rate.
ITEMS = [
    ("Auto policy, 6 months", "AUTO-6M", 64200, 0),
    ("Business liability, annual", "BIZ-GL", 118000, 0),
    ("Home policy, quarterly", "HOME-Q", 48750, 0),
    ("Renters policy, annual", "RENT-1Y", 21600, 0),
    ("Umbrella cover, annual", "UMB-1Y", 38000, 0),
    ("Dash camera", "DASH-CAM", 8900, 8.25),
    ("On-site risk inspection", "SVC-INSP", 15000, 8.25),
    ("Water leak sensor kit", "LEAK-KIT", 12450, 8.25),
]
# Age in days and paid percentage of each member's invoices. None marks a draft.
INVOICE_PLANS = [
    (41, 100),
    (33, 0),
    (27, 100),
    (24, 100),
    (20, 50),
    (16, 100),
    (12, 100),
    (9, 0),
    (6, 100),
    (3, 40),
    (1, 0),
    (0, 100),
    (0, None),
]
PAYMENT_TERM = timedelta(days=14)


def seed_feature(company: Company) -> None:
    company.organization.card_payments_enabled = True
    db.session.add(ProcessorAccount(org_id=company.organization.id, external_id="acct_demo"))
    items = [
        company.add_record(Item, name=name, sku=sku, unit_price_minor=price, tax_rate_pct=rate)
        for name, sku, price, rate in ITEMS
    ]
    invoice_ids = []
    for member_index, member in enumerate(company.members):
        clients = [
            contact
            for contact in company.contacts
            if contact.owner_id == member.id and contact.stage == "client"
        ]
        for contact, (age_days, paid_pct) in zip(clients, INVOICE_PLANS, strict=False):
            age = timedelta(
                days=age_days and age_days + member_index, minutes=company.random.randint(20, 90)
            )
            invoice = _add_draft(company, contact, items, company.now - age)
            invoice_ids.append(invoice.id)
            if paid_pct is not None:
                _issue_invoice(company, invoice, paid_pct)
    recalculate_invoices(invoice_ids, sync_version=1)


def _add_draft(
    company: Company, contact: Contact, items: list[Item], created_at: datetime
) -> Invoice:
    random = company.random
    tax_rate_pct = random.choice(items).tax_rate_pct
    candidates = [item for item in items if item.tax_rate_pct == tax_rate_pct]
    lines = [
        {
            "itemId": str(item.id),
            "description": item.name,
            "qty": random.randint(1, 3) if tax_rate_pct else 1,
            "unitPriceMinor": item.unit_price_minor,
        }
        for item in random.sample(candidates, random.randint(1, 3))
    ]
    discount_minor = random.choice([0, 0, 2500, 5000])
    return company.add_record(
        Invoice,
        contact_id=contact.id,
        created_by=contact.owner_id,
        created_at=created_at,
        due_at=(created_at + PAYMENT_TERM).date(),
        lines=lines,
        discount_minor=discount_minor,
        tax_rate_pct=tax_rate_pct,
        **asdict(calculate_invoice_totals(lines, discount_minor, tax_rate_pct)),
    )


def _issue_invoice(company: Company, invoice: Invoice, paid_pct: int) -> None:
    invoice.issued_at = issued_at = invoice.created_at
    parties = {"rep_id": invoice.created_by, "contact_id": invoice.contact_id}
    sent_meta = {"amountMinor": invoice.total_minor}
    company.add_record(Activity, type="invoice_sent", at=issued_at, meta=sent_meta, **parties)
    if paid_pct == 0:
        return
    amount_minor = invoice.total_minor * paid_pct // 100
    paid_at = issued_at + (company.now - issued_at) * company.random.uniform(0, 0.4)
    method = company.random.choice(["card", "card", "cash", "check"])
    company.add_record(
        Payment,
        invoice_id=invoice.id,
        amount_minor=amount_minor,
        method=method,
        at=paid_at,
        **parties,
    )
    paid_meta = {"event": f"{method}PaymentReceived", "amountMinor": amount_minor}
    company.add_record(Activity, type="payment", at=paid_at, meta=paid_meta, **parties)
