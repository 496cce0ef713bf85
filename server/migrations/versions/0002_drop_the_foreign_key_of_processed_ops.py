"""Drop the foreign key of processed ops"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.drop_constraint(op.f("fk_processed_ops_org_id"), "processed_ops", type_="foreignkey")
