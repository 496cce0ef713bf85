"""A web mailbox over the SMTP sink."""

from dataclasses import dataclass
from email.message import EmailMessage
from io import BytesIO
from itertools import islice
from typing import cast

from flask import Blueprint, Flask, Response, jsonify, render_template, request, send_file

from callstride_dev.smtp_sink import SmtpSink
from callstride_dev.stand_ins import StandInContext

MAX_LISTED_MESSAGES = 200


@dataclass(frozen=True)
class MessageSummary:
    index: int
    to: str
    subject: str
    text: str
    headers: dict[str, str]
    attachments: list[str]


def attach_stand_in(app: Flask, context: StandInContext) -> dict[str, str]:
    sink = context.smtp_sink
    blueprint = Blueprint("mailbox", __name__, url_prefix="/mailbox", template_folder="templates")

    @blueprint.get("")
    def show_mailbox() -> str:
        return render_template("mailbox.html", messages=_list_messages(sink, recipient=None))

    @blueprint.get("/messages")
    def get_messages() -> Response:
        return jsonify(_list_messages(sink, request.args.get("to")))

    @blueprint.get("/count")
    def get_message_count() -> Response:
        return jsonify(len(sink.raw_messages))

    @blueprint.get("/messages/<int:message_index>/attachments/<int:attachment_index>")
    def get_attachment(message_index: int, attachment_index: int) -> Response:
        part = list(sink.get_message(message_index).iter_attachments())[attachment_index]
        content = BytesIO(cast(bytes, part.get_payload(decode=True)))
        return send_file(content, part.get_content_type(), download_name=part.get_filename())

    app.register_blueprint(blueprint)
    return {"SMTP_HOST": "127.0.0.1", "SMTP_PORT": str(sink.port), "SMTP_SECURITY": "none"}


def _list_messages(sink: SmtpSink, recipient: str | None) -> list[MessageSummary]:
    # Parsing is slow, so it is limited to the messages whose bytes contain the local part.
    local_part = (recipient or "").partition("@")[0].encode()
    indexes = [index for index, raw in enumerate(sink.raw_messages) if local_part in raw][::-1]
    summaries = (_summarize_message(index, sink.get_message(index)) for index in indexes)
    matches = (summary for summary in summaries if (recipient or "") in summary.to)
    return list(islice(matches, MAX_LISTED_MESSAGES))


def _summarize_message(index: int, message: EmailMessage) -> MessageSummary:
    body = message.get_body(("plain",))
    return MessageSummary(
        index=index,
        to=str(message["To"]),
        subject=str(message["Subject"]),
        text=body.get_content() if body else "",
        headers={name: str(value) for name, value in message.items()},
        attachments=[part.get_filename("attachment") for part in message.iter_attachments()],
    )
