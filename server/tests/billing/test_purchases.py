import pytest

from tests.factories import MemberFactory, OrganizationFactory


def test_purchase_activates_its_seats(create_purchase, submit_purchase):
    overview = submit_purchase(create_purchase(productId="callstride_seats_10").id).json

    assert (overview["status"], overview["seatCount"]) == ("active", 10)


def test_repeated_submission_has_the_same_result(create_purchase, submit_purchase):
    purchase = create_purchase()

    assert submit_purchase(purchase.id).json == submit_purchase(purchase.id).json


def test_rep_cannot_submit_a_purchase(create_purchase, submit_purchase, rep):
    assert submit_purchase(create_purchase().id, rep).status_code == 403


@pytest.mark.parametrize(
    ("purchase_id", "expected_code"),
    [("2000000000000001", "purchase_invalid"), ("../1", "invalid_input"), ("", "invalid_input")],
)
def test_forged_purchase_is_refused(submit_purchase, get_billing_state, purchase_id, expected_code):
    assert submit_purchase(purchase_id).json["code"] == expected_code
    assert get_billing_state() == ("trial", 0)


def test_purchase_of_another_organization_is_refused(
    create_purchase, submit_purchase, get_billing_state
):
    purchase = create_purchase(accountId=OrganizationFactory().id)

    assert submit_purchase(purchase.id).json["code"] == "purchase_of_other_organization"
    assert get_billing_state() == ("trial", 0)


@pytest.mark.parametrize(
    "fields", [{"productId": "other"}, {"accountId": ""}, {"isTest": True}, {"state": "pending"}]
)
def test_unusable_purchase_grants_no_seats(
    create_purchase, submit_purchase, get_billing_state, fields
):
    assert submit_purchase(create_purchase(**fields).id).status_code == 422
    assert get_billing_state() == ("trial", 0)


def test_setting_admits_test_purchases(create_purchase, submit_purchase, settings, monkeypatch):
    monkeypatch.setattr(settings, "accept_test_purchases", True)

    assert submit_purchase(create_purchase(isTest=True).id).json["status"] == "active"


def test_store_outage_is_a_retryable_error(create_purchase, submit_purchase, store_server):
    purchase = create_purchase()
    store_server.is_unavailable = True

    response = submit_purchase(purchase.id)

    assert (response.status_code, response.json["code"]) == (503, "store_unavailable")


def test_missing_credentials_are_reported(submit_purchase, settings, monkeypatch):
    monkeypatch.setattr(settings, "app_store_private_key", None)
    monkeypatch.setattr(settings, "play_store_service_account_json", None)

    assert submit_purchase("1").json["code"] == "store_not_configured"


@pytest.mark.parametrize("store", ["app_store"])
def test_family_shared_purchase_is_refused(create_purchase, submit_purchase):
    purchase = create_purchase(isFamilyShared=True)

    assert submit_purchase(purchase.id).json["code"] == "purchase_invalid"


@pytest.mark.parametrize("store", ["app_store"])
def test_one_apple_subscription_never_covers_two_organizations(
    create_purchase, submit_purchase, get_billing_state
):
    other_manager = MemberFactory(role="manager")
    purchase = create_purchase()
    submit_purchase(purchase.id)

    create_purchase(id=purchase.id, accountId=other_manager.org_id)
    submit_purchase(purchase.id, other_manager)

    assert get_billing_state() == ("canceled", 0)
    assert get_billing_state(other_manager.org_id) == ("active", 5)


@pytest.mark.parametrize("store", ["play_store"])
def test_play_purchase_is_acknowledged(create_purchase, submit_purchase, store_server):
    purchase = create_purchase()

    submit_purchase(purchase.id)

    assert store_server.save_purchase(id=purchase.id).is_acknowledged


@pytest.mark.parametrize("store", ["play_store"])
@pytest.mark.parametrize("replaced_state", ["active", "expired"])
def test_replaced_play_purchase_has_no_effect(
    create_purchase, submit_purchase, send_notification, get_billing_state, replaced_state
):
    replaced = create_purchase(productId="callstride_seats_10")
    submit_purchase(replaced.id)
    submit_purchase(create_purchase(productId="callstride_seats_3", replacedId=replaced.id).id)

    send_notification(create_purchase(id=replaced.id, state=replaced_state))

    assert get_billing_state() == ("active", 3)
