from flask import Flask

from rifqa.core.api import register_blueprints
from rifqa.reels import comment_routes, routes


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint, comment_routes.blueprint)
