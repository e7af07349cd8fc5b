from rifqa.core.schemas import Choice, RequestSchema, Text
from rifqa.moderation.accounts import AccountAction


class AccountActionRequestSchema(RequestSchema):
    action = Choice(AccountAction, required=True)
    reason = Text(500, required=True)
