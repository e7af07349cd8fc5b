"""An SMTP server that stores each message in the outbox."""

import email
import email.policy
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from dev.stand_ins.outbox import Outbox


class OutboxHandler:
    def __init__(self, outbox: Outbox) -> None:
        self.outbox = outbox

    async def handle_DATA(self, _server: Any, _session: Any, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        for recipient in envelope.rcpt_tos:
            self.outbox.add("email", recipient, message.get_content().strip())
        return "250 OK"


def start_smtp_server(outbox: Outbox, port: int) -> Controller:
    controller = Controller(OutboxHandler(outbox), hostname="127.0.0.1", port=port)
    controller.start()
    return controller
