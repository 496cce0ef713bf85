from typing import Literal

from callstride.contacts.schemas import AddressText
from callstride.core.schemas import ApiSchema, ShortText


class GeocodeRequest(ApiSchema):
    address: AddressText
    city: ShortText | None = None


class GeocodeResult(ApiSchema):
    lat: float
    lng: float
    precision: Literal["address", "street", "postal", "city"]
