"""A card processor that implements the documented protocol, with a hosted payment page."""

import logging
from collections.abc import Callable
from threading import Thread
from typing import Any

from babel.numbers import get_currency_precision
from flask import Flask, abort, render_template, request
from werkzeug.serving import BaseWSGIServer, make_server

from dev.stand_ins.charges import ChargeStore


def create_processor_app(charges: ChargeStore, public_host: str) -> Flask:
    app = Flask(__name__)

    def get_charge(charge_id: str) -> dict[str, Any]:
        return charges.find(charge_id) or abort(404)

    def serialize_charge(charge: dict[str, Any]) -> dict[str, Any]:
        port = request.environ["SERVER_PORT"]
        checkout_url = f"http://{public_host}:{port}/checkout/{charge['id']}"
        return {"id": charge["id"], "status": charge["status"], "checkoutUrl": checkout_url}

    @app.post("/payments")
    def create_payment() -> dict[str, Any]:
        return serialize_charge(
            charges.create(request.headers["Idempotency-Key"], request.get_json())
        )

    @app.get("/payments/<charge_id>")
    def get_payment(charge_id: str) -> dict[str, Any]:
        return serialize_charge(get_charge(charge_id))

    @app.post("/payments/<charge_id>/refund")
    def refund_payment(charge_id: str) -> dict[str, Any]:
        charges.refund(charge_id)
        return serialize_charge(get_charge(charge_id))

    @app.route("/checkout/<charge_id>", methods=["GET", "POST"])
    def show_checkout(charge_id: str) -> str:
        charge = get_charge(charge_id)
        if request.form.get("status") in ("captured", "pending", "declined"):
            charges.settle(charge["idempotency_key"], request.form["status"])
        decimals = get_currency_precision(charge["currency"])
        amount = f"{charge['amount_minor'] / 10**decimals:,.{decimals}f}"
        return render_template("checkout.html", charge=get_charge(charge_id), amount=amount)

    return app


def start_http_server(app: Callable[..., Any], host: str, port: int) -> BaseWSGIServer:
    """Serve `app` on a daemon thread. Port 0 selects a free port."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = make_server(host, port, app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    return server
