"""Test controls under /dev/. Each module of this package that defines `blueprint` is mounted."""

import importlib
import pkgutil
from ipaddress import ip_address
from pathlib import Path

from flask import Blueprint, Flask, abort, request


def register_controls(app: Flask) -> None:
    controls = Blueprint("dev", __name__, url_prefix="/dev")
    controls.before_request(reject_remote_caller)
    for module_info in pkgutil.iter_modules([str(Path(__file__).parent)], f"{__package__}."):
        module = importlib.import_module(module_info.name)
        if hasattr(module, "blueprint"):
            controls.register_blueprint(module.blueprint)
    app.register_blueprint(controls)


def reject_remote_caller() -> None:
    if not ip_address(request.remote_addr or "").is_loopback:
        abort(404)
