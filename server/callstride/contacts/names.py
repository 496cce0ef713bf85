import sqlalchemy as sa

from callstride.contacts.models import Contact

# Han, kana and Hangul names are written with the family name first.
FAMILY_NAME_FIRST_PATTERN = r"^[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]"

_IS_FAMILY_NAME_FIRST = sa.and_(
    Contact.first_name.regexp_match(FAMILY_NAME_FIRST_PATTERN),
    Contact.last_name.regexp_match(FAMILY_NAME_FIRST_PATTERN),
)
_FULL_NAME = sa.case(
    (_IS_FAMILY_NAME_FIRST, Contact.last_name + " " + Contact.first_name),
    else_=sa.func.trim(Contact.first_name + " " + Contact.last_name),
)
# A contact without a name is displayed by its first number.
DISPLAY_NAME = sa.func.coalesce(sa.func.nullif(_FULL_NAME, ""), Contact.phones[1])
