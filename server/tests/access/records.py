"""One record of every synced entity, and the means to detect that one leaked or changed."""

from collections import defaultdict
from uuid import uuid4

import sqlalchemy as sa

from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.sync.entity import get_entities
from tests.helpers import build_op, push_ops
from tests.invoices.factories import build_line
from tests.media.helpers import encode_image
from tests.messages.factories import EmailOptOutFactory

PRIVATE_TEXT = "confidential"
PRIVATE_AMOUNT_MINOR = 987_654_321
IMAGE_CONTENT = encode_image((8, 8))


def generate_record_ids(member):
    """Return a mapping that generates one record id per entity name."""
    known_ids = {"organization": str(member.org_id), "member": str(member.id)}
    return defaultdict(lambda: str(uuid4()), known_ids)


def build_payloads(record_ids, text=PRIVATE_TEXT):
    """Return a valid payload for each entity that an op can create, in dependency order."""
    now = get_current_time().isoformat()
    created = {"createdAt": now}
    child = {"contactId": record_ids["contact"]}
    invoice = {"invoiceId": record_ids["invoice"]}
    email = created | child | {"recipient": f"{text}@example.com"}
    return {
        "contact": {**created, "firstName": text, "lastName": text, "tags": [text]},
        "activity": {**child, "type": "note", "at": now, "meta": {"note": text}},
        "task": {**child, "title": text, "dueAt": now},
        "checkIn": {**child, "lat": 30, "lng": -97, "accuracyM": 5, "note": text, "at": now},
        "mediaAsset": {
            **created,
            **child,
            "type": "image",
            "name": text,
            "mimeType": "image/jpeg",
            "sizeBytes": len(IMAGE_CONTENT),
        },
        "contactList": {**created, "name": "Renewals", "kind": "static"},
        "listMembership": {**child, "listId": record_ids["contactList"]},
        "template": {"name": "Thanks", "channel": "sms", "body": "Thank you"},
        "campaign": {**created, "name": text, "mode": "sweep", "status": "active"}
        | {"queue": [record_ids["contact"]]},
        "dncEntry": {"phone": "+14155550111", "addedAt": now},
        "item": {"name": "Installation", "unitPriceMinor": 100},
        "invoice": {**created, **child, "dueAt": "2020-01-01", "issuedAt": now}
        | {"lines": [build_line(PRIVATE_AMOUNT_MINOR)]},
        "payment": {**invoice, "amountMinor": 100, "method": "cash", "reference": text, "at": now},
        "invoiceEmail": {**email, **invoice, "language": "en"},
        "bulkSend": {**created, "channel": "email", "listName": text, "templateName": text},
        "emailMessage": {**email, "subject": text, "body": text},
    }


def create_records(client, member):
    """Create one record of each entity as `member`, and return the ids by entity name."""
    record_ids = generate_record_ids(member)
    payloads = build_payloads(record_ids)
    ops = [build_op(name, record_ids[name], **payload) for name, payload in payloads.items()]
    assert {result["code"] for result in push_ops(client, member, ops)} == {"applied"}
    return {**record_ids, "emailOptOut": str(EmailOptOutFactory(owner=member).id)}


def read_rows(record_ids):
    """Read the records, except for the columns that any request of a member can advance."""
    rows = {}
    for name, record_id in record_ids.items():
        table = get_entities()[name].table
        row = db.session.execute(sa.select(table).where(table.c.id == record_id)).one()
        rows[name] = row._asdict() | {"sync_version": None, "last_synced_at": None}
    return rows


def find_leaked_values(response, hidden_ids):
    values = [PRIVATE_TEXT, str(PRIVATE_AMOUNT_MINOR), *hidden_ids]
    content = str(response.headers).encode() + response.data
    # An error message can repeat an id that the request named.
    return [
        value
        for value in values
        if value.encode() in content and not (response.status_code == 404 and value in hidden_ids)
    ]
