"""Development entry: the production app with stand-ins and the controls under /dev/."""

from flask_cors import CORS

from dev import settings
from dev.controls.registry import register_controls
from dev.stand_ins.outbox import FakePushService, FakeSmsSender, Outbox
from rifqa.adapters.registry import build_adapters
from rifqa.app import create_app
from rifqa.core.tasks import celery

__all__ = ["app", "celery"]

config = settings.build_dev_config()
adapters = build_adapters(config)
adapters.sms_sender = FakeSmsSender(Outbox(config))
adapters.push_service = FakePushService(Outbox(config))

app = create_app(config, adapters)
CORS(app, origins=settings.PREVIEW_ORIGINS, max_age=3600)
register_controls(app)
