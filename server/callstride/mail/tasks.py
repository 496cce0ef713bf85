from celery import shared_task

from callstride.mail.delivery import RETRY_DELAY
from callstride.mail.outbox import deliver_due_mail


@shared_task
def deliver_outbox() -> None:
    deliver_due_mail()


PERIODIC_TASKS = [(deliver_outbox, RETRY_DELAY)]
