from typing import Any

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.core.pagination import Page, PageQuerySchema
from rifqa.wallet import ledger, overview, schemas, withdrawals
from rifqa.wallet.models import WalletTransaction, Withdrawal

blueprint = Blueprint("wallet", __name__)


@blueprint.get("/wallet")
@authorize()
@blueprint.response(200, schemas.BalanceSchema)
def get_balance() -> ledger.Balance:
    return ledger.get_balance(get_current_user().id)


@blueprint.get("/wallet/overview")
@authorize()
@blueprint.response(200, schemas.WalletOverviewSchema)
def get_wallet_overview() -> overview.WalletOverview:
    return overview.get_overview(get_current_user())


@blueprint.get("/wallet/transactions")
@authorize()
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.WalletTransactionPageSchema)
def list_wallet_transactions(query: dict[str, Any]) -> Page[WalletTransaction]:
    return overview.list_transactions(get_current_user(), **query)


@blueprint.post("/wallet/withdrawals")
@authorize()
@blueprint.arguments(schemas.WithdrawalRequestSchema)
@blueprint.response(201, schemas.WithdrawalSchema)
def request_withdrawal(body: dict[str, Any]) -> Withdrawal:
    request = withdrawals.WithdrawalRequest(**body)
    return withdrawals.request_withdrawal(get_current_user(), request)
