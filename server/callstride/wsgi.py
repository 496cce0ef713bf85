"""Entry point for gunicorn, the Flask CLI and Celery."""

import gc

from callstride.app import create_app
from callstride.settings import Settings

app = create_app(Settings())
celery = app.extensions["celery"]

# Otherwise each full collection scans every imported module, which stalls a request for 100 ms.
gc.freeze()
# With the default of 700 allocations, a batch of ops starts more than 50 collections.
gc.set_threshold(50_000)
