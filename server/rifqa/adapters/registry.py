"""The external services that an entry point passes to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from rifqa.adapters.media_storage import DiskMediaStorage, MediaStorage
from rifqa.adapters.payment_processor import HttpPaymentProcessor, PaymentProcessor, ProcessorError
from rifqa.adapters.push_service import PushService
from rifqa.adapters.sms_sender import HttpSmsSender, SmsSender
from rifqa.core.config import Config


@dataclass
class Adapters:
    """None marks a service that the deployment has not configured."""

    media_storage: MediaStorage
    payment_processor: PaymentProcessor | None
    sms_sender: SmsSender | None
    push_service: PushService | None


def get_adapters() -> Adapters:
    return cast(Adapters, current_app.extensions["adapters"])


def get_payment_processor() -> PaymentProcessor:
    processor = get_adapters().payment_processor
    if processor is None:
        raise ProcessorError("PAYMENT_PROCESSOR_URL is not set.")
    return processor


def build_adapters(config: Config) -> Adapters:
    """Return the production adapter of each service that `config` names."""
    timeout = config.external_timeout_seconds
    processor_url, sms_url = config.payment_processor_url, config.sms_gateway_url
    return Adapters(
        media_storage=DiskMediaStorage(config.media_directory),
        payment_processor=HttpPaymentProcessor(processor_url, config.payment_processor_key, timeout)
        if processor_url
        else None,
        sms_sender=HttpSmsSender(sms_url, config.sms_gateway_key, timeout) if sms_url else None,
        push_service=None,
    )
