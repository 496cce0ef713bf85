"""Creates, migrates and drops the PostgreSQL databases used in development and tests."""

import os
import secrets
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import redis
import sqlalchemy as sa
from alembic import command
from sqlalchemy.exc import OperationalError

from callstride.core.database import build_alembic_config, parse_database_url

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///callstride_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379")


def require_services() -> None:
    """Exit with one line if PostgreSQL or Redis is unreachable."""
    try:
        with _connect_to_maintenance_database():
            redis.Redis.from_url(REDIS_URL, socket_connect_timeout=3).ping()
    except OperationalError:
        sys.exit("Cannot connect to PostgreSQL. Start it, or set DATABASE_URL to its address.")
    except redis.RedisError:
        sys.exit("Cannot connect to Redis. Start it, or set REDIS_URL to its address.")


def get_database_name(database_url: str) -> str:
    return str(sa.make_url(database_url).database)


def prepare_database(database_url: str, revision: str = "head") -> None:
    """Create the database if it is missing, and migrate it to `revision`."""
    name = get_database_name(database_url)
    with _connect_to_maintenance_database() as connection:
        query = sa.text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )
    command.upgrade(build_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new database. On exit, drop it and the Redis keys named after it."""
    name = f"callstride_temporary_{secrets.token_hex(4)}"
    url = sa.make_url(DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    try:
        prepare_database(url, revision)
        yield url
    finally:
        with _connect_to_maintenance_database() as connection:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
        delete_redis_keys(name)


def delete_redis_keys(key_prefix: str) -> None:
    with redis.Redis.from_url(REDIS_URL) as client:
        for key in client.scan_iter(f"*{key_prefix}*", count=1000):
            client.delete(key)


def _connect_to_maintenance_database() -> sa.Connection:
    url = parse_database_url(DATABASE_URL).set(database="postgres")
    return sa.create_engine(url, isolation_level="AUTOCOMMIT", poolclass=sa.NullPool).connect()
