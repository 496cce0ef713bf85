"""Compares the server's models with its migrations, on a temporary database."""

import click
from alembic import command
from alembic.script import ScriptDirectory

from callstride.core.database import build_alembic_config
from callstride_dev.databases import create_temporary_database, require_services


@click.command()
@click.option("--message", help="Write the difference as a new migration with this message.")
def compare_migrations(message: str | None) -> None:
    require_services()
    with create_temporary_database() as database_url:
        config = build_alembic_config(database_url)
        if message is None:
            command.check(config)
            return
        head_revision = ScriptDirectory.from_config(config).get_current_head() or "0"
        command.revision(config, message, autogenerate=True, rev_id=f"{int(head_revision) + 1:04d}")


compare_migrations()
