"""Salesforce's OAuth 2.0 web server flow, with PKCE."""

import re
from base64 import urlsafe_b64encode
from dataclasses import dataclass
from hashlib import sha256
from http import HTTPStatus
from urllib.parse import urlencode

from callstride.core.config import get_settings
from callstride.salesforce.errors import SalesforceError
from callstride.salesforce.models import Environment
from callstride.salesforce.transport import send_request

TOKEN_TIMEOUT_SECONDS = 30
REVOKE_TIMEOUT_SECONDS = 5
INSTANCE_URL_PATTERN = re.compile(r"https://[a-z0-9.-]+\.salesforce\.com", re.IGNORECASE)


@dataclass(frozen=True, repr=False)
class Grant:
    access_token: str
    refresh_token: str
    instance_url: str
    salesforce_org_id: str


def build_authorization_url(environment: Environment, state: str, code_verifier: str) -> str:
    query = {
        "response_type": "code",
        "client_id": get_settings().salesforce_client_id,
        "redirect_uri": _get_redirect_uri(),
        "scope": "api refresh_token",
        "state": state,
        "code_challenge": build_code_challenge(code_verifier),
        "code_challenge_method": "S256",
    }
    return f"{_get_login_url(environment)}/services/oauth2/authorize?{urlencode(query)}"


def build_code_challenge(code_verifier: str) -> str:
    return urlsafe_b64encode(sha256(code_verifier.encode()).digest()).decode().rstrip("=")


def exchange_code(environment: Environment, code: str, code_verifier: str) -> Grant:
    return _request_grant(
        environment,
        grant_type="authorization_code",
        code=code,
        code_verifier=code_verifier,
        redirect_uri=_get_redirect_uri(),
    )


def exchange_refresh_token(environment: Environment, refresh_token: str) -> Grant:
    return _request_grant(environment, grant_type="refresh_token", refresh_token=refresh_token)


def revoke_token(environment: Environment, refresh_token: str) -> None:
    url = f"{_get_login_url(environment)}/services/oauth2/revoke"
    send_request("POST", url, REVOKE_TIMEOUT_SECONDS, data={"token": refresh_token})


def is_trusted_instance_url(instance_url: str, login_url: str) -> bool:
    return instance_url == login_url or INSTANCE_URL_PATTERN.fullmatch(instance_url) is not None


def _request_grant(environment: Environment, **parameters: str) -> Grant:
    settings = get_settings()
    login_url = _get_login_url(environment)
    form = parameters | {
        "client_id": settings.salesforce_client_id,
        "client_secret": settings.salesforce_client_secret.get_secret_value(),
    }
    url = f"{login_url}/services/oauth2/token"
    status, body = send_request("POST", url, TOKEN_TIMEOUT_SECONDS, data=form)
    if status != HTTPStatus.OK:
        error = body.get("error") if isinstance(body, dict) else None
        raise SalesforceError(
            "salesforce_reconnect" if error == "invalid_grant" else "salesforce_unavailable",
            f"token request returned status={status} error={error}",
        )
    # A refresh returns no refresh token unless the app rotates them.
    refresh_token = body.get("refresh_token") or parameters.get("refresh_token")
    if not refresh_token:
        raise SalesforceError("salesforce_no_access", "the grant has no refresh_token")
    if not is_trusted_instance_url(body["instance_url"], login_url):
        raise SalesforceError("salesforce_no_access", "instance_url is not a Salesforce host")
    # The identity URL ends in /<org id>/<user id>.
    salesforce_org_id = body["id"].split("/")[-2]
    return Grant(body["access_token"], refresh_token, body["instance_url"], salesforce_org_id)


def _get_login_url(environment: Environment) -> str:
    settings = get_settings()
    is_sandbox = environment == "sandbox"
    return settings.salesforce_sandbox_login_url if is_sandbox else settings.salesforce_login_url


def _get_redirect_uri() -> str:
    return f"{get_settings().public_url}/salesforce/callback"
