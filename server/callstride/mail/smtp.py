import smtplib
import ssl

from flask import current_app
from flask_mail import Connection

from callstride.core.config import get_settings

SMTP_TIMEOUT_SECONDS = 10


def open_smtp_host() -> smtplib.SMTP:
    settings = get_settings()
    address = (settings.smtp_host, settings.smtp_port)
    host = (
        smtplib.SMTP_SSL(
            *address, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
        )
        if settings.smtp_security == "tls"
        else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
    )
    if settings.smtp_security == "starttls":
        host.starttls(context=ssl.create_default_context())
    if settings.smtp_username:
        host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
    return host


class VerifiedConnection(Connection):
    """Adds the timeout and certificate verification that Flask-Mail's connection omits."""

    def configure_host(self) -> smtplib.SMTP:
        return open_smtp_host()


def connect_smtp() -> Connection:
    return VerifiedConnection(current_app.extensions["mail"])
