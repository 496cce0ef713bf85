"""Prints HTML to PDF with Chromium, in place of the phone's print engine."""

import os
import shutil
import subprocess
from http import HTTPStatus
from pathlib import Path
from tempfile import TemporaryDirectory

from flask import Flask, Response, abort, request

from callstride_dev.stand_ins import StandInContext

BROWSER_COMMANDS = (
    "chromium",
    "google-chrome",
    "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
)
PRINT_TIMEOUT_SECONDS = 90


def attach_stand_in(app: Flask, _context: StandInContext) -> dict[str, str]:
    @app.post("/printer")
    def post_document() -> Response:
        return Response(_print_html(request.get_json()["html"]), mimetype="application/pdf")

    return {}


def _print_html(html: str) -> bytes:
    commands = (os.environ.get("CHROMIUM_PATH", ""), *BROWSER_COMMANDS)
    browser_path = next(filter(None, map(shutil.which, commands)), None)
    if browser_path is None:
        abort(HTTPStatus.NOT_IMPLEMENTED, "Install Chromium or set CHROMIUM_PATH")
    with TemporaryDirectory(ignore_cleanup_errors=True) as directory:
        html_path, pdf_path = Path(directory, "input.html"), Path(directory, "output.pdf")
        html_path.write_text(html, encoding="utf-8")
        command = [
            browser_path,
            "--headless",
            "--no-sandbox",
            "--disable-background-networking",
            "--no-pdf-header-footer",
            f"--user-data-dir={directory}/profile",
            f"--print-to-pdf={pdf_path}",
            html_path.as_uri(),
        ]
        subprocess.run(command, check=True, capture_output=True, timeout=PRINT_TIMEOUT_SECONDS)
        return pdf_path.read_bytes()
