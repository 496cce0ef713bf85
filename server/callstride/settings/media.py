from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings


class MediaSettings(BaseSettings):
    media_directory: Path = Field(default_factory=lambda: Path.home() / ".callstride" / "media")
    media_link_days: int = Field(default=7, ge=1, le=365)
