import re
from datetime import timedelta
from functools import partial

import pytest

from callstride.core.clock import get_current_time
from callstride.core.database import db
from callstride.mail.outbox import deliver_due_mail
from tests.factories import MemberFactory
from tests.helpers import build_auth_headers, run_concurrently

EMAIL = "priya@acme.example"


@pytest.fixture
def invite(call_api):
    return partial(call_api, "POST /team/invitations")


@pytest.fixture
def sign_in(client, smtp_sink):
    def verify_code(email):
        client.post("/auth/request-code", json={"email": email})
        code = re.search(r"\d{6}", smtp_sink.get_messages()[-1]["Subject"]).group()
        return client.post("/auth/verify", json={"email": email, "code": code}).json

    return verify_code


@pytest.fixture
def deliver_mail(smtp_sink):
    def get_messages():
        deliver_due_mail()
        return smtp_sink.get_messages()

    return get_messages


def subscribe(organization, seat_count):
    organization.billing_status = "active"
    organization.seat_count = seat_count
    db.session.commit()


def test_invitation_is_mailed_with_the_manager_as_reply_to(invite, manager, deliver_mail):
    invite(email=" Priya@Acme.example ")

    (message,) = deliver_mail()
    assert (message["To"], message["Reply-To"]) == (EMAIL, manager.email)
    assert message["Subject"] == "Join Acme Sales on Callstride"


def test_invited_email_joins_as_a_rep(invite, sign_in, organization):
    invite(email=EMAIL)

    account = sign_in(EMAIL)

    assert account["organization"]["id"] == str(organization.id)
    assert account["member"]["role"] == "rep"


def test_repeated_invitation_sends_one_mail(invite, deliver_mail):
    responses = [invite(email=EMAIL), invite(email=EMAIL)]

    assert responses[0].json["id"] == responses[1].json["id"]
    assert len(deliver_mail()) == 1


@pytest.mark.parametrize(
    "email",
    [
        "",
        "priya",
        "priya@",
        "priyá@acme.example",
        "a@b@acme.example",
        "a@acme.example\nBcc: b@acme.example",
    ],
)
def test_invalid_email_is_refused(invite, email):
    assert invite(email=email).json["code"] == "invalid_input"


def test_active_member_cannot_be_invited(invite, rep):
    assert invite(email=rep.email).json["code"] == "already_member"


@pytest.mark.parametrize("status", ["active", "invited"])
def test_member_of_another_organization_cannot_be_invited(invite, status):
    assert invite(email=MemberFactory(status=status).email).json["code"] == "email_in_use"


def test_email_that_signed_in_without_onboarding_can_join(invite, sign_in, organization):
    sign_in(EMAIL)

    invite(email=EMAIL)

    assert sign_in(EMAIL)["organization"]["id"] == str(organization.id)


def test_email_removed_from_another_organization_can_join(invite, sign_in, organization):
    MemberFactory(email=EMAIL, status="removed")

    invite(email=EMAIL)

    assert sign_in(EMAIL)["organization"]["id"] == str(organization.id)


def test_removed_manager_rejoins_as_a_rep_with_the_same_id(invite, sign_in, organization):
    former = MemberFactory(organization=organization, email=EMAIL, role="manager", status="removed")

    invite(email=EMAIL)

    member = sign_in(EMAIL)["member"]
    assert (member["id"], member["role"]) == (str(former.id), "rep")


def test_second_invitation_does_not_restore_an_old_token(client, call_api, invite, rep):
    old_headers = build_auth_headers(rep)
    call_api(f"DELETE /team/members/{rep.id}")

    invite(email=rep.email)

    assert client.get("/sync", headers=old_headers).status_code == 401


@pytest.mark.parametrize(("elapsed_seconds", "expected_mail_count"), [(5, 0), (120, 1)])
def test_resend_mails_at_most_once_a_minute(
    call_api, organization, deliver_mail, elapsed_seconds, expected_mail_count
):
    invited_at = get_current_time() - timedelta(seconds=elapsed_seconds)
    invitee = MemberFactory(organization=organization, status="invited", invited_at=invited_at)

    call_api(f"POST /team/invitations/{invitee.id}/resend")

    assert len(deliver_mail()) == expected_mail_count


def test_revoked_email_creates_its_own_organization(call_api, invite, sign_in):
    member_id = invite(email=EMAIL).json["id"]

    call_api(f"DELETE /team/invitations/{member_id}")

    assert sign_in(EMAIL)["member"]["role"] == "manager"


def test_repeated_revocation_succeeds(call_api, invite):
    route = f"DELETE /team/invitations/{invite(email=EMAIL).json['id']}"

    assert [call_api(route).status_code, call_api(route).status_code] == [204, 204]


def test_accepted_invitation_cannot_be_revoked(call_api, rep):
    assert call_api(f"DELETE /team/invitations/{rep.id}").json["code"] == "invitation_not_pending"


@pytest.mark.parametrize(
    ("status", "expected_status_code"), [("active", 409), ("invited", 409), ("removed", 200)]
)
def test_members_and_invitations_use_seats(invite, organization, status, expected_status_code):
    subscribe(organization, seat_count=2)
    MemberFactory(organization=organization, status=status)

    assert invite(email=EMAIL).status_code == expected_status_code


def test_concurrent_invitations_cannot_share_the_last_seat(client, organization, manager):
    subscribe(organization, seat_count=2)
    post = partial(client.post, "/team/invitations", headers=build_auth_headers(manager))

    responses = run_concurrently(
        [partial(post, json={"email": f"rep{index}@acme.example"}) for index in range(3)]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
