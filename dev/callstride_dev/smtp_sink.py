import socket
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


class SmtpSink:
    """Keeps every message that it receives in memory."""

    def __init__(self, port: int) -> None:
        self.port = port
        self.raw_messages: list[bytes] = []
        self.is_unavailable = False
        # Maps a recipient to the SMTP reply that refuses it.
        self.refusals: dict[str, str] = {}

    def get_message(self, index: int) -> EmailMessage:
        return message_from_bytes(self.raw_messages[index], EmailMessage, policy=policy.default)

    def get_messages(self) -> list[EmailMessage]:
        return [self.get_message(index) for index in range(len(self.raw_messages))]

    async def handle_MAIL(  # noqa: N802 (aiosmtpd's hook name)
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _options: object
    ) -> str:
        envelope.mail_from = address
        return "421 Service not available" if self.is_unavailable else "250 OK"

    async def handle_RCPT(  # noqa: N802 (aiosmtpd's hook name)
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _options: object
    ) -> str:
        envelope.rcpt_tos.append(address)
        return self.refusals.get(address, "250 OK")

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        self.raw_messages.append(envelope.original_content or b"")
        return "250 OK"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_smtp_sink() -> Iterator[SmtpSink]:
    sink = SmtpSink(find_free_port())
    controller = Controller(sink, hostname="127.0.0.1", port=sink.port, server_hostname="localhost")
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()
