from callstride.core.schemas import ApiSchema


class TimeZone(ApiSchema):
    code: str
    city: str
    country: str
    name: str


class TimeZoneList(ApiSchema):
    time_zones: list[TimeZone]
