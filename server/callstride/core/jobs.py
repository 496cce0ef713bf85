import logging
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from callstride.core.database import run_after_commit
from callstride.core.features import import_feature_modules
from callstride.core.redaction import redact_exception
from callstride.core.redis_options import REDIS_TIMEOUTS
from callstride.settings import Settings

logger = logging.getLogger(__name__)


def create_celery(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                try:
                    return self.run(*args, **kwargs)
                except Exception as error:
                    raise redact_exception(error) from None

    celery: Celery = Celery(app.name, task_cls=AppContextTask, broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            **REDIS_TIMEOUTS,
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry=False,
        beat_schedule={
            task.name: {"task": task.name, "schedule": interval}
            for module in import_feature_modules("tasks")
            for task, interval in module.PERIODIC_TASKS
        },
    )
    celery.set_default()
    return celery


def enqueue_after_commit(task_name: str, *args: str) -> None:
    """Enqueue a Celery task after commit.

    A broker outage does not fail the request, so the work must be a committed row that a
    periodic task also finds.
    """
    celery: Celery = current_app.extensions["celery"]

    def enqueue_task() -> None:
        try:
            celery.send_task(task_name, args)
        except OperationalError:
            logger.warning("Broker is unreachable; task_name=%s was not enqueued", task_name)

    run_after_commit(enqueue_task)
