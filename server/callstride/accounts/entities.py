from callstride.organizations.models import Member, Organization
from callstride.organizations.schemas import (
    MemberFields,
    MemberRecord,
    OrganizationFields,
    OrganizationRecord,
)
from callstride.sync.entity import SyncedEntity

ORGANIZATION = SyncedEntity(
    name="organization",
    model=Organization,
    record_schema=OrganizationRecord,
    fields_schema=OrganizationFields,
    create_permission="nobody",
    update_permission="manager",
    delete_permission="nobody",
)

MEMBER = SyncedEntity(
    name="member",
    model=Member,
    record_schema=MemberRecord,
    fields_schema=MemberFields,
    author_column="id",
    create_permission="nobody",
    update_permission="author",
    delete_permission="nobody",
)

ENTITIES = [ORGANIZATION, MEMBER]
