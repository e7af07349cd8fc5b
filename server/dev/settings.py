"""Development defaults. API_PORT also fixes the stand-ins' ports, so several stacks can coexist."""

import os
from pathlib import Path

from sqlalchemy import make_url

from rifqa.core.config import Config

HOST = os.environ.get("DEV_HOST", "127.0.0.1")
BIND_HOST = "127.0.0.1" if HOST == "127.0.0.1" else "0.0.0.0"
API_PORT = int(os.environ.get("API_PORT", "8000"))
PROCESSOR_PORT = API_PORT + 1
SMTP_PORT = API_PORT + 2
PREVIEW_PORT = API_PORT + 3
PREVIEW_ORIGINS = [f"http://{host}:{PREVIEW_PORT}" for host in ("127.0.0.1", "localhost")]

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///rifqa")
DATABASE_NAME = make_url(DATABASE_URL).database or "rifqa"
DATA_DIRECTORY = Path(__file__).parents[1] / ".data" / DATABASE_NAME
CHARGES_PATH = DATA_DIRECTORY / "charges.sqlite"


def build_dev_config() -> Config:
    return Config(
        database_url=DATABASE_URL,
        redis_url=os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"),
        redis_key_prefix=DATABASE_NAME,
        secret_key="development-only-secret-key-0123456789",
        public_url=f"http://{HOST}:{API_PORT}",
        media_directory=DATA_DIRECTORY / "media",
        support_email="support@example.com",
        socket_allowed_origins=PREVIEW_ORIGINS,
        mail_server="127.0.0.1",
        mail_port=SMTP_PORT,
        mail_use_tls=False,
        mail_default_sender="Rifqa <no-reply@example.com>",
        payment_processor_url=f"http://127.0.0.1:{PROCESSOR_PORT}",
        # Every developer, test and preview tab shares the loopback address.
        request_rate_limit="60000/minute",
        request_code_rate_limit="600/minute",
        verify_code_rate_limit="600/minute",
    )
