import factory

from callstride.core.clock import get_current_time
from callstride.tasks.models import Task
from tests.factories import SyncedFactory


class TaskFactory(SyncedFactory):
    class Meta:
        model = Task

    owner_id = factory.SelfAttribute("owner.id")
    title = "Send the quote"
    due_at = factory.LazyFunction(get_current_time)
