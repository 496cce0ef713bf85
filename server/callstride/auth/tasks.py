from datetime import timedelta

import sqlalchemy as sa
from celery import shared_task

from callstride.auth.models import AuthSession, SignInCode
from callstride.core.clock import get_current_time
from callstride.core.database import db

# An expired code's row is retained for this long because it holds the failure count.
CODE_RETENTION = timedelta(days=1)


@shared_task
def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(sa.delete(SignInCode).where(SignInCode.expires_at < now - CODE_RETENTION))
    db.session.execute(sa.delete(AuthSession).where(AuthSession.expires_at < now))
    db.session.commit()


PERIODIC_TASKS = [(delete_expired_credentials, timedelta(hours=1))]
