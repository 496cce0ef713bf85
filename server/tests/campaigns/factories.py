from uuid import uuid4

import factory

from callstride.campaigns.models import Campaign
from callstride.core.clock import get_current_time
from tests.factories import SyncedFactory


class CampaignFactory(SyncedFactory):
    class Meta:
        model = Campaign

    owner_id = factory.SelfAttribute("owner.id")
    name = "Renewals"
    mode = "sweep"
    status = "active"
    queue = factory.LazyFunction(lambda: [uuid4() for _ in range(3)])
    created_at = factory.LazyFunction(get_current_time)
