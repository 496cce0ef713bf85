"""Prints the OpenAPI document. Building it opens no connection, so the settings are nominal."""

import json
import secrets

from callstride.app import create_app
from callstride.settings import Settings


def build_openapi_json() -> str:
    settings = Settings(
        secret_key=secrets.token_hex(),
        database_url="postgresql://",
        redis_url="redis://",
        public_url="http://localhost",
        smtp_host="localhost",
        mail_sender="callstride@localhost",
    )
    return json.dumps(create_app(settings).spec, indent=2, sort_keys=True)


if __name__ == "__main__":
    print(build_openapi_json())
