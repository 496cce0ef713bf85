import pytest

from callstride.contacts.models import Contact
from tests.helpers import build_auth_headers, build_create_contact_op, get_row, pull_page


@pytest.fixture
def outdated_epoch(app, client, rep):
    epoch = pull_page(client, rep)["epoch"]
    app.test_cli_runner().invoke(args=["sync", "reset-epoch"])
    return epoch


def post_op(client, member, op, epoch):
    body = {"epoch": epoch, "ops": [op]}
    return client.post("/sync/ops", json=body, headers=build_auth_headers(member))


def test_rule_7_pull_from_before_a_restore_is_refused(client, rep, outdated_epoch):
    response = client.get(f"/sync?epoch={outdated_epoch}", headers=build_auth_headers(rep))

    assert (response.status_code, response.json["code"]) == (409, "database_restored")


def test_rule_7_push_from_before_a_restore_is_not_applied(client, rep, outdated_epoch):
    op = build_create_contact_op()

    response = post_op(client, rep, op, outdated_epoch)

    assert (response.status_code, response.json["code"]) == (409, "database_restored")
    assert get_row(Contact, op["recordId"]) is None


@pytest.mark.usefixtures("outdated_epoch")
def test_push_with_the_new_epoch_is_applied(client, rep):
    response = post_op(client, rep, build_create_contact_op(), pull_page(client, rep)["epoch"])

    assert response.json["results"][0]["code"] == "applied"
