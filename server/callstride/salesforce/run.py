"""The state that the steps of one sync share."""

from collections.abc import Sequence
from datetime import datetime
from http import HTTPStatus
from typing import get_args
from uuid import UUID, uuid4

import sqlalchemy as sa

from callstride.contacts.entities import CONTACT
from callstride.core.bulk import RowValues
from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.organizations.models import Member, Organization
from callstride.organizations.versioning import allocate_sync_version
from callstride.salesforce.client import SalesforceClient
from callstride.salesforce.errors import SalesforceError
from callstride.salesforce.models import ObjectType, SalesforceConnection
from callstride.salesforce.objects import ObjectSchema
from callstride.salesforce.tokens import lock_connection
from callstride.sync.batch import Batch
from callstride.sync.entity import Op, PushContext


class SyncRun:
    def __init__(self, connection: SalesforceConnection, organization: Organization) -> None:
        self.connection = connection
        self.org_id = organization.id
        self.country = organization.country
        self.started_at = get_current_time()
        self.pulled_count = 0
        self.pushed_count = 0
        self._connected_at = connection.connected_at
        self.client = SalesforceClient(connection)
        self.schemas: dict[ObjectType, ObjectSchema] = {
            object_type: ObjectSchema(object_type, self.client.describe_fields(object_type))
            for object_type in get_args(ObjectType)
        }
        self.dnc_object_types = [
            name for name, schema in self.schemas.items() if "DoNotCall" in schema.writable_fields
        ]

    def begin_link_writes(self) -> None:
        """Lock the connection, and end the run if a manager has disconnected or replaced it."""
        connection = lock_connection(self.org_id)
        if connection is None or connection.connected_at != self._connected_at:
            raise SalesforceError("salesforce_reconnect", "connected_at changed during the sync")

    def begin_contact_writes(self) -> PushContext:
        """Also lock the organization. Writes act as the connecting manager, or else another."""
        self.begin_link_writes()
        sync_version = allocate_sync_version(self.org_id)
        manager = db.session.scalars(
            sa.select(Member)
            .where(
                Member.org_id == self.org_id, Member.role == "manager", Member.status == "active"
            )
            .order_by(Member.id != self.connection.connected_by, Member.joined_at)
            .limit(1)
            .execution_options(populate_existing=True)
        ).one()
        return PushContext(manager, sync_version, get_current_time())


def build_contact_op(contact_id: UUID, values: RowValues, updated_at: datetime) -> Op:
    return Op(uuid4(), CONTACT, contact_id, is_delete=False, values=values, updated_at=updated_at)


def build_external_ids(salesforce_id: str) -> RowValues:
    return {"external_ids": {"salesforce": salesforce_id}}


def apply_contact_ops(context: PushContext, ops: Sequence[Op]) -> None:
    """Write through the sync pipeline, so that geocoding and the opt-out rules apply."""
    for op, result in zip(ops, Batch(context, ops).apply_ops(), strict=True):
        if result.status != HTTPStatus.OK:
            raise RuntimeError(f"contact_id={op.record_id} was rejected with code={result.code}")
