"""The web server flow, with required PKCE and single-use refresh tokens."""

import secrets
from base64 import urlsafe_b64decode
from hashlib import sha256
from urllib.parse import urlencode

from flask import Blueprint, redirect, render_template, request
from flask.typing import ResponseReturnValue

from callstride_dev.stand_ins.salesforce.state import (
    CLIENT_ID,
    CLIENT_SECRET,
    DEMO_USERNAME,
    TokenGrant,
    get_state,
)

blueprint = Blueprint("salesforce_oauth", __name__)


@blueprint.route("/oauth2/authorize", methods=["GET", "POST"])
def authorize_client() -> ResponseReturnValue:
    state, query = get_state(), request.args
    if query["client_id"] != CLIENT_ID:
        return {"error": "invalid_client_id"}, 400
    if query["redirect_uri"] != state.callback_url:
        return {"error": "redirect_uri_mismatch"}, 400
    if query["response_type"] != "code" or not query.get("code_challenge"):
        return {"error": "invalid_request"}, 400
    if request.method == "GET":
        return render_template("salesforce/authorize.html", username=DEMO_USERNAME)
    result = {"error": "access_denied"}
    if request.form["decision"] == "allow":
        result = {"code": secrets.token_urlsafe()}
        authorization = query.to_dict() | {"username": request.form["username"]}
        state.authorizations_by_code[result["code"]] = authorization | {"host": _get_host_url()}
    return redirect(f"{state.callback_url}?{urlencode(result | {'state': query['state']})}")


@blueprint.post("/oauth2/token")
def issue_tokens() -> ResponseReturnValue:
    form = request.form
    if (form.get("client_id"), form.get("client_secret")) != (CLIENT_ID, CLIENT_SECRET):
        return {"error": "invalid_client"}, 400
    with get_state().token_lock:
        grant = _redeem_refresh_token() if form["grant_type"] == "refresh_token" else _redeem_code()
        if grant is None:
            return {"error": "invalid_grant"}, 400
        grant.access_token = secrets.token_urlsafe()
        grant.refresh_tokens.append(secrets.token_urlsafe())
        return {
            "access_token": grant.access_token,
            "refresh_token": grant.refresh_tokens[-1],
            "instance_url": _get_host_url(),
            "id": f"{_get_host_url()}/id/{grant.org.id}/005000000000001AAA",
            "scope": "refresh_token api",
            "token_type": "Bearer",
        }


@blueprint.post("/oauth2/revoke")
def revoke_token() -> ResponseReturnValue:
    grant = _find_grant(request.form["token"])
    if grant is None:
        return {"error": "unsupported_token_type"}, 400
    get_state().grants.remove(grant)
    return ""


def _redeem_code() -> TokenGrant | None:
    state, form = get_state(), request.form
    authorization = state.authorizations_by_code.pop(form["code"], None)
    verifier_digest = sha256(form.get("code_verifier", "").encode()).digest()
    if (
        authorization is None
        or authorization["host"] != _get_host_url()
        or authorization["redirect_uri"] != form.get("redirect_uri")
        or urlsafe_b64decode(authorization["code_challenge"] + "=") != verifier_digest
    ):
        return None
    state.grants.append(TokenGrant(state.get_org(authorization["username"])))
    return state.grants[-1]


def _redeem_refresh_token() -> TokenGrant | None:
    refresh_token = request.form["refresh_token"]
    grant = _find_grant(refresh_token)
    if grant and refresh_token != grant.refresh_tokens[-1]:
        get_state().grants.remove(grant)
        return None
    return grant


def _find_grant(refresh_token: str) -> TokenGrant | None:
    grants = get_state().grants
    return next((grant for grant in grants if refresh_token in grant.refresh_tokens), None)


def _get_host_url() -> str:
    return request.base_url.split("/services/")[0]
