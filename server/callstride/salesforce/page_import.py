"""Applies one page of changed Salesforce records to the contacts."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import uuid4

from callstride.core.bulk import RowValues
from callstride.core.database import db
from callstride.dnc.service import add_dnc_entries
from callstride.salesforce.mapping import convert_to_contact_values
from callstride.salesforce.matching import ContactMatcher, UnconfirmedCreates, load_contacts
from callstride.salesforce.merge import merge_record
from callstride.salesforce.models import SalesforceLink
from callstride.salesforce.objects import RemoteRecord
from callstride.salesforce.run import (
    SyncRun,
    apply_contact_ops,
    build_contact_op,
    build_external_ids,
)
from callstride.sync.entity import Op

DNC_REASON = "Salesforce"


class PageImport:
    def __init__(self, run: SyncRun) -> None:
        self._run = run
        self._context = run.begin_contact_writes()
        self._ops: list[Op] = []

    def apply_records(
        self, records: Sequence[RemoteRecord], links: dict[str | None, SalesforceLink]
    ) -> None:
        unconfirmed_creates = UnconfirmedCreates(self._run)
        linked_records, unlinked_records, opted_out_phones = [], [], []
        for record in records:
            values = convert_to_contact_values(record.fields, self._run.country)
            link = links.get(record.id) or unconfirmed_creates.pop_link(record.object_type, values)
            if link:
                linked_records.append((record, link))
            else:
                unlinked_records.append((record, values))
            if values["dnc"]:
                opted_out_phones += values["phones"]

        contacts = load_contacts([link.contact_id for _, link in linked_records])
        for record, link in linked_records:
            self._merge_into_contact(record, link, contacts[link.contact_id])
        matcher = ContactMatcher(self._run, [values for _, values in unlinked_records])
        for record, values in unlinked_records:
            self._import_unlinked_record(record, values, matcher)

        # These entries also cover the numbers of duplicate records and of deleted contacts.
        add_dnc_entries(self._context, opted_out_phones, DNC_REASON)
        apply_contact_ops(self._context, self._ops)
        self._run.pulled_count += len(self._ops)

    def _import_unlinked_record(
        self, record: RemoteRecord, values: RowValues, matcher: ContactMatcher
    ) -> None:
        contact = matcher.find_contact(values)
        if contact is None:
            link = self._create_contact(record, values)
            matcher.add_contact(values | {"id": link.contact_id, "field_updated_at": {}})
        elif matcher.has_record(contact):
            # A second record of the same person contributes only its opt-out.
            self._update_contact(contact, {"dnc": contact["dnc"] or values["dnc"]}, record)
            return
        else:
            link = matcher.links_by_contact_id.get(contact["id"]) or SalesforceLink(
                org_id=self._run.org_id, contact_id=contact["id"]
            )
            link.remote_fields = {}
            link.local_values = convert_to_contact_values({}, self._run.country)
            link.is_new_match = True
            self._merge_into_contact(record, link, contact)
        db.session.add(link)
        matcher.links_by_contact_id[link.contact_id] = link

    def _create_contact(self, record: RemoteRecord, values: RowValues) -> SalesforceLink:
        contact_id, now = uuid4(), self._context.now
        stage = "lead" if record.object_type == "Lead" else "contact"
        row = values | build_external_ids(record.id) | {"stage": stage, "created_at": now}
        self._ops.append(build_contact_op(contact_id, row, now))
        return SalesforceLink(
            org_id=self._run.org_id,
            contact_id=contact_id,
            object_type=record.object_type,
            salesforce_id=record.id,
            remote_fields=record.fields,
            local_values=values,
            contact_version=self._context.sync_version,
        )

    def _merge_into_contact(
        self, record: RemoteRecord, link: SalesforceLink, contact: RowValues
    ) -> None:
        link.salesforce_id, link.object_type = record.id, record.object_type
        values = merge_record(link, record, contact, self._run.country)
        if not contact["deleted"]:
            self._update_contact(contact, values | build_external_ids(record.id), record)

    def _update_contact(self, contact: RowValues, values: RowValues, record: RemoteRecord) -> None:
        changes = {column: value for column, value in values.items() if contact[column] != value}
        if not changes:
            return
        # The record's time lets a later offline edit win. The op must not be older than the
        # edits that it replaces, because the pipeline would then discard it.
        edit_ms = max(contact["field_updated_at"].get(column, 0) for column in changes)
        record_time = min(record.modified_at, self._context.now)
        updated_at = max(record_time, datetime.fromtimestamp(edit_ms / 1000, UTC))
        self._ops.append(build_contact_op(contact["id"], changes, updated_at))
