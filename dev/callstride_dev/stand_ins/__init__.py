"""One loopback web server for the stand-ins of outside services.

Each subpackage exports `attach_stand_in(app, context)`, which registers its routes and returns
the environment variables that point the API server at it.
"""

import pkgutil
from dataclasses import dataclass
from importlib import import_module
from pathlib import Path

from flask import Flask
from flask_cors import CORS

from callstride_dev.smtp_sink import SmtpSink


@dataclass(frozen=True)
class StandInContext:
    base_url: str
    api_url: str
    app_url: str
    data_directory: Path
    smtp_sink: SmtpSink


def create_stand_in_app(context: StandInContext) -> tuple[Flask, dict[str, str]]:
    app = Flask(__name__)
    CORS(app, origins=[r"^http://localhost:\d+$"])
    environment: dict[str, str] = {}
    for package in pkgutil.iter_modules(__path__, f"{__name__}."):
        environment |= import_module(package.name).attach_stand_in(app, context)
    return app, environment
