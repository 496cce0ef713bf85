import pytest

from callstride.core.database import db
from tests.factories import ContactFactory
from tests.helpers import (
    build_auth_headers,
    build_create_contact_op,
    build_op,
    get_record_ids,
    pull_page,
    push_ops,
)


@pytest.mark.parametrize("billing_status", ["trial", "past_due", "canceled"])
def test_push_is_refused(client, organization, rep, billing_status):
    organization.billing_status = billing_status
    db.session.commit()
    body = {"ops": [build_create_contact_op()]}

    response = client.post("/sync/ops", json=body, headers=build_auth_headers(rep))

    assert (response.status_code, response.json["code"]) == (402, "read_only")


def test_team_changes_are_refused(client, manager, rep):
    bodies = {
        "/team/invitations": {"email": "priya@acme.example"},
        "/team/assignments": {"contactIds": [ContactFactory(owner=manager).id], "repIds": [rep.id]},
        f"/team/members/{rep.id}/promote": {},
    }
    headers = build_auth_headers(manager)

    responses = [client.post(path, json=body, headers=headers) for path, body in bodies.items()]

    assert [response.status_code for response in responses] == [402, 402, 402]


def test_pull_keeps_working(client, rep):
    contact = ContactFactory(owner=rep)

    assert get_record_ids(pull_page(client, rep), "contact") == [str(contact.id)]


def test_opt_out_is_accepted(client, rep):
    op = build_op("dncEntry", phone="+15125550142", addedAt="2026-03-09T09:00:00Z")

    assert push_ops(client, rep, [op])[0]["code"] == "applied"


def test_rep_can_be_removed(client, manager, rep):
    response = client.delete(f"/team/members/{rep.id}", headers=build_auth_headers(manager))

    assert response.status_code == 204


def test_billing_reports_an_ended_trial_before_the_job_runs(client, manager):
    assert client.get("/billing", headers=build_auth_headers(manager)).json["status"] == "past_due"


def test_refused_op_is_applied_after_a_purchase(client, rep, create_purchase, submit_purchase):
    ops = [build_create_contact_op()]
    client.post("/sync/ops", json={"ops": ops}, headers=build_auth_headers(rep))

    submit_purchase(create_purchase().id)

    assert push_ops(client, rep, ops)[0]["code"] == "applied"
