from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response, request

from callstride.auth.codes import issue_code
from callstride.auth.cookies import delete_session_cookies
from callstride.auth.guards import get_current_session, token_auth
from callstride.auth.schemas import CodeRequest, VerifyRequest, VerifyResponse
from callstride.auth.service import authenticate_member
from callstride.auth.tokens import issue_token, revoke_session
from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.core.rate_limits import hash_limit_key, limiter

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


def _get_email_key() -> str:
    return hash_limit_key(CodeRequest.model_validate(request.get_json(force=True)).email)


def _get_address_limit() -> str:
    return get_settings().sign_in_limit_per_address


limit_sign_in_failures = limiter.shared_limit(
    _get_address_limit,
    scope="sign_in_failures",
    deduct_when=lambda response: response.status_code == HTTPStatus.UNAUTHORIZED,
)


@blueprint.post("/request-code")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@limiter.limit(_get_address_limit)
@limiter.limit("10 per 15 minutes", key_func=_get_email_key)
def request_code(body: CodeRequest) -> str:
    issue_code(body.email, body.locale)
    return ""


@blueprint.post("/verify")
@blueprint.input(VerifyRequest, arg_name="body")
@blueprint.output(VerifyResponse)
@limit_sign_in_failures
def verify_code(body: VerifyRequest) -> VerifyResponse:
    member = authenticate_member(body.email, body.code, body.locale)
    token = issue_token(member)
    db.session.commit()
    return VerifyResponse(token=token, member=member, organization=member.organization)


@blueprint.post("/sign-out")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def revoke_token() -> Response:
    revoke_session(get_current_session())
    response = Response(status=HTTPStatus.NO_CONTENT)
    delete_session_cookies(response)
    return response
