from flask import Flask

from rifqa.core.api import register_blueprints
from rifqa.products import routes


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
