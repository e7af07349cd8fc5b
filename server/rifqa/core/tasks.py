"""Celery. A task is idempotent and finds its work in PostgreSQL, so a lost message is harmless."""

import logging
from collections.abc import Callable
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Celery, Task
from flask import Flask, has_app_context
from sqlalchemy import Select

from rifqa.core.config import Config
from rifqa.core.database import db, rollback, run_after_commit
from rifqa.core.redis import build_timeout_options

logger = logging.getLogger(__name__)


class FlaskTask(Task):  # type: ignore[type-arg]
    flask_app: Flask

    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        if has_app_context():
            return self.run(*args, **kwargs)
        with self.flask_app.app_context():
            return self.run(*args, **kwargs)


celery = Celery("rifqa", task_cls=FlaskTask)


def configure_celery(app: Flask, config: Config) -> None:
    FlaskTask.flask_app = app
    celery.conf.update(
        broker_url=config.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{config.redis_key_prefix}:",
            "max_retries": 0,
            **build_timeout_options(config),
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        task_time_limit=600,
        worker_prefetch_multiplier=1,
    )


def schedule_task(task: "Task[..., Any]", every: timedelta) -> None:
    """Add `task` to the beat schedule under its function name."""
    celery.conf.beat_schedule[task.name.rpartition(".")[2]] = {
        "task": task.name,
        "schedule": every,
        "options": {"expires": every.total_seconds()},
    }


def enqueue_after_commit(task: "Task[..., Any]", *args: Any) -> None:
    run_after_commit(lambda: task.delay(*args))


def process_each(id_statement: Select[UUID], process: Callable[[UUID], object]) -> None:
    """Call `process` for each selected id. A failed row is logged and does not stop the others."""
    for row_id in db.session.scalars(id_statement).all():
        try:
            process(row_id)
        except Exception:
            logger.exception("%s failed for id %s", process.__name__, row_id)
        finally:
            rollback()
