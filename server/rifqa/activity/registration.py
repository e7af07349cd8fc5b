from flask import Flask

from rifqa.activity import routes
from rifqa.core.api import register_blueprints


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
