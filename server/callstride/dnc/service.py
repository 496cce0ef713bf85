from collections.abc import Iterable
from uuid import uuid4

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY

from callstride.contacts.models import Contact
from callstride.contacts.phone_numbers import is_callable
from callstride.core.bulk import insert_rows
from callstride.core.database import db
from callstride.dnc.models import DncEntry
from callstride.sync.entity import Change, PushContext

# The Do-Not-Call check, as a condition on Contact. The app's IS_CONTACT_BLOCKED is its equivalent.
IS_CONTACT_BLOCKED = Contact.dnc | sa.exists().where(
    DncEntry.org_id == Contact.org_id,
    DncEntry.phone == sa.any_(Contact.phones),
    ~DncEntry.deleted,
).correlate_except(DncEntry)


def add_dnc_entries(context: PushContext, stored_phones: Iterable[str], reason: str = "") -> None:
    """Add an entry by `context.member` for each callable number that has none."""
    phones = set(filter(is_callable, stored_phones))
    if not phones:
        return
    listed_phones = db.session.scalars(
        sa.select(DncEntry.phone).where(
            DncEntry.org_id == context.member.org_id,
            DncEntry.phone == sa.any_(sa.literal(list(phones), ARRAY(sa.Text))),
            ~DncEntry.deleted,
        )
    )
    rows = [
        {
            "id": uuid4(),
            "org_id": context.member.org_id,
            "sync_version": context.sync_version,
            "phone": phone,
            "reason": reason,
            "added_by": context.member.id,
            "added_at": context.now,
        }
        for phone in phones.difference(listed_phones)
    ]
    insert_rows(DncEntry.__table__, rows)


def record_opt_outs(context: PushContext, changes: Iterable[Change]) -> None:
    """Add entries for contacts with `dnc` set, so that an opt-out outlives the contact row."""
    add_dnc_entries(context, (phone for change in changes for phone in _get_opt_out_phones(change)))


def _get_opt_out_phones(change: Change) -> list[str]:
    if change.current["dnc"] and any(map(change.has_changed, ("dnc", "phones", "deleted"))):
        previous = change.previous
        previous_phones = previous["phones"] if previous and previous["dnc"] else []
        return [*previous_phones, *change.current["phones"]]
    return []
