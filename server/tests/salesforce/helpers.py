import requests
import sqlalchemy as sa
from flask import current_app

from callstride.contacts.models import Contact
from callstride.core.database import db
from callstride.salesforce.sync import run_due_sync
from tests.helpers import build_auth_headers, build_op, push_ops

USERNAME = "admin@acme.example"


def request_authorization(client, manager, environment="production"):
    body = {"environment": environment}
    return client.post("/salesforce/authorizations", json=body, headers=build_auth_headers(manager))


def get_callback_url(
    client, manager, environment="production", username=USERNAME, decision="allow"
):
    url = request_authorization(client, manager, environment).json["url"]
    form = {"username": username, "decision": decision}
    return requests.post(url, form, allow_redirects=False).headers["Location"]


def connect_salesforce(client, manager, **options):
    return client.post(get_callback_url(client, manager, **options))


def get_connection_status(client, manager):
    return client.get("/salesforce/connection", headers=build_auth_headers(manager)).json[
        "connection"
    ]


def run_worker(manager):
    with current_app.app_context():
        run_due_sync(manager.org_id)


def run_sync(client, manager):
    """Press Sync now, run the job and return the resulting status."""
    client.post("/salesforce/sync", headers=build_auth_headers(manager))
    run_worker(manager)
    return get_connection_status(client, manager)


def create_lead(salesforce, **fields):
    defaults = {"FirstName": "Maya", "LastName": "Alvarez", "Company": "Northwind"}
    return salesforce.create_record("Lead", **(defaults | fields))


def list_contacts():
    query = sa.select(Contact).where(~Contact.deleted).order_by(Contact.first_name)
    return db.session.scalars(query.execution_options(populate_existing=True)).all()


def get_only_contact():
    [contact] = list_contacts()
    return contact


def edit_only_contact(client, member, **op_fields):
    push_ops(client, member, [build_op("contact", get_only_contact().id, **op_fields)])
