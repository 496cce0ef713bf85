"""The `flask geocode` commands."""

import csv
import gzip
import zlib
from collections.abc import Callable, Iterable, Iterator
from functools import partial
from io import TextIOWrapper
from pathlib import Path

import click
from flask.cli import with_appcontext

from callstride.contacts.models import Contact
from callstride.core.database import db
from callstride.geocoding.areas import get_country_codes
from callstride.geocoding.contacts import geocode_contacts, list_organization_ids
from callstride.geocoding.datasets.bundled import ensure_bundled_data
from callstride.geocoding.datasets.geonames_postal import import_geonames_postal
from callstride.geocoding.datasets.loading import ImportCounts
from callstride.geocoding.datasets.open_addresses import import_open_addresses
from callstride.geocoding.models import HAS_ADDRESS

PROGRESS_INTERVAL_LINES = 1000

paths_argument = click.argument(
    "paths", nargs=-1, required=True, type=click.Path(exists=True, dir_okay=False, path_type=Path)
)


@click.command("import-postal-codes")
@paths_argument
@with_appcontext
def import_postal_codes(paths: tuple[Path, ...]) -> None:
    """Import GeoNames postal code files (.txt, optionally .gz)."""
    for path in paths:
        _import_file(path, import_geonames_postal)


@click.command("import-addresses")
@click.option("--country", required=True, help="ISO 3166 code of the files' country, such as US.")
@click.option("--region", default="", help="State or province, for rows that name none.")
@paths_argument
@with_appcontext
def import_addresses(country: str, region: str, paths: tuple[Path, ...]) -> None:
    """Import OpenAddresses extracts (CSV or line-delimited GeoJSON, optionally .gz)."""
    if country.upper() not in get_country_codes():
        raise click.BadParameter(f"{country} is not an ISO 3166 code", param_hint="--country")
    for path in paths:
        _import_file(path, partial(import_open_addresses, country=country.upper(), region=region))


@click.command("refresh-contacts")
@with_appcontext
def refresh_contacts() -> None:
    """Geocode again every contact whose pin is approximate or whose address was not found."""
    ensure_bundled_data()
    contact_filter = HAS_ADDRESS & Contact.geocode_precision.not_in(["exact", "address"])
    with click.progressbar(list_organization_ids(contact_filter), label="Organizations") as org_ids:
        for org_id in org_ids:
            geocode_contacts(org_id, contact_filter)


def _import_file(path: Path, import_lines: Callable[[Iterable[str]], ImportCounts]) -> None:
    """Import the whole file in one transaction, or none of it."""
    ensure_bundled_data()
    try:
        counts = import_lines(_read_lines(path))
        if counts.imported_count == 0:
            raise ValueError("it has no valid rows")
    except (ValueError, OSError, EOFError, csv.Error, zlib.error) as error:
        db.session.rollback()
        raise click.ClickException(f"path={path} was not imported: {error}") from error
    db.session.commit()
    click.echo(f"{path.name}: {counts.imported_count} imported, {counts.skipped_count} skipped")


def _read_lines(path: Path) -> Iterator[str]:
    with (
        path.open("rb") as file,
        click.progressbar(length=path.stat().st_size, label=path.name) as progress,
    ):
        stream = gzip.GzipFile(fileobj=file) if path.suffix == ".gz" else file
        for line_index, line in enumerate(TextIOWrapper(stream, encoding="utf-8-sig")):
            if "\0" in line:
                raise ValueError(f"line={line_index + 1} has a NUL character; expected UTF-8 text")
            if line_index % PROGRESS_INTERVAL_LINES == 0:
                progress.update(file.tell() - progress.pos)
            yield line
        progress.update(path.stat().st_size - progress.pos)


COMMANDS = [import_postal_codes, import_addresses, refresh_contacts]
