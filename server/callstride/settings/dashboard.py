from pydantic_settings import BaseSettings


class DashboardSettings(BaseSettings):
    pass
