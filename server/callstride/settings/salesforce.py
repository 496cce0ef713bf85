from pydantic_settings import BaseSettings


class SalesforceSettings(BaseSettings):
    pass
