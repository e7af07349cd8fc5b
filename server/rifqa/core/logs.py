"""Request ids, and the production log format: one JSON object per line.

A line never holds a URL, a header, a body or an exception's message, because those can contain a
code, a token, a signature or a user's text.
"""

import json
import logging
import re
import time
import traceback
from datetime import UTC, datetime
from typing import Any
from uuid import UUID, uuid4

import psycopg
from celery import Task, current_task, signals
from flask import Flask, Response, g, has_request_context, request
from sqlalchemy import inspect

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **get_context_fields(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exceptions"] = describe_exceptions(record.exc_info[1])
        return json.dumps(entry, default=str)


def get_context_fields() -> dict[str, Any]:
    if has_request_context():
        return {"requestId": g.get("request_id")}
    return {"task": current_task.name, "taskId": current_task.request.id} if current_task else {}


def describe_exceptions(error: BaseException | None) -> list[dict[str, Any]]:
    """Return the type and stack of `error` and of each of its causes."""
    if error is None:
        return []
    description: dict[str, Any] = {
        "type": type(error).__name__,
        "stack": [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error):
        description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
    return [description, *describe_exceptions(error.__cause__ or error.__context__)]


def configure_json_logs(level: str) -> None:
    """Write every logger's records to standard error, in the API, the worker and beat."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    # At lower levels these log URLs, task arguments or exception messages.
    for name in ("celery.app.trace", "celery.worker.strategy", "urllib3"):
        logging.getLogger(name).setLevel(logging.CRITICAL)
    # Without a level, each of these adds a plain-text handler. At INFO they log packets.
    for name in ("socketio.server", "engineio.server"):
        logging.getLogger(name).setLevel(logging.ERROR)
    # Celery installs no handler of its own when this signal has a receiver.
    signals.setup_logging.connect(lambda **_: None, weak=False)
    signals.task_failure.connect(log_task_failure)


def log_task_failure(sender: "Task[..., Any]", exception: BaseException, **_: Any) -> None:
    logger.error("Task %s failed", sender.name, exc_info=exception)


def configure_request_logs(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(finish_request)


def start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_valid = REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
    g.request_id = proxy_request_id if is_valid else uuid4().hex
    g.request_start_time = time.perf_counter()


def finish_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    if request.blueprint != "health" or response.status_code != 200:
        fields = {
            "method": request.method,
            "route": request.url_rule and request.url_rule.rule,
            "status": response.status_code,
            "errorCode": g.get("error_code"),
            "durationMs": round((time.perf_counter() - g.request_start_time) * 1000, 1),
            "userId": get_user_id(),
        }
        logger.info("Request finished", extra={"fields": fields})
    return response


def get_user_id() -> UUID | None:
    """Read the signed-in user's identity key, which needs no query after a rollback."""
    return inspect(g.user).identity[0] if "user" in g else None
