from flask import current_app

from callstride.messages.delivery import deliver_next_batch
from callstride.messages.models import EmailMessage
from callstride.messages.queue import list_org_ids_with_due_email
from tests.factories import ContactFactory
from tests.helpers import build_op, get_row, push_ops


def push_email(client, sender, bulk_send=None, contact=None, **payload):
    defaults = {
        "contactId": str((contact or ContactFactory(owner=sender)).id),
        "bulkSendId": bulk_send and str(bulk_send.id),
        "recipient": "maya@northwind.example",
        "subject": "Hello",
        "body": "Hi Maya",
        "createdAt": "2027-01-04T09:00:00Z",
    }
    op = build_op("emailMessage", **(defaults | payload))
    assert push_ops(client, sender, [op])[0]["code"] == "applied"
    return op["recordId"]


def deliver_due_email():
    """Do the work of the periodic task and its jobs, in a session of its own."""
    with current_app.app_context():
        for org_id in list_org_ids_with_due_email():
            while deliver_next_batch(org_id):
                pass


def get_delivery_state(message_id):
    message = get_row(EmailMessage, message_id)
    return message.status, message.reason
