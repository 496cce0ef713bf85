import re
from collections import Counter
from datetime import timedelta

import pytest

from callstride.auth.models import SignInCode
from callstride.core.clock import get_current_time
from callstride_dev.smtp_sink import find_free_port
from tests.factories import MemberFactory
from tests.helpers import get_row, run_concurrently

EMAIL = "dana@acme.example"


@pytest.fixture
def request_code(client, smtp_sink):
    def send_request(email=EMAIL):
        client.post("/auth/request-code", json={"email": email})
        return re.search(r"\d{6}", smtp_sink.get_message(-1)["Subject"])[0]

    return send_request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def submit_wrong_codes(client, code, count):
    for _ in range(count):
        verify_code(client, build_wrong_code(code))


def test_first_user_becomes_manager_of_a_new_organization(client, request_code):
    account = verify_code(client, request_code()).json

    assert account["member"]["role"] == "manager"
    assert account["organization"]["isOnboarded"] is False


def test_invited_rep_joins_the_inviting_organization(client, request_code, organization):
    MemberFactory(organization=organization, email=EMAIL, status="invited")

    account = verify_code(client, request_code()).json

    assert account["organization"]["id"] == str(organization.id)
    assert account["member"]["status"] == "active"


def test_removed_rep_is_refused(client, request_code):
    MemberFactory(email=EMAIL, status="removed")

    response = verify_code(client, request_code())

    assert (response.status_code, response.json["code"]) == (403, "access_removed")


def test_email_ignores_case_and_surrounding_spaces(client, request_code):
    member = MemberFactory(email=EMAIL)

    response = verify_code(client, request_code(" Dana@ACME.example "), "DANA@acme.example")

    assert response.json["member"]["id"] == str(member.id)


def test_code_is_stored_hashed(request_code):
    request_code()

    assert re.fullmatch("[0-9a-f]{64}", get_row(SignInCode, EMAIL).code_hash)


def test_code_is_single_use(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert verify_code(client, code).status_code == 401


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_is_valid_for_ten_minutes(
    client, request_code, time_machine, elapsed_minutes, expected_status
):
    code = request_code()
    time_machine.move_to(get_current_time() + timedelta(minutes=elapsed_minutes))

    assert verify_code(client, code).status_code == expected_status


def test_five_failures_lock_the_email(client, request_code):
    code = request_code()
    submit_wrong_codes(client, code, count=5)

    response = verify_code(client, code)

    assert (response.status_code, response.json["code"]) == (429, "email_locked")


def test_new_code_retains_the_failure_count(client, request_code):
    submit_wrong_codes(client, request_code(), count=4)
    code = request_code()
    submit_wrong_codes(client, code, count=1)

    assert verify_code(client, code).status_code == 429


def test_lock_expires_after_fifteen_minutes(client, request_code, time_machine):
    submit_wrong_codes(client, request_code(), count=5)
    time_machine.move_to(get_current_time() + timedelta(minutes=15))

    assert verify_code(client, request_code()).status_code == 200


def test_only_five_of_many_concurrent_guesses_are_evaluated(app, request_code):
    wrong_code = build_wrong_code(request_code())

    responses = run_concurrently([lambda: verify_code(app.test_client(), wrong_code)] * 12)

    assert Counter(response.status_code for response in responses) == {401: 5, 429: 7}


def test_code_requests_are_rate_limited_per_email(client, request_code):
    for _ in range(10):
        request_code()

    response = client.post("/auth/request-code", json={"email": EMAIL.upper()})

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_invalid_email_is_refused(client):
    response = client.post("/auth/request-code", json={"email": "dana"})

    assert (response.status_code, response.json["code"]) == (422, "invalid_input")


def test_smtp_outage_is_reported(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_port", find_free_port())

    response = client.post("/auth/request-code", json={"email": EMAIL})

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")
