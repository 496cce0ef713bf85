"""Imports parsed CSV rows in one transaction, through the same ops that a phone would push."""

from http import HTTPStatus
from uuid import UUID, uuid4, uuid5

import sqlalchemy as sa

from callstride.activities.entities import ACTIVITY
from callstride.contacts.duplicates import find_contact_ids_by_key, get_duplicate_keys
from callstride.contacts.entities import CONTACT
from callstride.contacts.models import Contact
from callstride.contacts.phone_numbers import build_stored_phones, is_callable
from callstride.contacts.schemas import ContactDetails
from callstride.core.bulk import RowValues
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.dashboard.schemas import ImportRequest, ImportResult
from callstride.dnc.service import add_dnc_entries
from callstride.lists.entities import CONTACT_LIST, LIST_MEMBERSHIP
from callstride.lists.models import ContactList, ListMembership
from callstride.organizations.models import Member
from callstride.organizations.read_only import require_writable
from callstride.sync.entity import Op, PushContext, SyncedEntity
from callstride.sync.push import apply_ops, begin_push


def import_contacts(manager: Member, request: ImportRequest) -> ImportResult:
    require_writable(manager.organization)
    for contact in request.contacts:
        # Duplicate matching and opt-outs ignore a number that is not in E.164 form.
        if not all(map(is_callable, contact.phones)):
            contact.phones = build_stored_phones(contact.phones, manager.organization.country)
    context = begin_push(manager)
    # Derived from the rows, so that a repeated import recognizes those without a phone or email.
    import_id = uuid5(manager.org_id, request.model_dump_json(include={"contacts"}))
    contact_import = ContactImport(context, import_id, request.contacts)
    duplicate_keys = [contact_import.add_contact(contact) for contact in request.contacts]
    if request.list_name:
        contact_import.add_to_list(request.list_name)
    contact_import.write_changes(request.file_name)
    opt_outs = [contact for contact in request.contacts if contact.dnc]
    add_dnc_entries(context, (phone for contact in opt_outs for phone in contact.phones))
    db.session.commit()
    return ImportResult(import_id=import_id, duplicate_keys=duplicate_keys)


class ContactImport:
    def __init__(
        self, context: PushContext, import_id: UUID, contacts: list[ContactDetails]
    ) -> None:
        self._context = context
        self._import_id = import_id
        self._ops: list[Op] = []
        self._contact_ids: set[UUID] = set()
        keys = {key for row in contacts for key in get_duplicate_keys(row.phones, row.email)}
        self._ids_by_key = find_contact_ids_by_key(context.member.org_id, keys)
        self._previous_ids_by_name = self._load_previous_import()

    def add_contact(self, contact: ContactDetails) -> str | None:
        """Queue `contact`, or return the key by which it duplicates another contact."""
        keys = sorted(get_duplicate_keys(contact.phones, contact.email))
        name = f"{contact.first_name} {contact.last_name}"
        index = self._ids_by_key if keys else self._previous_ids_by_name
        for key in keys or [name]:
            if key in index:
                self._add_duplicate(contact, index[key])
                return key if keys else ""
        values = contact.model_dump() | {
            "import_id": self._import_id,
            "created_at": self._context.now,
        }
        contact_id = self._queue_op(CONTACT, uuid4(), values)
        self._contact_ids.add(contact_id)
        self._ids_by_key |= {key: {contact_id} for key in keys}
        return None

    def add_to_list(self, list_name: str) -> None:
        """Add the imported and matched contacts to a static list, creating it if needed."""
        list_id = db.session.scalar(
            sa.select(ContactList.id).filter_by(
                org_id=self._context.member.org_id, name=list_name, kind="static", deleted=False
            )
        )
        if list_id is None:
            values = {"name": list_name, "kind": "static", "created_at": self._context.now}
            list_id = self._queue_op(CONTACT_LIST, uuid4(), values)
        member_ids = db.session.scalars(
            sa.select(ListMembership.contact_id).filter_by(list_id=list_id, deleted=False)
        )
        for contact_id in self._contact_ids.difference(member_ids):
            self._queue_op(LIST_MEMBERSHIP, uuid4(), {"list_id": list_id, "contact_id": contact_id})

    def write_changes(self, file_name: str) -> None:
        activity = {"type": "import", "at": self._context.now, "meta": {"label": file_name}}
        self._queue_op(ACTIVITY, uuid4(), activity)
        for result in apply_ops(self._context, self._ops):
            if result.status != HTTPStatus.OK:
                raise ApiError(HTTPStatus(result.status), result.code, str(result.message))

    def _add_duplicate(self, contact: ContactDetails, matched_ids: set[UUID]) -> None:
        self._contact_ids |= matched_ids
        if contact.dnc:
            for contact_id in matched_ids:
                self._queue_op(CONTACT, contact_id, {"dnc": True})

    def _queue_op(self, entity: SyncedEntity, record_id: UUID, values: RowValues) -> UUID:
        self._ops.append(
            Op(
                uuid4(),
                entity,
                record_id,
                is_delete=False,
                values=values,
                updated_at=self._context.now,
            )
        )
        return record_id

    def _load_previous_import(self) -> dict[str, set[UUID]]:
        rows = db.session.execute(
            sa.select(Contact.id, Contact.first_name, Contact.last_name).filter_by(
                org_id=self._context.member.org_id, import_id=self._import_id, deleted=False
            )
        )
        return {f"{first_name} {last_name}": {row_id} for row_id, first_name, last_name in rows}
