"""Runs the API, Celery and the stand-ins until interrupted.

The API listens on PORT_BASE. The app, the dashboard and the stand-ins use the next three ports.
"""

import json
import logging
import os
import signal
import subprocess
import sys
import threading
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import click
from werkzeug.serving import make_server

from callstride_dev import databases
from callstride_dev.smtp_sink import run_smtp_sink
from callstride_dev.stand_ins import StandInContext, create_stand_in_app

DATA_DIRECTORY = Path(__file__).parents[1] / ".data"
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


@click.command()
@click.option("--port-base", envvar="PORT_BASE", default=8080)
@click.option("--temporary", envvar="TEMPORARY_DATA", is_flag=True, help="Discard data on exit.")
@click.option("--seed/--no-seed", default=True, help="Create the demo company if it is missing.")
@click.option("--info-file", type=Path, help="Write the API's process id and environment here.")
def run_backend(port_base: int, temporary: bool, seed: bool, info_file: Path | None) -> None:
    databases.require_services()
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, _exit_once)
    api_url, app_url, dashboard_url, stand_in_url = (
        f"http://localhost:{port_base + offset}" for offset in range(4)
    )
    with ExitStack() as stack:
        database_url, data_directory = _prepare_storage(stack, temporary)
        smtp_sink = stack.enter_context(run_smtp_sink())
        context = StandInContext(stand_in_url, api_url, app_url, data_directory, smtp_sink)
        os.environ.update(
            _start_stand_ins(context, port_base + 3),
            SECRET_KEY="development-only-secret-key-0123456789",
            DATABASE_URL=database_url,
            REDIS_URL=databases.REDIS_URL,
            REDIS_KEY_PREFIX=databases.get_database_name(database_url),
            PUBLIC_URL=api_url,
            CORS_ORIGINS=json.dumps([app_url, dashboard_url]),
            MAIL_SENDER="hello@callstride.example",
            MEDIA_DIRECTORY=str(data_directory / "media"),
            SIGN_IN_LIMIT_PER_ADDRESS="100000 per hour",
        )
        if seed:
            subprocess.run([sys.executable, "-m", "callstride_dev.seed"], check=True)
        celery_command = "celery -q -A callstride.wsgi:celery worker --beat --pool threads -c 2 -s"
        stack.enter_context(_run_module(*celery_command.split(), str(data_directory / "beat")))
        api_command = (
            f"gunicorn callstride.wsgi:app --bind 127.0.0.1:{port_base} --threads 64"
            " --graceful-timeout 1 --log-level warning"
        )
        api_process = stack.enter_context(_run_module(*api_command.split()))
        if info_file:
            info = {"apiProcessId": api_process.pid, "environment": dict(os.environ)}
            info_file.write_text(json.dumps(info))
        click.echo(f"App        {app_url}\nDashboard  {dashboard_url}")
        click.echo(f"Mailbox    {stand_in_url}/mailbox\nAPI        {api_url}")
        sys.exit(api_process.wait())


def _exit_once(_signal_number: int, _frame: object) -> None:
    # Ctrl-C arrives from both the terminal and the parent; a second one would abort the cleanup.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit()


def _prepare_storage(stack: ExitStack, is_temporary: bool) -> tuple[str, Path]:
    if is_temporary:
        database_url = stack.enter_context(databases.create_temporary_database())
        return database_url, Path(stack.enter_context(TemporaryDirectory()))
    databases.prepare_database(databases.DATABASE_URL)
    DATA_DIRECTORY.mkdir(exist_ok=True)
    return databases.DATABASE_URL, DATA_DIRECTORY


def _start_stand_ins(context: StandInContext, port: int) -> dict[str, str]:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    app, environment = create_stand_in_app(context)
    server = make_server("127.0.0.1", port, app, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    return environment


@contextmanager
def _run_module(*arguments: str) -> Iterator[subprocess.Popen[bytes]]:
    with subprocess.Popen([sys.executable, "-m", *arguments]) as process:
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(timeout=3)
            except subprocess.TimeoutExpired:
                process.kill()


run_backend()
