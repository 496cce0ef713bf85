from pydantic_settings import BaseSettings


class MediaSettings(BaseSettings):
    pass
