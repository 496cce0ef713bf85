from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class CoreSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    database_url: str
    redis_url: str
    redis_key_prefix: str = "callstride"
    public_url: str
    cors_origins: list[str] = []
    trusted_proxy_count: int = Field(default=0, ge=0)
    sign_in_limit_per_address: str = "300 per hour"
    request_limit_per_member: str = "3000 per minute"

    @property
    def uses_https(self) -> bool:
        return self.public_url.startswith("https://")
