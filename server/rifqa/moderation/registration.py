from flask import Flask

from rifqa.core.api import register_blueprints
from rifqa.moderation import commands, routes


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
    app.cli.add_command(commands.create_moderator)
    app.cli.add_command(commands.suspend_moderator)
