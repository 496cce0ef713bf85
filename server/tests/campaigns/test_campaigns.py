from uuid import uuid4

import pytest

from callstride.campaigns.models import Campaign
from callstride.campaigns.schemas import MAX_QUEUE_LENGTH
from tests.campaigns.factories import CampaignFactory
from tests.factories import ContactListFactory
from tests.helpers import build_op, get_record_ids, get_row, pull_page, push_ops


def build_create_op(owner, **payload):
    defaults = {"name": "Renewals", "mode": "sweep", "createdAt": "2027-01-04T09:00:00Z"}
    return build_op("campaign", ownerId=str(owner.id), **(defaults | payload))


def test_campaign_started_by_manager_reaches_only_its_owner(client, manager, rep, other_rep):
    op = build_create_op(
        rep, status="active", queue=[str(uuid4())], exclusionCounts={"not_callable": 2}
    )

    push_ops(client, manager, [op])

    [record] = pull_page(client, rep)["records"]["campaign"]
    assert record["exclusionCounts"] == {"not_callable": 2}
    assert get_record_ids(pull_page(client, other_rep), "campaign") == []


def test_rep_cannot_create_campaign_for_another_rep(client, rep, other_rep):
    [result] = push_ops(client, rep, [build_create_op(other_rep)])

    assert result["code"] == "forbidden"


def test_campaign_over_deleted_list_is_accepted(client, rep):
    contact_list = ContactListFactory(owner=rep, deleted=True)

    [result] = push_ops(client, rep, [build_create_op(rep, listId=str(contact_list.id))])

    assert result["code"] == "applied"


@pytest.mark.parametrize(
    "payload",
    [
        {"name": ""},
        {"mode": "predictive"},
        {"cursor": -1},
        {"exclusionCounts": {"unknown": 1}},
        {"queue": [str(uuid4())] * (MAX_QUEUE_LENGTH + 1)},
    ],
)
def test_invalid_campaign_is_rejected(client, rep, payload):
    [result] = push_ops(client, rep, [build_create_op(rep, **payload)])

    assert result["code"] == "invalid_input"


@pytest.mark.parametrize(
    ("stored_values", "payload", "expected_progress"),
    [
        ({"cursor": 2}, {"cursor": 3}, ("completed", 3)),
        ({"cursor": 2}, {"cursor": 9}, ("completed", 3)),
        ({"cursor": 2}, {"cursor": 1}, ("active", 2)),
        ({"cursor": 2}, {"status": "completed"}, ("active", 2)),
        ({"cursor": 2}, {"status": "paused"}, ("paused", 2)),
        ({"cursor": 3, "status": "completed"}, {"status": "paused"}, ("completed", 3)),
    ],
)
def test_status_and_cursor_stay_consistent(client, rep, stored_values, payload, expected_progress):
    campaign = CampaignFactory(owner=rep, **stored_values)

    push_ops(client, rep, [build_op("campaign", campaign.id, **payload)])

    row = get_row(Campaign, campaign.id)
    assert (row.status, row.cursor) == expected_progress


def test_started_campaign_cannot_return_to_draft(client, rep):
    campaign = CampaignFactory(owner=rep)

    [result] = push_ops(client, rep, [build_op("campaign", campaign.id, status="draft")])

    assert result["code"] == "campaign_started"


def test_outdated_reordering_does_not_requeue_called_contact(client, rep):
    campaign = CampaignFactory(owner=rep, cursor=1)
    called_id, second_id, third_id = campaign.queue
    outdated_queue = [str(third_id), str(called_id), str(second_id)]

    push_ops(client, rep, [build_op("campaign", campaign.id, queue=outdated_queue)])

    assert get_row(Campaign, campaign.id).queue == [called_id, third_id, second_id]
