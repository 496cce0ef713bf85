"""A stateful stand-in for Salesforce's OAuth and REST APIs, with a page for editing records."""

from flask import Flask

from callstride_dev.stand_ins import StandInContext
from callstride_dev.stand_ins.salesforce import admin, api, oauth
from callstride_dev.stand_ins.salesforce.state import CLIENT_ID, CLIENT_SECRET, SalesforceState


def attach_stand_in(app: Flask, context: StandInContext) -> dict[str, str]:
    return attach_salesforce(app, context.base_url, SalesforceState(context.api_url))


def attach_salesforce(app: Flask, base_url: str, state: SalesforceState) -> dict[str, str]:
    app.extensions["salesforce"] = state
    app.register_blueprint(admin.blueprint, url_prefix="/salesforce")
    for blueprint in (oauth.blueprint, api.blueprint):
        for host in ("login", "test"):
            name = f"{blueprint.name}_{host}"
            app.register_blueprint(blueprint, url_prefix=f"/salesforce/{host}/services", name=name)
    return {
        "SALESFORCE_CLIENT_ID": CLIENT_ID,
        "SALESFORCE_CLIENT_SECRET": CLIENT_SECRET,
        "SALESFORCE_LOGIN_URL": f"{base_url}/salesforce/login",
        "SALESFORCE_SANDBOX_LOGIN_URL": f"{base_url}/salesforce/test",
    }
