from pydantic import Field

from callstride.core.schemas import ApiSchema, NormalizedEmail
from callstride.core.translations import Language
from callstride.organizations.schemas import MemberRecord, OrganizationRecord


class CodeRequest(ApiSchema):
    email: NormalizedEmail
    locale: Language = "en"


class VerifyRequest(CodeRequest):
    code: str = Field(max_length=6, pattern=r"^[0-9]{6}$")


class Account(ApiSchema):
    member: MemberRecord
    organization: OrganizationRecord


class VerifyResponse(Account):
    token: str
