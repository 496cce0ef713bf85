from uuid import UUID

from celery import shared_task

from callstride.mail.delivery import RETRY_DELAY
from callstride.messages.delivery import deliver_next_batch
from callstride.messages.queue import list_org_ids_with_due_email


@shared_task
def deliver_email(org_id: str) -> None:
    # One job a batch, so that a large send does not keep other jobs from a worker.
    if deliver_next_batch(UUID(org_id)):
        deliver_email.delay(org_id)


@shared_task
def enqueue_due_email() -> None:
    for org_id in list_org_ids_with_due_email():
        deliver_email.delay(str(org_id))


PERIODIC_TASKS = [(enqueue_due_email, RETRY_DELAY)]
