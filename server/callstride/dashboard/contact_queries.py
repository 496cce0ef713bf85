from http import HTTPStatus
from uuid import UUID

import orjson
import sqlalchemy as sa
from pydantic.alias_generators import to_camel

from callstride.contacts.entities import CONTACT
from callstride.contacts.models import Contact
from callstride.contacts.schemas import ContactDetails
from callstride.core.bulk import match_ids
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.dashboard.schemas import ContactPage, ContactPageQuery, ContactQuery, ContactRow
from callstride.dnc.service import IS_CONTACT_BLOCKED
from callstride.organizations.models import Member
from callstride.sync.serialization import build_row_json, get_record_columns
from callstride.sync.visibility import build_visibility_filter

SORT_COLUMNS: dict[str, sa.SQLColumnExpression[object]] = {
    "name": Contact.search_text,
    "company": sa.func.lower(Contact.company),
    "stage": Contact.stage,
    "lastCalledAt": Contact.last_called_at,
    "createdAt": Contact.created_at,
}
MAX_LISTED_TAG_COUNT = 500
CONTACT_ROWS = sa.select(*get_record_columns(CONTACT), IS_CONTACT_BLOCKED.label("is_blocked"))


def get_contact_page(manager: Member, query: ContactPageQuery) -> ContactPage:
    contact_filter = _build_filter(manager, query)
    sort_column = SORT_COLUMNS[query.sort]
    sort_order = sort_column.desc() if query.is_descending else sort_column.asc()
    ordering = (sort_order.nulls_last(), Contact.search_text, Contact.id)
    # Selecting the ids first evaluates IS_CONTACT_BLOCKED for one page instead of every match.
    page_ids = db.session.scalars(
        sa.select(Contact.id)
        .where(contact_filter)
        .order_by(*ordering)
        .offset(query.page_index * query.page_size)
        .limit(query.page_size)
    )
    rows = db.session.execute(
        CONTACT_ROWS.where(match_ids(Contact.id, page_ids)).order_by(*ordering)
    )
    total_count = db.session.scalar(sa.select(sa.func.count()).where(contact_filter))
    return ContactPage(contacts=rows.all(), total_count=total_count)


def get_contact_row(manager: Member, contact_id: UUID) -> ContactRow:
    statement = CONTACT_ROWS.where(_build_filter(manager, ContactQuery()), Contact.id == contact_id)
    row = db.session.execute(statement).one_or_none()
    if row is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "not_found", f"contact_id={contact_id} was not found")
    return ContactRow.model_validate(row)


def list_contact_ids(manager: Member, query: ContactQuery) -> list[UUID]:
    return list(db.session.scalars(sa.select(Contact.id).where(_build_filter(manager, query))))


def list_tags(manager: Member) -> list[str]:
    tag = sa.func.unnest(Contact.tags).label("tag")
    statement = sa.select(tag).distinct().where(_build_filter(manager, ContactQuery()))
    return list(db.session.scalars(statement.order_by(tag).limit(MAX_LISTED_TAG_COUNT)))


def build_export_json(manager: Member, query: ContactQuery) -> bytes:
    """Return the JSON of a ContactExport. `dnc` is true for every blocked contact."""
    columns = {name: Contact.__table__.c[name] for name in ContactDetails.model_fields}
    labels = [
        column.label(to_camel(name))
        for name, column in {**columns, "dnc": IS_CONTACT_BLOCKED}.items()
    ]
    contacts = db.session.scalars(
        sa.select(build_row_json(Contact.__table__, labels))
        .where(_build_filter(manager, query))
        .order_by(Contact.search_text)
    )
    return orjson.dumps({"contacts": list(map(orjson.Fragment, contacts))})


def _build_filter(manager: Member, query: ContactQuery) -> sa.ColumnElement[bool]:
    conditions = [build_visibility_filter(CONTACT, manager), ~Contact.deleted]
    conditions += map(_build_term_filter, query.terms.split())
    if query.stage:
        conditions.append(Contact.stage == query.stage)
    if query.owner_id:
        conditions.append(Contact.owner_id == query.owner_id)
    if query.import_id:
        conditions.append(Contact.import_id == query.import_id)
    if query.tag:
        conditions.append(Contact.tags.contains([query.tag]))
    return sa.and_(*conditions)


def _build_term_filter(term: str) -> sa.ColumnElement[bool]:
    text_filter = Contact.search_text.contains(term, autoescape=True)
    if not term.isdigit():
        return text_filter
    return text_filter | sa.func.array_to_string(Contact.phones, " ", type_=sa.Text).contains(term)
