from typing import Literal

from pydantic import Field

from callstride.core.schemas import ApiSchema

CardPaymentStatus = Literal[
    "unavailable", "unsupported_currency", "not_connected", "pending", "paused", "active"
]


class CardPaymentSetup(ApiSchema):
    status: CardPaymentStatus = Field(description="unavailable: the server has no card processor")


class CardPaymentPreferences(ApiSchema):
    is_paused: bool


class ProcessorOnboardingLink(ApiSchema):
    url: str
