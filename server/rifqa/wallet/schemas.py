from marshmallow import fields

from rifqa.core.schemas import ResponseSchema


class BalanceSchema(ResponseSchema):
    total_minor = fields.Integer()
    pending_minor = fields.Integer()
    withdrawable_minor = fields.Integer()
