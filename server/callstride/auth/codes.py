"""Issues and verifies emailed sign-in codes."""

import hmac
import logging
import secrets
import smtplib
from datetime import timedelta
from http import HTTPStatus

from flask_mail import Message
from sqlalchemy.dialects.postgresql import insert

from callstride.auth.models import SignInCode
from callstride.core.clock import get_current_time
from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.core.errors import ApiError
from callstride.core.translations import Language, load_translations
from callstride.mail.message import encode_address
from callstride.mail.smtp import connect_smtp

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
LOCK_DURATION = timedelta(minutes=15)
MAX_FAILURE_COUNT = 5


def issue_code(email: str, language: Language) -> None:
    """Replace the code of `email` and mail it. The failure count is retained."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": _hash_code(email, code),
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    sign_in_code = db.session.scalars(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
        .returning(SignInCode)
    ).one()
    _require_unlocked(sign_in_code)
    db.session.commit()
    _send_code(email, code, language)


def consume_code(email: str, code: str) -> None:
    """Delete the code of `email` if it equals `code`; otherwise commit a failure and raise."""
    # FOR UPDATE serializes concurrent guesses, so at most MAX_FAILURE_COUNT are evaluated.
    sign_in_code = db.session.get(SignInCode, email, with_for_update=True)
    if sign_in_code is not None:
        _require_unlocked(sign_in_code)
        is_match = hmac.compare_digest(sign_in_code.code_hash, _hash_code(email, code))
        if is_match and sign_in_code.expires_at > get_current_time():
            db.session.delete(sign_in_code)
            return
        _record_failure(sign_in_code)
    raise ApiError(HTTPStatus.UNAUTHORIZED, "invalid_code", "code is incorrect, used or expired")


def _record_failure(sign_in_code: SignInCode) -> None:
    sign_in_code.failure_count += 1
    if sign_in_code.failure_count >= MAX_FAILURE_COUNT:
        sign_in_code.failure_count = 0
        sign_in_code.locked_until = get_current_time() + LOCK_DURATION
    db.session.commit()


def _require_unlocked(sign_in_code: SignInCode) -> None:
    if sign_in_code.locked_until and sign_in_code.locked_until > get_current_time():
        raise ApiError(
            HTTPStatus.TOO_MANY_REQUESTS,
            "email_locked",
            f"email is locked until {sign_in_code.locked_until.isoformat()}",
        )


def _hash_code(email: str, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversible by enumeration.
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), f"{email}:{code}".encode(), "sha256").hexdigest()


def _send_code(email: str, code: str, language: Language) -> None:
    # Sent within the request: a queued message would store the code in plaintext.
    translations = load_translations("auth", language)
    message = Message(
        subject=translations["code_subject"].format(code=code),
        body=translations["code_body"].format(code=code),
        recipients=[encode_address(email)],
    )
    try:
        with connect_smtp() as connection:
            connection.send(message)
    except smtplib.SMTPRecipientsRefused as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, "mail_unavailable", "the SMTP server refused email"
        ) from error
    except OSError as error:
        logger.warning("SMTP delivery of a sign-in code failed with %s", type(error).__name__)
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, "mail_unavailable", "SMTP delivery of the code failed"
        ) from error
