from pathlib import Path

from pydantic_settings import BaseSettings


class DashboardSettings(BaseSettings):
    dashboard_directory: Path = Path(__file__).parents[3] / "dashboard" / "dist"
    google_maps_browser_key: str | None = None
