"""Sends queued rows over SMTP and records the result of each."""

import logging
import smtplib
from collections.abc import Sequence
from contextlib import closing, suppress
from datetime import timedelta

from callstride.core.clock import get_current_time
from callstride.core.config import get_settings
from callstride.core.database import db
from callstride.mail.message import Mail, encode_address, encode_mail
from callstride.mail.models import DeliveryState
from callstride.mail.smtp import open_smtp_host

logger = logging.getLogger(__name__)

BATCH_SIZE = 50
LEASE_DURATION = timedelta(minutes=10)
RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=1)
# About four days of retries. An outage of the SMTP server does not count as a deferral.
MAX_DEFERRAL_COUNT = 100
MIN_PERMANENT_REPLY_CODE = 500
TOO_LARGE_REPLY_CODE = 552

Delivery = tuple[DeliveryState, Mail]


def deliver_batch(deliveries: Sequence[Delivery]) -> bool:
    """Send each mail, and return False if the SMTP server is unavailable.

    The caller must hold a lock on the rows. A lease replaces it before the first network call.
    Each result commits separately, so a crash repeats at most one mail.
    """
    lease_end = get_current_time() + LEASE_DURATION
    for state, _ in deliveries:
        state.postpone_delivery(None, lease_end)
    db.session.commit()
    try:
        with closing(open_smtp_host()) as host:
            for state, mail in deliveries:
                if get_current_time() > lease_end - LEASE_DURATION / 2:
                    break
                _attempt_delivery(host, state, mail)
                db.session.commit()
            with suppress(OSError):
                host.quit()
    except OSError as error:
        logger.warning("SMTP server is unavailable: %s", type(error).__name__)
        for state, _ in deliveries:
            if state.status == "queued":
                state.postpone_delivery("deferred", get_current_time() + RETRY_DELAY)
        db.session.commit()
        return False
    return True


def _attempt_delivery(host: smtplib.SMTP, state: DeliveryState, mail: Mail) -> None:
    try:
        content = encode_mail(mail, state.id)
    except ValueError:
        return _record_failure(state, "invalid_address")
    except OSError:
        logger.warning("An attachment of mail_id=%s is unreadable", state.id)
        return _record_deferral(state)
    try:
        host.sendmail(get_settings().mail_sender, [encode_address(mail.recipient)], content)
    except smtplib.SMTPRecipientsRefused as error:
        [(reply_code, _)] = error.recipients.values()
        return _record_refusal(state, reply_code)
    except smtplib.SMTPDataError as error:
        return _record_refusal(state, error.smtp_code)
    except smtplib.SMTPSenderRefused as error:
        # Any other refusal of the sender applies to every mail, so it counts as an outage.
        if error.smtp_code != TOO_LARGE_REPLY_CODE:
            raise
        return _record_failure(state, "rejected")
    return state.finish_delivery("sent")


def _record_refusal(state: DeliveryState, reply_code: int) -> None:
    if reply_code >= MIN_PERMANENT_REPLY_CODE:
        _record_failure(state, "rejected")
    else:
        _record_deferral(state)


def _record_deferral(state: DeliveryState) -> None:
    state.deferral_count += 1
    if state.deferral_count > MAX_DEFERRAL_COUNT:
        _record_failure(state, "rejected")
    else:
        delay = min(RETRY_DELAY * state.deferral_count**2, MAX_RETRY_DELAY)
        state.postpone_delivery("deferred", get_current_time() + delay)


def _record_failure(state: DeliveryState, reason: str) -> None:
    logger.warning("Delivery of mail_id=%s failed with reason=%s", state.id, reason)
    state.finish_delivery("failed", reason)
