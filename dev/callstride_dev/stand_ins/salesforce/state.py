from dataclasses import dataclass, field
from threading import RLock
from typing import cast

from flask import current_app

from callstride_dev.stand_ins.salesforce.org import Org
from callstride_dev.stand_ins.salesforce.sample_records import add_demo_records

CLIENT_ID = "stand-in-consumer-key"
CLIENT_SECRET = "stand-in-consumer-secret"
DEMO_USERNAME = "admin@bluebonnet.example"


@dataclass
class TokenGrant:
    org: Org
    access_token: str = ""
    # Only the last one is valid. Using an earlier one revokes the grant.
    refresh_tokens: list[str] = field(default_factory=list)


class SalesforceState:
    """Each username has its own org, which is created on first use and held in memory."""

    def __init__(self, api_url: str) -> None:
        self.callback_url = f"{api_url}/salesforce/callback"
        self.orgs: dict[str, Org] = {}
        self.authorizations_by_code: dict[str, dict[str, str]] = {}
        self.grants: list[TokenGrant] = []
        self.token_lock = RLock()

    def get_org(self, username: str) -> Org:
        if username not in self.orgs:
            self.orgs[username] = Org()
            if username == DEMO_USERNAME:
                add_demo_records(self.orgs[username])
        return self.orgs[username]


def get_state() -> SalesforceState:
    return cast(SalesforceState, current_app.extensions["salesforce"])
