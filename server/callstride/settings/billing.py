from pydantic_settings import BaseSettings


class BillingSettings(BaseSettings):
    pass
