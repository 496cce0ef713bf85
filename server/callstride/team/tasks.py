from datetime import timedelta

import sqlalchemy as sa
from celery import shared_task

from callstride.core.database import db
from callstride.organizations.models import Organization
from callstride.team.account_deletion import purge_organization


@shared_task
def purge_deleted_organizations() -> None:
    for org_id in db.session.scalars(sa.select(Organization.id).where(Organization.deleted)).all():
        purge_organization(org_id)


PERIODIC_TASKS = [(purge_deleted_organizations, timedelta(hours=1))]
