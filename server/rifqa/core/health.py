from flask_smorest import Blueprint

from rifqa.core.api import allow_anonymous
from rifqa.core.rate_limits import limiter

blueprint = Blueprint("health", __name__)
limiter.exempt(blueprint)


@blueprint.get("/health/live")
@allow_anonymous
@blueprint.response(200)
def get_liveness() -> dict[str, str]:
    return {"status": "ok"}
