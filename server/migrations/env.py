import os

import sqlalchemy as sa
from alembic import context

from callstride.core.database import parse_database_url
from callstride.core.features import import_feature_modules
from callstride.core.models import Model

import_feature_modules("models")
database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = sa.create_engine(parse_database_url(database_url), poolclass=sa.NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
