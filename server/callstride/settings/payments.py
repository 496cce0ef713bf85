from typing import Self

from pydantic import SecretStr, model_validator
from pydantic_settings import BaseSettings


class PaymentSettings(BaseSettings):
    stripe_secret_key: SecretStr = SecretStr("")
    stripe_webhook_secret: SecretStr = SecretStr("")
    stripe_api_url: str = "https://api.stripe.com"

    @model_validator(mode="after")
    def _require_webhook_secret(self) -> Self:
        if self.stripe_secret_key and not self.stripe_webhook_secret:
            raise ValueError("STRIPE_SECRET_KEY requires STRIPE_WEBHOOK_SECRET")
        return self
