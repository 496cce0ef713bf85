"""The ids of applied ops, which make a repeated push harmless."""

from collections.abc import Collection
from uuid import UUID

import sqlalchemy as sa

from callstride.core.bulk import IdArray
from callstride.core.database import db
from callstride.sync.models import ProcessedOp

ORG_ID = sa.bindparam("op_org_id", type_=sa.Uuid())
OP_ID = sa.func.unnest(sa.bindparam("op_ids", type_=IdArray())).column_valued("op_id")

INSERT_PROCESSED_OPS = sa.insert(ProcessedOp.__table__).from_select(
    ["org_id", "id"], sa.select(ORG_ID, OP_ID)
)
# A scalar subquery makes one index lookup per id. For an organization that is newer than the
# table's statistics, a join or ANY is planned as a scan of all of its ops.
SELECT_PROCESSED_OP_IDS = sa.select(OP_ID).where(
    sa.select(sa.true())
    .where(ProcessedOp.org_id == ORG_ID, ProcessedOp.id == OP_ID)
    .scalar_subquery()
)


def find_processed_op_ids(org_id: UUID, op_ids: Collection[UUID]) -> set[UUID]:
    return set(db.session.scalars(SELECT_PROCESSED_OP_IDS, {"op_org_id": org_id, "op_ids": op_ids}))


def record_processed_ops(org_id: UUID, op_ids: Collection[UUID]) -> None:
    db.session.execute(INSERT_PROCESSED_OPS, {"op_org_id": org_id, "op_ids": op_ids})
