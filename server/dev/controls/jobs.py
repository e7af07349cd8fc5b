from flask import Blueprint

from rifqa.core.tasks import celery

blueprint = Blueprint("jobs", __name__)


@blueprint.post("/jobs/<name>")
def enqueue_job(name: str) -> tuple[str, int]:
    """Send the scheduled task `name` to the worker now."""
    celery.send_task(celery.conf.beat_schedule[name]["task"])
    return "", 202
