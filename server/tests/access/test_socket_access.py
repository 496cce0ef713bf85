import pytest

from tests.helpers import build_auth_headers, build_create_contact_op, push_ops

CHANGE_EVENT = {"name": "changed", "args": [], "namespace": "/"}


@pytest.mark.parametrize(
    "auth", [None, {}, {"token": "invalid"}, {"token": [1]}, {"token": "\ud800"}]
)
def test_anonymous_socket_is_refused(app, socketio, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_socket_of_a_removed_rep_is_refused(connect_socket, removed_rep):
    assert not connect_socket(build_auth_headers(removed_rep)).is_connected()


def test_socket_of_a_read_only_organization_is_accepted(connect_socket, organization, rep):
    organization.billing_status = "past_due"

    assert connect_socket(build_auth_headers(rep)).is_connected()


@pytest.mark.parametrize(
    ("listener_name", "expected_events"), [("manager", [CHANGE_EVENT]), ("foreign_manager", [])]
)
def test_change_event_has_no_payload_and_stays_in_the_organization(
    request, client, connect_socket, rep, listener_name, expected_events
):
    socket = connect_socket(build_auth_headers(request.getfixturevalue(listener_name)))

    push_ops(client, rep, [build_create_contact_op()])

    assert socket.get_received() == expected_events


def test_removal_disconnects_only_the_sockets_of_the_member(client, connect_socket, manager, rep):
    headers = build_auth_headers(manager)
    manager_socket, rep_socket = connect_socket(headers), connect_socket(build_auth_headers(rep))

    client.delete(f"/team/members/{rep.id}", headers=headers)

    assert (manager_socket.is_connected(), rep_socket.is_connected()) == (True, False)
    assert CHANGE_EVENT in rep_socket.queue


def test_sign_out_disconnects_only_the_sockets_of_the_token(client, connect_socket, rep):
    headers = build_auth_headers(rep)
    socket, other_socket = connect_socket(headers), connect_socket(build_auth_headers(rep))

    client.post("/auth/sign-out", headers=headers)

    assert (socket.is_connected(), other_socket.is_connected()) == (False, True)
