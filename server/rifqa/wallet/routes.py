from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.wallet import ledger
from rifqa.wallet.schemas import BalanceSchema

blueprint = Blueprint("wallet", __name__)


@blueprint.get("/wallet")
@authorize()
@blueprint.response(200, BalanceSchema)
def get_balance() -> ledger.Balance:
    return ledger.get_balance(get_current_user().id)
