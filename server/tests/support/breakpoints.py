"""Pauses the deployment in the middle of an operation, so that a fault occurs exactly there."""

import asyncio
import shutil
from contextlib import contextmanager
from threading import Event

from sqlalchemy import text

from dev.stand_ins.smtp import OutboxHandler
from rifqa.core.database import db
from tests.support.processes import wait_until


class ResponseBreakpoint:
    """Withholds a stand-in's response after it has performed the operation."""

    def __init__(self):
        self.suffix = None
        self.paused_count = 0
        self.resume_event = Event()

    @contextmanager
    def pause(self, suffix):
        """Withhold each response whose URL path or e-mail recipient ends with `suffix`."""
        self.paused_count, self.resume_event, self.suffix = 0, Event(), suffix
        try:
            yield
        finally:
            self.suffix = None
            self.resume_event.set()

    def register_call(self, subject):
        """Return whether the call must wait for `resume_event`."""
        is_paused = self.suffix is not None and subject.endswith(self.suffix)
        self.paused_count += is_paused
        return is_paused

    def wait_for_calls(self, call_count=1):
        wait_until(lambda: self.paused_count >= call_count)


class PausableProcessor(ResponseBreakpoint):
    """WSGI middleware for the processor stand-in. `calls` holds each path and idempotency key."""

    def __init__(self, app):
        super().__init__()
        self.app = app
        self.calls = []

    def __call__(self, environ, start_response):
        self.calls.append((environ["PATH_INFO"], environ.get("HTTP_IDEMPOTENCY_KEY")))
        response = self.app(environ, start_response)
        if self.register_call(environ["PATH_INFO"]):
            self.resume_event.wait()
        return response


class PausableSmtpHandler(ResponseBreakpoint):
    """The SMTP stand-in's handler, which can also reject a message or fail at QUIT."""

    def __init__(self, outbox):
        super().__init__()
        self.handler = OutboxHandler(outbox)
        self.is_rejecting = False
        self.rejected_recipients = []
        self.is_failing_at_quit = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.is_rejecting:
            self.rejected_recipients += envelope.rcpt_tos
            return "451 Try again later"
        reply = await self.handler.handle_DATA(server, session, envelope)
        if self.register_call(envelope.rcpt_tos[0]):
            await asyncio.to_thread(self.resume_event.wait)
        return reply

    async def handle_QUIT(self, server, session, envelope):  # noqa: N802
        if self.is_failing_at_quit:
            server.transport.abort()
        return "221 Bye"


class PausableFfprobe:
    """An `ffprobe` wrapper in `directory`, which the deployment has first on its PATH."""

    def __init__(self, directory):
        self.pause_path, self.started_path = directory / "pause", directory / "started"
        script_path = directory / "ffprobe"
        script_path.write_text(
            "#!/bin/sh\n"
            f"touch '{self.started_path}'\n"
            f"while [ -e '{self.pause_path}' ]; do sleep 0.05; done\n"
            f"exec '{shutil.which('ffprobe')}' \"$@\"\n"
        )
        script_path.chmod(0o755)

    @contextmanager
    def pause(self):
        self.started_path.unlink(missing_ok=True)
        self.pause_path.touch()
        try:
            yield
        finally:
            self.pause_path.unlink()

    def wait_for_call(self):
        wait_until(self.started_path.exists)


@contextmanager
def pause_notification_inserts():
    """Block a transaction at its notification, which follows its other writes."""
    with db.engine.begin() as connection:
        connection.execute(text("LOCK TABLE notifications IN SHARE MODE"))
        yield


def wait_for_paused_transaction():
    statement = text(
        "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database()"
        " AND wait_event_type = 'Lock' AND query ~ '^(INSERT INTO|DELETE FROM) notifications'"
    )

    def count_paused_transactions():
        with db.engine.connect() as connection:
            return connection.scalar(statement)

    wait_until(count_paused_transactions)
