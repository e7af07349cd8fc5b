from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.audit import service as audit
from rifqa.audit.models import AuditEntry
from rifqa.core.pagination import Page, PageQuerySchema
from rifqa.moderation import (
    accounts,
    couriers,
    listings,
    lookup,
    money,
    purchases,
    queues,
    trips,
    withdrawals,
)
from rifqa.moderation import request_schemas as requests
from rifqa.moderation import response_schemas as responses
from rifqa.moderation.queues import Queue
from rifqa.providers.models import Provider
from rifqa.trips.models import Trip
from rifqa.wallet.models import Withdrawal

blueprint = Blueprint("moderation", __name__, url_prefix="/moderation")


@blueprint.get("/counts")
@authorize(Role.MODERATOR)
@blueprint.response(200, responses.QueueCountsSchema)
def count_queues() -> dict[str, int]:
    return queues.count_queues()


@blueprint.get("/payments")
@authorize(Role.MODERATOR)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, responses.PurchasePageSchema)
def list_payments_in_review(query: dict[str, Any]) -> Page[purchases.Purchase]:
    return queues.list_purchases(Queue.PAYMENTS, **query)


@blueprint.get("/refunds")
@authorize(Role.MODERATOR)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, responses.PurchasePageSchema)
def list_failed_refunds(query: dict[str, Any]) -> Page[purchases.Purchase]:
    return queues.list_purchases(Queue.REFUNDS, **query)


@blueprint.get("/payments/<uuid:id>")
@authorize(Role.MODERATOR)
@blueprint.response(200, responses.PurchaseDetailSchema)
def get_purchase(id: UUID) -> purchases.PurchaseDetail:
    return purchases.get_purchase_detail(id)


@blueprint.post("/payments/<uuid:id>/actions")
@authorize(Role.MODERATOR)
@blueprint.arguments(requests.PaymentDecisionRequestSchema)
@blueprint.response(204)
def decide_payment(body: dict[str, Any], id: UUID) -> None:
    money.decide_payment(get_current_user(), id, **body)


@blueprint.get("/withdrawals")
@authorize(Role.MODERATOR)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, responses.RequestedWithdrawalPageSchema)
def list_requested_withdrawals(query: dict[str, Any]) -> Page[queues.WithdrawalCase]:
    return queues.list_withdrawals(get_current_user(), **query)


@blueprint.post("/withdrawals/<uuid:id>/claim")
@authorize(Role.MODERATOR)
@blueprint.response(200, responses.ClaimedWithdrawalSchema)
def claim_withdrawal(id: UUID) -> Withdrawal:
    return withdrawals.claim_withdrawal(get_current_user(), id)


@blueprint.post("/withdrawals/<uuid:id>/release")
@authorize(Role.MODERATOR)
@blueprint.arguments(requests.ModerationReasonSchema)
@blueprint.response(204)
def release_withdrawal(body: dict[str, Any], id: UUID) -> None:
    withdrawals.release_withdrawal(get_current_user(), id, **body)


@blueprint.post("/withdrawals/<uuid:id>/take-over")
@authorize(Role.MODERATOR)
@blueprint.arguments(requests.ModerationReasonSchema)
@blueprint.response(204)
def take_over_withdrawal(body: dict[str, Any], id: UUID) -> None:
    withdrawals.take_over_withdrawal(get_current_user(), id, **body)


@blueprint.post("/withdrawals/<uuid:id>/pay")
@authorize(Role.MODERATOR)
@blueprint.arguments(requests.BankTransferRequestSchema)
@blueprint.response(204)
def pay_withdrawal(body: dict[str, Any], id: UUID) -> None:
    withdrawals.pay_withdrawal(get_current_user(), id, **body)


@blueprint.post("/withdrawals/<uuid:id>/reject")
@authorize(Role.MODERATOR)
@blueprint.arguments(requests.ModerationReasonSchema)
@blueprint.response(204)
def reject_withdrawal(body: dict[str, Any], id: UUID) -> None:
    withdrawals.reject_withdrawal(get_current_user(), id, **body)


@blueprint.get("/disputes")
@authorize(Role.MODERATOR)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, responses.DisputeCasePageSchema)
def list_open_disputes(query: dict[str, Any]) -> Page[queues.DisputeCase]:
    return queues.list_disputes(**query)


