from pydantic_settings import BaseSettings


class PaymentSettings(BaseSettings):
    pass
