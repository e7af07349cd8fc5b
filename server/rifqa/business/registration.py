from flask import Flask

from rifqa.business import routes
from rifqa.core.api import register_blueprints


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
