"""Runs the processor and SMTP stand-ins until interrupted."""

import signal
from contextlib import suppress

from dev import settings
from dev.stand_ins.charges import ChargeStore
from dev.stand_ins.outbox import Outbox
from dev.stand_ins.processor import create_processor_app, start_http_server
from dev.stand_ins.smtp import start_smtp_server

processor_app = create_processor_app(ChargeStore(settings.CHARGES_PATH), settings.HOST)
start_http_server(processor_app, settings.BIND_HOST, settings.PROCESSOR_PORT)
start_smtp_server(Outbox(settings.build_dev_config()), settings.SMTP_PORT)
with suppress(KeyboardInterrupt):
    signal.pause()
