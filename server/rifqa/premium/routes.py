from typing import Any

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.payments.models import Payment
from rifqa.payments.schemas import PaymentSchema
from rifqa.premium import service
from rifqa.premium.schemas import MembershipSchema, PremiumPurchaseRequestSchema

blueprint = Blueprint("premium", __name__)


@blueprint.get("/premium")
@authorize(Role.OWNER)
@blueprint.response(200, MembershipSchema)
def get_membership() -> service.Membership:
    return service.get_membership(get_current_user())


@blueprint.post("/premium/payments")
@authorize(Role.OWNER)
@blueprint.arguments(PremiumPurchaseRequestSchema)
@blueprint.response(201, PaymentSchema)
def buy_premium(body: dict[str, Any]) -> Payment:
    return service.buy_premium(get_current_user(), **body)
