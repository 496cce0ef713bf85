from typing import Any

import orjson
from apiflask import APIFlask
from flask_cors import CORS
from flask_mail import Mail
from flask_socketio import SocketIO
from socketio import RedisManager  # type: ignore[import-untyped]  # It publishes no stubs.
from werkzeug.middleware.proxy_fix import ProxyFix

from callstride.core.application import Application
from callstride.core.database import db, parse_database_url
from callstride.core.errors import ErrorBody, render_error
from callstride.core.features import import_feature_modules
from callstride.core.jobs import create_celery
from callstride.core.rate_limits import limiter
from callstride.core.redis_options import REDIS_TIMEOUTS
from callstride.settings import Settings

POSTGRESQL_OPTIONS = (
    "-c timezone=UTC"
    # JIT compilation of the pull query takes longer than its execution.
    " -c jit=off"
    # With the default of 4 MB, sorts and hash tables over 50,000 rows spill to disk.
    " -c work_mem=32MB"
    # The default of 4 assumes a rotating disk, and plans a lookup of 1,000 ids as a table scan.
    " -c random_page_cost=1.1"
)


def create_app(settings: Settings) -> APIFlask:
    app = Application()
    app.config.update(
        SETTINGS=settings,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        HTTP_ERROR_SCHEMA=ErrorBody.model_json_schema(),
        VALIDATION_ERROR_SCHEMA=ErrorBody.model_json_schema(),
        SQLALCHEMY_ENGINES={
            "default": {
                "url": parse_database_url(settings.database_url),
                "pool_pre_ping": True,
                "json_deserializer": orjson.loads,
                # Bound parameters hold contact data, which must not reach the logs.
                "hide_parameters": True,
                # A prepared statement's generic plan is quadratic for a large array parameter.
                "connect_args": {"options": POSTGRESQL_OPTIONS, "prepare_threshold": None},
            }
        },
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUTS,
        RATELIMIT_KEY_PREFIX=settings.redis_key_prefix,
        MAIL_DEFAULT_SENDER=("Callstride", settings.mail_sender),
    )
    app.error_processor(render_error)
    db.init_app(app)
    limiter.init_app(app)
    Mail(app)
    CORS(app, origins=settings.cors_origins, max_age=3600)
    app.extensions["celery"] = create_celery(app, settings)
    for module in import_feature_modules("routes"):
        app.register_blueprint(module.blueprint)
    _attach_socketio(app, settings)
    _trust_proxies(app, settings.trusted_proxy_count)
    return app


def _attach_socketio(app: APIFlask, settings: Settings) -> None:
    channel = f"{settings.redis_key_prefix}:socketio"
    server_options: dict[str, Any] = {
        "client_manager": RedisManager(settings.redis_url, channel, redis_options=REDIS_TIMEOUTS),
        # Long polling would require sticky sessions across gunicorn workers.
        "transports": ["websocket"],
    }
    socketio = SocketIO(
        app,
        async_mode="threading",
        cors_allowed_origins=[settings.public_url, *settings.cors_origins],
        **server_options,
    )
    for module in import_feature_modules("events"):
        for event_name, handler in module.EVENT_HANDLERS.items():
            socketio.on_event(event_name, handler)


def _trust_proxies(app: APIFlask, proxy_count: int) -> None:
    middleware = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)
    app.wsgi_app = middleware  # type: ignore[method-assign]  # Flask's documented middleware API.
