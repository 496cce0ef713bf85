import shutil

import pytest
import sqlalchemy as sa
from alembic import command
from alembic.script import ScriptDirectory
from sqlalchemy.exc import ProgrammingError

from callstride.core.database import (
    MIGRATIONS_DIRECTORY,
    build_alembic_config,
    db,
    parse_database_url,
)
from callstride.core.models import Model
from callstride_dev.databases import create_temporary_database
from tests.factories import ContactFactory
from tests.helpers import pull_page, push_ops
from tests.invoices.factories import build_invoice_op, build_payment_op

NEXT_MIGRATION = """
from alembic import op

revision = "next"
down_revision = "{head_revision}"

def upgrade():
    op.execute({statement!r})

def downgrade():
    op.execute("ALTER TABLE contacts DROP nickname")
"""
ADD_COLUMN = "ALTER TABLE contacts ADD nickname text NOT NULL DEFAULT ''"


@pytest.fixture
def upgrade_database(settings, tmp_path):
    """Yield a function that runs a statement as the migration after the current head."""
    config = build_alembic_config(settings.database_url)
    head_revision = ScriptDirectory.from_config(config).get_current_head()
    directory = shutil.copytree(MIGRATIONS_DIRECTORY, tmp_path / "migrations")
    config.set_main_option("script_location", str(directory))

    def run_migration(statement):
        source = NEXT_MIGRATION.format(head_revision=head_revision, statement=statement)
        (directory / "versions" / "next.py").write_text(source)
        db.session.commit()
        command.upgrade(config, "head")

    yield run_migration
    db.session.rollback()
    command.downgrade(config, head_revision)


@pytest.fixture
def pushed_ops(client, rep):
    invoice_op = build_invoice_op(ContactFactory(owner=rep))
    ops = [invoice_op, build_payment_op(invoice_op["recordId"], 5000)]
    push_ops(client, rep, ops)
    return ops


def read_all_rows():
    return {
        table.name: db.session.execute(sa.select(table).order_by(*table.primary_key)).all()
        for table in Model.metadata.sorted_tables
    }


@pytest.mark.usefixtures("pushed_ops")
def test_upgrade_keeps_every_row(upgrade_database):
    expected_rows = read_all_rows()

    upgrade_database(ADD_COLUMN)

    assert read_all_rows() == expected_rows
    assert db.session.scalars(sa.text("SELECT nickname FROM contacts")).all() == [""]


@pytest.mark.usefixtures("pushed_ops")
def test_failed_upgrade_changes_nothing(upgrade_database):
    expected_rows = read_all_rows()

    with pytest.raises(ProgrammingError, match="missing"):
        upgrade_database("DELETE FROM payments; DROP TABLE missing")

    assert read_all_rows() == expected_rows


def test_cursors_and_op_ids_stay_valid_after_an_upgrade(client, rep, pushed_ops, upgrade_database):
    cursor = pull_page(client, rep)["cursor"]

    upgrade_database(ADD_COLUMN)

    assert {result["code"] for result in push_ops(client, rep, pushed_ops)} == {"already_applied"}
    assert pull_page(client, rep, cursor)["isReset"] is False


def copy_rows(tables, engine):
    with engine.begin() as connection:
        for table in tables:
            columns = [column for column in table.c if not column.computed]
            for row in db.session.execute(sa.select(*columns)).mappings():
                connection.execute(table.insert(), row)


def read_rows(tables, engine):
    with engine.connect() as connection:
        queries = (table.select().order_by(*table.primary_key) for table in tables)
        return [connection.execute(query).all() for query in queries]


@pytest.mark.usefixtures("pushed_ops")
def test_database_of_the_first_release_upgrades_with_every_row():
    with create_temporary_database("0001") as database_url:
        engine = sa.create_engine(parse_database_url(database_url), poolclass=sa.NullPool)
        metadata = sa.MetaData()
        metadata.reflect(engine, only=lambda name, _: name != "alembic_version")
        copy_rows(metadata.sorted_tables, engine)
        expected_rows = read_rows(metadata.sorted_tables, engine)

        command.upgrade(build_alembic_config(database_url), "head")

        assert read_rows(metadata.sorted_tables, engine) == expected_rows
