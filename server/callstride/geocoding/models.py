"""Reference data that all organizations share. An unknown text value is an empty string."""

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from callstride.contacts.models import Contact
from callstride.core.models import Model

# Keys are only compared for equality, and the C collation makes their indexes faster to build.
KEY_TYPE = sa.Text(collation="C")

HAS_ADDRESS = ~Contact.deleted & sa.func.coalesce(Contact.address, Contact.city).is_not(None)
IS_GEOCODE_PENDING = HAS_ADDRESS & Contact.geocode_precision.is_(None)

sa.Index(
    "ix_contacts_geocode_pending", Contact.org_id, Contact.id, postgresql_where=IS_GEOCODE_PENDING
)


class Town(Model):
    """One name of a town. A town can have several rows, from several names or sources."""

    __tablename__ = "towns"
    __table_args__ = (sa.Index(None, "lat", "lng", postgresql_where=sa.text("NOT is_alias")),)

    name_key: Mapped[str] = mapped_column(KEY_TYPE, primary_key=True)
    lat: Mapped[float] = mapped_column(primary_key=True)
    lng: Mapped[float] = mapped_column(primary_key=True)
    country: Mapped[str]
    region: Mapped[str]
    name: Mapped[str]
    population: Mapped[int]
    is_alias: Mapped[bool]


class PostalCode(Model):
    __tablename__ = "postal_codes"
    __table_args__ = (sa.Index(None, "lat", "lng"),)

    code_key: Mapped[str] = mapped_column(KEY_TYPE, primary_key=True)
    country: Mapped[str] = mapped_column(primary_key=True)
    region: Mapped[str]
    town_name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]


class AddressPoint(Model):
    __tablename__ = "address_points"
    __table_args__ = (sa.Index(None, "lat", "lng"),)

    street_key: Mapped[str] = mapped_column(KEY_TYPE, primary_key=True)
    lat: Mapped[float] = mapped_column(primary_key=True)
    lng: Mapped[float] = mapped_column(primary_key=True)
    house_number: Mapped[int] = mapped_column(primary_key=True)
    unit_key: Mapped[str] = mapped_column(KEY_TYPE, primary_key=True)
    street_type: Mapped[str]
    town_key: Mapped[str]
    postal_code_key: Mapped[str]
    label: Mapped[str]