@blueprint.post("/disputes/<uuid:id>/actions")
@authorize(Role.MODERATOR)
@blueprint.arguments(requests.DisputeDecisionRequestSchema)
@blueprint.response(204)
def decide_dispute(body: dict[str, Any], id: UUID) -> None:
    money.decide_dispute(get_current_user(), id, **body)


@blueprint.get("/trips/failed")
@authorize(Role.MODERATOR)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, responses.QueuedTripPageSchema)
def list_failed_trips(query: dict[str, Any]) -> Page[Trip]:
    return queues.list_trips(Queue.FAILED_TRIPS, **query)


@blueprint.get("/trips/unassigned")
@authorize(Role.MODERATOR)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, responses.QueuedTripPageSchema)
def list_unassigned_trips(query: dict[str, Any]) -> Page[Trip]:
    return queues.list_trips(Queue.UNASSIGNED_TRIPS, **query)


@blueprint.post("/trips/<uuid:id>/assign")
@authorize(Role.MODERATOR)
@blueprint.arguments(requests.TripAssignmentRequestSchema)
@blueprint.response(204)
def assign_trip(body: dict[str, Any], id: UUID) -> None:
    trips.assign_trip(get_current_user(), id, **body)


@blueprint.post("/trips/<uuid:id>/cancel")
@authorize(Role.MODERATOR)
@blueprint.arguments(requests.ModerationReasonSchema)
@blueprint.response(204)
def cancel_trip(body: dict[str, Any], id: UUID) -> None:
    trips.cancel_trip(get_current_user(), id, **body)


@blueprint.get("/couriers")
@authorize(Role.MODERATOR)
@blueprint.arguments(requests.CourierQuerySchema, location="query")
@blueprint.response(200, responses.CourierPageSchema)
def list_couriers(query: dict[str, Any]) -> Page[couriers.Courier]:
    return couriers.list_couriers(**query)


@blueprint.post("/couriers")
@authorize(Role.MODERATOR)
@blueprint.arguments(requests.CourierInvitationRequestSchema)
@blueprint.response(201, responses.InvitationSchema)
def invite_courier(body: dict[str, Any]) -> couriers.Invitation:
    return couriers.invite_courier(get_current_user(), **body)


@blueprint.get("/listings")
@authorize(Role.MODERATOR)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, responses.ModeratedListingPageSchema)
def list_unverified_listings(query: dict[str, Any]) -> Page[Provider]:
    return queues.list_listings(**query)


@blueprint.post("/listings/<uuid:id>/actions")
@authorize(Role.MODERATOR)
@blueprint.arguments(requests.ListingActionRequestSchema)
@blueprint.response(204)
def perform_listing_action(body: dict[str, Any], id: UUID) -> None:
    listings.perform_listing_action(get_current_user(), id, **body)


@blueprint.get("/accounts/<uuid:id>")
@authorize(Role.MODERATOR)
@blueprint.response(200, responses.AccountDetailSchema)
def get_account(id: UUID) -> accounts.AccountDetail:
    return accounts.get_account_detail(id)


@blueprint.post("/accounts/<uuid:id>/actions")
@authorize(Role.MODERATOR)
@blueprint.arguments(requests.AccountActionRequestSchema)
@blueprint.response(204)
def perform_account_action(body: dict[str, Any], id: UUID) -> None:
    accounts.perform_account_action(get_current_user(), id, **body)


@blueprint.post("/accounts/<uuid:id>/premium")
@authorize(Role.MODERATOR)
@blueprint.arguments(requests.PremiumGrantRequestSchema)
@blueprint.response(204)
def grant_premium(body: dict[str, Any], id: UUID) -> None:
    money.grant_premium(get_current_user(), id, **body)


@blueprint.get("/lookup")
@authorize(Role.MODERATOR)
@blueprint.arguments(requests.LookupQuerySchema, location="query")
@blueprint.response(200, responses.LookupResultSchema)
def find_records(query: dict[str, Any]) -> lookup.LookupResult:
    return lookup.find_records(**query)


@blueprint.get("/audit")
@authorize(Role.MODERATOR)
@blueprint.arguments(requests.AuditQuerySchema, location="query")
@blueprint.response(200, responses.AuditEntryPageSchema)
def list_audit_entries(query: dict[str, Any]) -> Page[AuditEntry]:
    return audit.list_audit_entries(**query)
