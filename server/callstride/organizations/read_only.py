from http import HTTPStatus

from callstride.core.errors import ApiError
from callstride.organizations.models import Organization


def require_writable(organization: Organization) -> None:
    if organization.is_read_only:
        raise ApiError(
            HTTPStatus.PAYMENT_REQUIRED,
            "read_only",
            f"org_id={organization.id} has no active trial or subscription",
        )
