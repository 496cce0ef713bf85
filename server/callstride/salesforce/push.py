"""Sends new contacts, and the changed fields of linked ones, to Salesforce."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Literal
from uuid import UUID

import sqlalchemy as sa

from callstride.contacts.models import Contact
from callstride.core.bulk import RowValues
from callstride.core.database import db
from callstride.dnc.service import IS_CONTACT_BLOCKED
from callstride.salesforce.client import MAX_WRITE_BATCH_SIZE, JsonObject
from callstride.salesforce.mapping import (
    SYNCED_COLUMNS,
    RemoteFields,
    build_field_changes,
)
from callstride.salesforce.models import SalesforceLink
from callstride.salesforce.run import (
    SyncRun,
    apply_contact_ops,
    build_contact_op,
    build_external_ids,
)

PAGE_SIZE = 2000
LEAD_STAGES = ("lead", "prospect")
# The next sync sends these writes again, after its pull has moved a converted lead's link.
TRANSIENT_ERROR_CODES = ("UNABLE_TO_LOCK_ROW", "CANNOT_UPDATE_CONVERTED_LEAD")


@dataclass(frozen=True)
class RecordWrite:
    link: SalesforceLink
    fields: RemoteFields
    # The state of the contact that `fields` was built from.
    local_values: RowValues
    contact_version: int
    # True if `fields` omits changes, so the link is not in sync after the write.
    is_partial: bool = False


def push_contacts(run: SyncRun) -> None:
    last_contact_id = UUID(int=0)
    while writes := _prepare_writes(run, last_contact_id):
        last_contact_id = writes[-1].link.contact_id
        # A request may alternate between object types at most ten times.
        writes.sort(key=lambda write: write.link.object_type)
        creates = [write for write in writes if not write.link.salesforce_id]
        updates = [write for write in writes if write.link.salesforce_id and write.fields]
        _send_writes(run, "PATCH", updates)
        _send_writes(run, "PATCH", _build_opt_out_retries(updates))
        _send_writes(run, "POST", creates)


def _prepare_writes(run: SyncRun, last_contact_id: UUID) -> list[RecordWrite]:
    """Build the next page of writes. New links commit first, in case a create gets no reply."""
    run.begin_link_writes()
    rows = db.session.execute(
        sa.select(Contact, SalesforceLink, IS_CONTACT_BLOCKED)
        .outerjoin(SalesforceLink, SalesforceLink.contact_id == Contact.id)
        .where(Contact.org_id == run.org_id, Contact.id > last_contact_id, ~Contact.deleted)
        .where(SalesforceLink.contact_id.is_(None) | _match_outdated_links(run))
        .order_by(Contact.id)
        .limit(PAGE_SIZE)
        .execution_options(populate_existing=True)
    ).all()
    writes = [_build_write(run, contact, link, is_blocked) for contact, link, is_blocked in rows]
    db.session.commit()
    return writes


def _match_outdated_links(run: SyncRun) -> sa.ColumnElement[bool]:
    # A number can be put on the Do-Not-Call list without a write to its contact.
    has_unsent_opt_out = sa.and_(
        SalesforceLink.object_type.in_(run.dnc_object_types),
        SalesforceLink.salesforce_id.is_not(None),
        ~SalesforceLink.remote_fields.contains({"DoNotCall": True}),
        IS_CONTACT_BLOCKED,
    )
    has_edit = Contact.sync_version > SalesforceLink.contact_version
    return ~SalesforceLink.is_detached & (has_edit | has_unsent_opt_out)


def _build_write(
    run: SyncRun, contact: Contact, link: SalesforceLink | None, is_blocked: bool
) -> RecordWrite:
    link = link or SalesforceLink(org_id=run.org_id, contact_id=contact.id)
    if link.salesforce_id is None:
        link.object_type = "Lead" if contact.stage in LEAD_STAGES else "Contact"
        link.remote_fields, link.local_values, link.error_code = {}, {}, None
        db.session.add(link)
    values = {column: getattr(contact, column) for column in SYNCED_COLUMNS} | {"dnc": is_blocked}
    changed_values = {
        column: value
        for column, value in values.items()
        if column == "dnc" or (column, value) not in link.local_values.items()
    }
    writable_fields = run.schemas[link.object_type].writable_fields
    fields = build_field_changes(changed_values, link.remote_fields, writable_fields, run.country)
    write = RecordWrite(link, fields, values, contact.sync_version)
    if link.salesforce_id is None:
        link.remote_fields, link.local_values = fields, values
    elif not fields:
        _record_success(write)
    return write


def _build_opt_out_retries(updates: Sequence[RecordWrite]) -> list[RecordWrite]:
    """Isolate each opt-out that Salesforce refused together with other fields."""
    return [
        replace(write, fields={"DoNotCall": True}, is_partial=True)
        for write in updates
        if write.link.error_code and write.fields.keys() > {"DoNotCall"}
    ]


def _send_writes(
    run: SyncRun, method: Literal["POST", "PATCH"], writes: Sequence[RecordWrite]
) -> None:
    for offset in range(0, len(writes), MAX_WRITE_BATCH_SIZE):
        batch = writes[offset : offset + MAX_WRITE_BATCH_SIZE]
        payloads = [
            run.schemas[write.link.object_type].build_payload(
                write.link.salesforce_id, write.fields
            )
            for write in batch
        ]
        _commit_results(run, batch, run.client.save_records(method, payloads))


def _commit_results(
    run: SyncRun, writes: Sequence[RecordWrite], results: Sequence[JsonObject]
) -> None:
    run.begin_link_writes()
    created_ids: dict[UUID, str] = {}
    for write, result in zip(writes, results, strict=True):
        if not result["success"]:
            _record_failure(write, result["errors"][0])
            continue
        if write.link.salesforce_id is None:
            write.link.salesforce_id = created_ids[write.link.contact_id] = result["id"]
        _record_success(write)
        run.pushed_count += 1
    if created_ids:
        context = run.begin_contact_writes()
        ops = [
            build_contact_op(contact_id, build_external_ids(salesforce_id), context.now)
            for contact_id, salesforce_id in created_ids.items()
        ]
        apply_contact_ops(context, ops)
    db.session.commit()


def _record_success(write: RecordWrite) -> None:
    link = write.link
    link.remote_fields = link.remote_fields | write.fields
    if not write.is_partial:
        link.local_values, link.contact_version = write.local_values, write.contact_version
        link.error_code = link.error_message = None


def _record_failure(write: RecordWrite, error: JsonObject) -> None:
    link = write.link
    if error["statusCode"] == "ENTITY_IS_DELETED":
        link.is_detached, link.error_code = True, None
    elif error["statusCode"] not in TRANSIENT_ERROR_CODES:
        # The write is repeated only after another edit or a manual sync.
        link.error_code, link.error_message = error["statusCode"], error["message"]
        link.contact_version = write.contact_version
