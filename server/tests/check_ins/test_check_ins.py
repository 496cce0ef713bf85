import pytest

from callstride.core.clock import get_current_time
from tests.factories import ContactFactory
from tests.geocoding.factories import TownFactory
from tests.helpers import build_op, get_record_ids, pull_page, push_ops


def build_check_in_op(**payload):
    defaults = {
        "lat": 30.268,
        "lng": -97.743,
        "accuracyM": 12,
        "at": get_current_time().isoformat(),
    }
    return build_op("checkIn", **(defaults | payload))


def test_manager_receives_a_check_in_with_its_address(client, manager, rep):
    TownFactory()

    push_ops(client, rep, [build_check_in_op()])

    [record] = pull_page(client, manager)["records"]["checkIn"]
    assert record["repId"] == str(rep.id)
    assert (record["address"], record["isAddressApproximate"]) == ("Austin, TX", True)


def test_check_in_is_hidden_from_other_reps(client, rep, other_rep):
    push_ops(client, rep, [build_check_in_op()])

    assert get_record_ids(pull_page(client, other_rep), "checkIn") == []


@pytest.mark.parametrize("payload", [{"lat": 90, "lng": 180}, {"lat": 0, "lng": 0}])
def test_check_in_far_from_any_town_is_accepted(client, rep, payload):
    [result] = push_ops(client, rep, [build_check_in_op(**payload)])

    assert result["code"] == "applied"


@pytest.mark.parametrize(
    ("field_name", "value"), [("lat", 90.1), ("lng", -181), ("accuracyM", -1), ("address", "Paris")]
)
def test_invalid_field_is_rejected_by_name(client, rep, field_name, value):
    [result] = push_ops(client, rep, [build_check_in_op(**{field_name: value})])

    assert result["code"] == "invalid_input"
    assert field_name in result["message"]


@pytest.mark.parametrize("change", [{"lat": 31}, {"op": "delete"}])
def test_check_in_is_append_only(client, manager, change):
    op = build_check_in_op()

    results = push_ops(client, manager, [op, build_op("checkIn", op["recordId"], **change)])

    assert [result["code"] for result in results] == ["applied", "forbidden"]


def test_check_in_from_a_former_owner_is_accepted(client, manager, rep, other_rep):
    contact = ContactFactory(owner=rep)
    push_ops(client, manager, [build_op("contact", contact.id, ownerId=other_rep.id)])

    [result] = push_ops(client, rep, [build_check_in_op(contactId=contact.id)])

    assert result["code"] == "applied"
