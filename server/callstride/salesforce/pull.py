"""Reads the records that changed in Salesforce. Each page commits together with its cursor."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime, timedelta

import sqlalchemy as sa

from callstride.contacts.models import Contact
from callstride.core.database import db
from callstride.dnc.service import IS_CONTACT_BLOCKED
from callstride.salesforce.client import JsonObject
from callstride.salesforce.matching import load_links
from callstride.salesforce.models import SalesforceLink
from callstride.salesforce.objects import ObjectSchema, RemoteRecord, get_object_type
from callstride.salesforce.page_import import PageImport
from callstride.salesforce.run import SyncRun, apply_contact_ops, build_contact_op

# Covers clock skew, and transactions that commit some time after they stamp their records.
CURSOR_OVERLAP = timedelta(minutes=10)


def pull_records(run: SyncRun) -> None:
    # The Contact query starts first and is applied last. The conversion that produced any of its
    # records is therefore in the Lead query, and has moved the link before the record is applied.
    contact_pages = _query_changes(run, run.schemas["Contact"])
    _apply_pages(run, run.schemas["Lead"], _query_changes(run, run.schemas["Lead"]))
    _apply_pages(run, run.schemas["Contact"], contact_pages)
    _restore_opt_outs(run)


def _query_changes(run: SyncRun, schema: ObjectSchema) -> Iterator[list[JsonObject]]:
    cursor = run.connection.cursors.get(schema.object_type)
    # A field that has become visible, such as DoNotCall, must be read for every record.
    if cursor is None or not set(schema.selected_fields) <= set(cursor["fields"]):
        return run.client.query_pages(schema.build_query(since=None))
    since = datetime.fromisoformat(cursor["since"]) - CURSOR_OVERLAP
    return run.client.query_pages(schema.build_query(since))


def _apply_pages(run: SyncRun, schema: ObjectSchema, pages: Iterable[list[JsonObject]]) -> None:
    for page in filter(None, pages):
        run.begin_link_writes()
        _apply_records(run, [schema.parse_record(record) for record in page])
        _commit_cursor(run, schema, page[-1]["SystemModstamp"])
    run.begin_link_writes()
    _commit_cursor(run, schema, run.started_at.isoformat())


def _apply_records(run: SyncRun, records: Sequence[RemoteRecord]) -> None:
    successor_ids = [record.successor_id for record in records if record.successor_id]
    links = load_links(run.org_id, [*(record.id for record in records), *successor_ids])
    for record in records:
        if not record.is_active and record.id in links:
            _move_or_detach_link(record, links)
    changed_records = [
        record
        for record in records
        if record.is_active and _has_changed(record, links.get(record.id))
    ]
    if changed_records:
        PageImport(run).apply_records(changed_records, links)


def _move_or_detach_link(record: RemoteRecord, links: dict[str | None, SalesforceLink]) -> None:
    link = links[record.id]
    link.error_code = link.error_message = None
    link.is_detached = True
    if record.successor_id and record.successor_id not in links:
        link.salesforce_id = record.successor_id
        link.object_type = get_object_type(record.successor_id)
        link.is_new_match, link.is_detached = True, False
        links[record.successor_id] = links.pop(record.id)


def _has_changed(record: RemoteRecord, link: SalesforceLink | None) -> bool:
    if link is None or link.is_new_match or link.is_detached:
        return True
    return any(
        (value or None) != (link.remote_fields.get(name) or None)
        for name, value in record.fields.items()
    )


def _commit_cursor(run: SyncRun, schema: ObjectSchema, since: str) -> None:
    cursor = {"since": since, "fields": schema.selected_fields}
    run.connection.cursors = run.connection.cursors | {schema.object_type: cursor}
    db.session.commit()


def _restore_opt_outs(run: SyncRun) -> None:
    """Block each contact that was unblocked here while its record is still marked DoNotCall."""
    contact_ids = db.session.scalars(
        sa.select(Contact.id)
        .join(SalesforceLink, SalesforceLink.contact_id == Contact.id)
        .where(
            SalesforceLink.org_id == run.org_id,
            SalesforceLink.remote_fields.contains({"DoNotCall": True}),
            SalesforceLink.salesforce_id.is_not(None),
            ~SalesforceLink.is_detached,
            ~Contact.deleted,
            ~IS_CONTACT_BLOCKED,
        )
    ).all()
    if contact_ids:
        context = run.begin_contact_writes()
        ops = [
            build_contact_op(contact_id, {"dnc": True}, context.now) for contact_id in contact_ids
        ]
        apply_contact_ops(context, ops)
        run.pulled_count += len(ops)
    db.session.commit()
