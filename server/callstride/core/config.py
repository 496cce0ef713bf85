from typing import cast

from flask import current_app

from callstride.settings import Settings


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])
