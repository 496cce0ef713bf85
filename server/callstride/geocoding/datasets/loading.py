from collections.abc import Iterable
from dataclasses import dataclass
from operator import itemgetter
from typing import cast

import psycopg
import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import distinct_on, insert

from callstride.core.bulk import RowValues
from callstride.core.database import db
from callstride.geocoding.distance import Coordinates

# Keys are indexed, and PostgreSQL limits the size of an index entry.
MAX_FIELD_LENGTH = 200


@dataclass
class ImportCounts:
    imported_count: int = 0
    skipped_count: int = 0


def parse_coordinates(lat: str, lng: str) -> Coordinates | None:
    """Return None for missing or invalid values, and for (0, 0), which sources use as unknown."""
    try:
        coordinates = Coordinates(float(lat), float(lng))
    except ValueError:
        return None
    is_in_range = abs(coordinates.lat) <= 90 and abs(coordinates.lng) <= 180
    return coordinates if is_in_range and any(coordinates) else None


def copy_rows(table: sa.TableClause, rows: Iterable[RowValues]) -> None:
    column_names = table.c.keys()
    get_values = itemgetter(*column_names)
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    statement = f"COPY {table.name} ({', '.join(column_names)}) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(get_values(row))


def upsert_rows(table: sa.Table, rows: Iterable[RowValues]) -> None:
    """Stream `rows` through a staging table, since COPY cannot resolve key conflicts."""
    staging = sa.table("staging", *map(sa.column, table.c.keys()))
    key_names = table.primary_key.columns.keys()
    db.session.execute(sa.text(f"CREATE TEMPORARY TABLE staging (LIKE {table.name})"))
    copy_rows(staging, rows)
    distinct_rows = sa.select(staging).ext(distinct_on(*(staging.c[name] for name in key_names)))
    statement = insert(table).from_select(table.c.keys(), distinct_rows)
    db.session.execute(
        statement.on_conflict_do_update(index_elements=key_names, set_=dict(statement.excluded))
    )
    db.session.execute(sa.text("DROP TABLE staging"))
    db.session.execute(sa.text(f"ANALYZE {table.name}"))
