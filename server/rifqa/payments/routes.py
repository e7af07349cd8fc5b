from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.payments import settlement
from rifqa.payments.models import Payment
from rifqa.payments.schemas import PaymentSchema

blueprint = Blueprint("payments", __name__)


@blueprint.get("/payments/<uuid:id>")
@authorize()
@blueprint.response(200, PaymentSchema)
def get_payment(id: UUID) -> Payment:
    return settlement.get_current_payment(get_current_user(), id)
