from callstride.core.schemas import ApiSchema, RequiredText
from callstride.core.translations import Language
from callstride.organizations.models import Industry
from callstride.organizations.schemas import CountryCode, CurrencyCode, TimeZoneName


class OnboardingRequest(ApiSchema):
    member_name: RequiredText
    name: RequiredText
    country: CountryCode
    currency: CurrencyCode
    time_zone: TimeZoneName
    industry: Industry


class RegionsQuery(ApiSchema):
    locale: Language = "en"


class Currency(ApiSchema):
    code: str
    name: str


class Country(ApiSchema):
    code: str
    name: str
    currency: str


class Regions(ApiSchema):
    countries: list[Country]
    currencies: list[Currency]
