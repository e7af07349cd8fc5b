"""Only moderators receive these. They include contact details and whole IBANs."""

from marshmallow import fields

from rifqa.accounts.models import Role
from rifqa.audit.models import AuditAction
from rifqa.bookings.models import BookingStatus
from rifqa.core.pagination import build_page_schema
from rifqa.core.schemas import Choice, Instant, Localized, ResponseSchema, ZonedInstant
from rifqa.core.state_machine import Actor
from rifqa.disputes.models import DisputeCategory, DisputeStatus
from rifqa.media.schemas import PersonSchema
from rifqa.moderation.accounts import AccountAction
from rifqa.moderation.listings import ListingAction
from rifqa.moderation.withdrawals import WithdrawalAction
from rifqa.orders.models import OrderStatus
from rifqa.payments.schemas import PaymentSchema
from rifqa.providers.schemas import ProviderSummarySchema
from rifqa.trips.schemas import TripSchema
from rifqa.wallet.schemas import BalanceSchema, BankAccountSchema


class QueueCountsSchema(ResponseSchema):
    payments = fields.Integer()
    withdrawals = fields.Integer()
    refunds = fields.Integer()
    disputes = fields.Integer()
    failed_trips = fields.Integer()
    unassigned_trips = fields.Integer()
    listings = fields.Integer()


class AccountSchema(PersonSchema):
    role = Choice(Role, allow_none=True)
    phone = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    active_discount_percent = fields.Integer()
    is_premium = fields.Boolean()
    premium_until = Instant(allow_none=True)
    created_at = Instant()
    suspended_at = Instant(allow_none=True)
    deleted_at = Instant(allow_none=True)
    is_closing = fields.Boolean()


class ModeratedListingSchema(ProviderSummarySchema):
    user_id = fields.UUID()
    address = Localized(allow_none=True)
    is_listed = fields.Boolean()
    is_verified = fields.Boolean()
    created_at = Instant()
    suspended_at = Instant(allow_none=True)


class PurchasedBookingSchema(ResponseSchema):
    number = fields.Integer()
    status = Choice(BookingStatus)
    start_at = ZonedInstant()


class PurchasedOrderSchema(ResponseSchema):
    number = fields.Integer()
    status = Choice(OrderStatus)


class PurchaseSchema(ResponseSchema):
    id = fields.UUID(attribute="payment.id")
    title = Localized(attribute="payment.description")
    created_at = Instant(attribute="payment.created_at")
    processor_reference = fields.String(attribute="payment.processor_reference", allow_none=True)
    refund_attempt_count = fields.Integer(attribute="payment.refund_attempt_count")
    is_refund_stalled = fields.Boolean(attribute="payment.is_refund_stalled")
    payment = fields.Nested(PaymentSchema)
    payer = fields.Nested(AccountSchema)
    provider = fields.Nested(ModeratedListingSchema, allow_none=True)
    booking = fields.Nested(PurchasedBookingSchema, allow_none=True)
    order = fields.Nested(PurchasedOrderSchema, allow_none=True)


class PurchaseEventSchema(ResponseSchema):
    status = fields.String(metadata={"enum": sorted(map(str, {*BookingStatus, *OrderStatus}))})
    actor = Choice(Actor)
    reason = fields.String(allow_none=True)
    created_at = Instant()


class ModeratedDisputeSchema(ResponseSchema):
    id = fields.UUID()
    category = Choice(DisputeCategory)
    text = fields.String(allow_none=True)
    status = Choice(DisputeStatus)
    decision_reason = fields.String(allow_none=True)
    created_at = Instant()


class PurchaseDetailSchema(ResponseSchema):
    purchase = fields.Nested(PurchaseSchema)
    timeline = fields.Nested(PurchaseEventSchema, many=True)
    dispute = fields.Nested(ModeratedDisputeSchema, allow_none=True)


class DisputeCaseSchema(ResponseSchema):
    id = fields.UUID(attribute="dispute.id")
    dispute = fields.Nested(ModeratedDisputeSchema)
    purchase = fields.Nested(PurchaseSchema)


class ClaimantSchema(ResponseSchema):
    name = fields.String(allow_none=True)


class RequestedWithdrawalSchema(ResponseSchema):
    id = fields.UUID(attribute="withdrawal.id")
    amount_minor = fields.Integer(attribute="withdrawal.amount_minor")
    iban_suffix = fields.String(attribute="withdrawal.iban_suffix")
    holder_name = fields.String(attribute="withdrawal.holder_name", allow_none=True)
    is_account_closure = fields.Boolean(attribute="withdrawal.is_account_closure")
    created_at = Instant(attribute="withdrawal.created_at")
    user = fields.Nested(AccountSchema, attribute="withdrawal.user")
    claimant = fields.Nested(ClaimantSchema, attribute="withdrawal.claimant", allow_none=True)
    takeover_at = Instant(allow_none=True)
    allowed_actions = fields.List(Choice(WithdrawalAction))


class ClaimedWithdrawalSchema(BankAccountSchema):
    id = fields.UUID()
    amount_minor = fields.Integer()


class QueuedTripSchema(TripSchema):
    failure_reason = fields.String(allow_none=True)
    picked_up_at = Instant(allow_none=True)
    owner = fields.Nested(AccountSchema)


class CourierSchema(ResponseSchema):
    id = fields.UUID(attribute="account.id")
    account = fields.Nested(AccountSchema)
    active_trip_count = fields.Integer()


class InvitationSchema(ResponseSchema):
    is_delivered = fields.Boolean()


class ListingDetailSchema(ResponseSchema):
    provider = fields.Nested(ModeratedListingSchema)
    allowed_actions = fields.List(Choice(ListingAction))
    upcoming_booking_count = fields.Integer()
    upcoming_order_count = fields.Integer()


class AccountDetailSchema(ResponseSchema):
    account = fields.Nested(AccountSchema)
    allowed_action = Choice(AccountAction, allow_none=True)
    balance = fields.Nested(BalanceSchema)
    listing = fields.Nested(ListingDetailSchema, allow_none=True)
    recent_purchases = fields.Nested(PurchaseSchema, many=True)


class LookupResultSchema(ResponseSchema):
    accounts = fields.Nested(AccountSchema, many=True)
    purchases = fields.Nested(PurchaseSchema, many=True)
    listings = fields.Nested(ModeratedListingSchema, many=True)


class AuditEntrySchema(ResponseSchema):
    id = fields.UUID()
    action = Choice(AuditAction)
    summary = Localized(allow_none=True)
    reason = fields.String(allow_none=True)
    created_at = Instant()
    moderator_name = fields.String(attribute="moderator.name", allow_none=True)
    user = fields.Nested(AccountSchema, allow_none=True)


PurchasePageSchema = build_page_schema(PurchaseSchema)
DisputeCasePageSchema = build_page_schema(DisputeCaseSchema)
RequestedWithdrawalPageSchema = build_page_schema(RequestedWithdrawalSchema)
QueuedTripPageSchema = build_page_schema(QueuedTripSchema)
ModeratedListingPageSchema = build_page_schema(ModeratedListingSchema)
CourierPageSchema = build_page_schema(CourierSchema)
AuditEntryPageSchema = build_page_schema(AuditEntrySchema)
