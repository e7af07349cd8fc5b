"""Deployment settings and product defaults. Each field is read from its upper-case variable."""

from datetime import timedelta
from pathlib import Path
from typing import Literal, cast

from flask import current_app
from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class Config(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str
    database_pool_size: int = Field(10, ge=1)
    redis_url: str
    redis_timeout_seconds: float = 1
    redis_key_prefix: str = "rifqa"
    secret_key: str = Field(min_length=32)
    public_url: str
    media_directory: Path
    support_email: str
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    trusted_proxy_count: int = Field(0, ge=0)
    socket_allowed_origins: list[str] = []

    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = None
    mail_default_sender: str

    payment_processor_url: str | None = None
    payment_processor_key: str | None = None
    payment_return_url: str = "rifqa://payment-return"
    sms_gateway_url: str | None = None
    sms_gateway_key: str | None = None
    sms_allowed_regions: list[str] = []
    external_timeout_seconds: float = 10

    # Per client address, which a mobile carrier's NAT shares among hundreds of phones.
    request_rate_limit: str = "12000/minute"
    request_code_rate_limit: str = "60/minute;600/hour"
    verify_code_rate_limit: str = "120/minute;1200/hour"

    currency: str = "SAR"
    phone_region: str = "SA"
    time_zone: str = "Asia/Riyadh"

    code_lifetime: timedelta = timedelta(minutes=10)
    code_resend_interval: timedelta = timedelta(seconds=60)
    max_code_attempts: int = 5
    lockout_duration: timedelta = timedelta(minutes=15)
    session_lifetime: timedelta = timedelta(days=90)
    account_purge_delay: timedelta = timedelta(days=7)

    min_booking_lead_time: timedelta = timedelta(minutes=60)
    max_booking_lead_time: timedelta = timedelta(days=90)
    max_stay_nights: int = 60
    max_unpaid_bookings: int = 3
    booking_fee_minor: int = 500
    response_lead_time: timedelta = timedelta(hours=24)
    short_notice_threshold: timedelta = timedelta(hours=25)
    short_notice_response_lead_time: timedelta = timedelta(minutes=15)
    payment_lead_time: timedelta = timedelta(minutes=30)
    no_show_delay: timedelta = timedelta(minutes=15)
    auto_complete_delay: timedelta = timedelta(hours=24)

    checkout_timeout: timedelta = timedelta(minutes=15)
    payment_review_timeout: timedelta = timedelta(minutes=60)
    late_capture_window: timedelta = timedelta(days=7)
    max_refund_attempts: int = 5
    earning_hold_duration: timedelta = timedelta(hours=72)
    min_withdrawal_minor: int = 5000
    premium_price_minor: int = 2900
    premium_duration: timedelta = timedelta(days=30)
    premium_discount_percent: int = 10
    rating_edit_window: timedelta = timedelta(days=30)

    delivery_fee_minor: int = 1500
    min_transport_price_minor: int = 2500
    order_response_timeout: timedelta = timedelta(hours=24)


def get_config() -> Config:
    return cast(Config, current_app.extensions["config"])
