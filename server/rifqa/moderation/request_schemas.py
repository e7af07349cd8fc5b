from marshmallow import fields

from rifqa.accounts.identifiers import Identifier
from rifqa.core.pagination import PageQuerySchema
from rifqa.core.schemas import Choice, RequestSchema, Text, validate_range
from rifqa.moderation.accounts import AccountAction
from rifqa.moderation.listings import ListingAction
from rifqa.moderation.money import DisputeDecision, PaymentDecision


class ModerationReasonSchema(RequestSchema):
    reason = Text(500, required=True)


class PaymentDecisionRequestSchema(ModerationReasonSchema):
    action = Choice(PaymentDecision, required=True)


class DisputeDecisionRequestSchema(ModerationReasonSchema):
    action = Choice(DisputeDecision, required=True)


class ListingActionRequestSchema(ModerationReasonSchema):
    action = Choice(ListingAction, required=True)


class AccountActionRequestSchema(ModerationReasonSchema):
    action = Choice(AccountAction, required=True)


class BankTransferRequestSchema(RequestSchema):
    bank_reference = Text(60, required=True)


class PremiumGrantRequestSchema(ModerationReasonSchema):
    discount_percent = fields.Integer(required=True, strict=True, validate=validate_range(0, 30))
    day_count = fields.Integer(required=True, strict=True, validate=validate_range(1, 366))


class TripAssignmentRequestSchema(ModerationReasonSchema):
    courier_id = fields.UUID(required=True)


class CourierInvitationRequestSchema(ModerationReasonSchema):
    identifier = Identifier(required=True)


class CourierQuerySchema(PageQuerySchema):
    query = Text(100, load_default=None)
    is_assignable = fields.Boolean(load_default=False)


class LookupQuerySchema(RequestSchema):
    query = Text(254, required=True)


class AuditQuerySchema(PageQuerySchema):
    user_id = fields.UUID(load_default=None)
