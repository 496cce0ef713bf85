"""Entry point for gunicorn, the Flask CLI and Celery."""

from callstride.app import create_app
from callstride.settings import Settings

app = create_app(Settings())
celery = app.extensions["celery"]
