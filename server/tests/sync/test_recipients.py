from unittest.mock import Mock

import pytest

from callstride.core.clock import get_current_time
from callstride.core.realtime import emit_change_event_to_members, get_member_room, get_socketio
from tests.factories import ContactFactory, MemberFactory
from tests.helpers import build_auth_headers, build_op, push_ops


@pytest.fixture
def emit(monkeypatch):
    mock = Mock()
    monkeypatch.setattr(get_socketio(), "emit", mock)
    return mock


def get_notified_rooms(emit):
    change_calls = [call for call in emit.call_args_list if call.args == ("changed",)]
    return set(change_calls[-1].kwargs["to"])


def get_rooms(*members):
    return {get_member_room(member.id) for member in members}


def build_call_op(contact):
    at = get_current_time().isoformat()
    return build_op("activity", type="call", outcome="busy", contactId=str(contact.id), at=at)


@pytest.mark.usefixtures("other_rep")
def test_call_notifies_only_the_managers_of_the_organization(client, manager, rep, emit):
    MemberFactory(role="manager")

    push_ops(client, rep, [build_call_op(ContactFactory(owner=rep))])

    assert get_notified_rooms(emit) == get_rooms(manager)


def test_call_notifies_a_writer_who_has_another_session(client, manager, rep, emit):
    build_auth_headers(rep)

    push_ops(client, rep, [build_call_op(ContactFactory(owner=rep))])

    assert get_notified_rooms(emit) == get_rooms(manager, rep)


def test_shared_record_notifies_the_organization(client, manager, emit):
    push_ops(client, manager, [build_op("organization", manager.org_id, name="Acme Solar")])

    emit.assert_called_once_with("changed", to=f"organization:{manager.org_id}")


def test_opt_out_notifies_other_reps(client, manager, rep, other_rep, emit):
    contact = ContactFactory(owner=rep, phones=["+15125550142"])

    push_ops(client, rep, [build_op("contact", contact.id, dnc=True)])

    assert get_notified_rooms(emit) == get_rooms(manager, other_rep)


def test_reassignment_notifies_the_former_and_the_new_owner(client, manager, rep, other_rep, emit):
    MemberFactory(organization=manager.organization)
    contact = ContactFactory(owner=rep)

    push_ops(client, manager, [build_op("contact", contact.id, ownerId=str(other_rep.id))])

    assert get_notified_rooms(emit) == get_rooms(manager, rep, other_rep)


def test_call_by_a_former_owner_notifies_the_new_owner(client, manager, rep, other_rep, emit):
    contact = ContactFactory(owner=rep)
    push_ops(client, manager, [build_op("contact", contact.id, ownerId=str(other_rep.id))])

    push_ops(client, rep, [build_call_op(contact)])

    assert get_notified_rooms(emit) == get_rooms(manager, other_rep)


def test_event_without_recipients_is_not_broadcast(emit):
    emit_change_event_to_members([])

    emit.assert_not_called()
