from datetime import timedelta

import sqlalchemy as sa
from celery import shared_task

from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.push.models import PushMessage

MESSAGE_RETENTION = timedelta(days=7)


@shared_task
def delete_expired_push_messages() -> None:
    is_expired = PushMessage.created_at < get_current_time() - MESSAGE_RETENTION
    db.session.execute(sa.delete(PushMessage).where(is_expired))
    db.session.commit()


PERIODIC_TASKS = [(delete_expired_push_messages, timedelta(hours=1))]
