from blinker import Signal

from callstride.accounts.schemas import OnboardingRequest
from callstride.core.database import db
from callstride.organizations.models import Member
from callstride.organizations.versioning import allocate_sync_version, update_record

# Receivers are called with (manager, sync_version=...) inside the onboarding transaction.
organization_onboarded = Signal()


def complete_onboarding(manager: Member, profile: OnboardingRequest) -> None:
    """Store the organization's profile. A repeated request has no effect."""
    organization = manager.organization
    sync_version = allocate_sync_version(organization.id)
    db.session.refresh(organization)
    if not organization.is_onboarded:
        organization_values = profile.model_dump(exclude={"member_name"})
        update_record(organization, sync_version, is_onboarded=True, **organization_values)
        update_record(manager, sync_version, name=profile.member_name)
        organization_onboarded.send(manager, sync_version=sync_version)
    db.session.commit()
