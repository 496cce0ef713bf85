from datetime import datetime
from typing import Any, Literal
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from callstride.core.models import Model, SyncedModel, build_sync_index

Stage = Literal["lead", "prospect", "client", "contact"]
Outcome = Literal[
    "connected", "no_answer", "voicemail", "busy", "wrong_number", "not_interested", "callback"
]
GeocodePrecision = Literal["exact", "address", "street", "postal", "city", "not_found"]
SEARCH_TEXT_SQL = r"""lower(regexp_replace(normalize(
    ltrim(first_name || ' ' || last_name || ' ') || coalesce(company || ' ', '')
    || coalesce(email, ''), NFKD), '[\u0300-\u036f]', '', 'g'))"""


class Contact(SyncedModel):
    __tablename__ = "contacts"
    __table_args__ = (
        build_sync_index(),
        # Covers the dashboard's default order, search and count.
        sa.Index(None, "org_id", "search_text", "id", postgresql_where=sa.text("NOT deleted")),
    )

    owner_id: Mapped[UUID] = mapped_column(index=True)
    first_name: Mapped[str]
    last_name: Mapped[str]
    phones: Mapped[list[str]] = mapped_column(default=[])
    email: Mapped[str | None]
    address: Mapped[str | None]
    city: Mapped[str | None]
    company: Mapped[str | None]
    stage: Mapped[Stage] = mapped_column(default="lead")
    tags: Mapped[list[str]] = mapped_column(default=[])
    notes: Mapped[str] = mapped_column(default="")
    dnc: Mapped[bool] = mapped_column(default=False)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    geocode_precision: Mapped[GeocodePrecision | None]
    time_zones: Mapped[list[str]] = mapped_column(default=[])
    external_ids: Mapped[dict[str, Any]] = mapped_column(default={})
    last_outcome: Mapped[Outcome | None]
    last_called_at: Mapped[datetime | None]
    import_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    # Name, company and email without case or accents. The dashboard searches and sorts by it.
    search_text: Mapped[str] = mapped_column(
        sa.Text(collation="C"), sa.Computed(SEARCH_TEXT_SQL, persisted=True)
    )


class Assignment(Model):
    """One change of a contact's owner."""

    __tablename__ = "assignments"

    id: Mapped[int] = mapped_column(sa.Identity(), primary_key=True)
    contact_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    rep_id: Mapped[UUID]
    assigned_by: Mapped[UUID]
    assigned_at: Mapped[datetime]
