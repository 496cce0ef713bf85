import factory

from callstride.core.clock import get_current_time
from callstride.messages.models import BulkSend, EmailOptOut
from tests.factories import SyncedFactory


class BulkSendFactory(SyncedFactory):
    class Meta:
        model = BulkSend

    created_by = factory.SelfAttribute("owner.id")
    channel = "email"
    list_name = "Renewals"
    template_name = "Coverage review"
    created_at = factory.LazyFunction(get_current_time)


class EmailOptOutFactory(SyncedFactory):
    class Meta:
        model = EmailOptOut

    email = factory.Sequence(lambda index: f"customer{index}@example.com")
