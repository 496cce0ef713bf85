import pytest

from tests.factories import OrganizationFactory
from tests.messages.factories import BulkSendFactory


@pytest.fixture
def organization():
    return OrganizationFactory(postal_address="600 Congress Ave", time_zone="America/Chicago")


@pytest.fixture
def bulk_send(rep):
    return BulkSendFactory(owner=rep)
