"""Creates the demo company if it is missing.

Each module in `features/` exports `seed_feature(company)`, which adds that feature's records.
"""

import pkgutil
from importlib import import_module

from callstride.auth.service import find_member_by_email
from callstride.core.database import db
from callstride.wsgi import app
from callstride_dev.seed import features
from callstride_dev.seed.company import MANAGER_EMAIL, create_company

with app.app_context():
    if find_member_by_email(MANAGER_EMAIL) is None:
        company = create_company()
        for module in pkgutil.iter_modules(features.__path__, f"{features.__name__}."):
            import_module(module.name).seed_feature(company)
        db.session.commit()
