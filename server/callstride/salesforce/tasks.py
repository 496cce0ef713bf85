from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa
from celery import shared_task

from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.salesforce.models import SalesforceConnection
from callstride.salesforce.sync import SYNC_TASK_NAME, run_due_sync


@shared_task(name=SYNC_TASK_NAME)
def sync_organization(org_id: str) -> None:
    run_due_sync(UUID(org_id))


@shared_task
def enqueue_due_syncs() -> None:
    is_due = SalesforceConnection.next_sync_at <= get_current_time()
    for org_id in db.session.scalars(sa.select(SalesforceConnection.org_id).where(is_due)):
        sync_organization.delay(str(org_id))


PERIODIC_TASKS = [(enqueue_due_syncs, timedelta(minutes=1))]
