"""Random sequences of purchases, faults and decisions, with the money checked after each step."""

from collections import Counter
from datetime import timedelta

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from rifqa.bookings.models import Booking
from rifqa.core.clock import get_now
from rifqa.core.database import db
from rifqa.core.tasks import celery
from rifqa.disputes.resolution import refund_dispute, reject_dispute
from rifqa.payments import interventions
from rifqa.payments.models import IS_REFUND_STALLED, Payment
from rifqa.payments.refunds import process_refunds
from rifqa.payments.tasks import review_payments
from rifqa.trips.lifecycle import cancel_trip_with_refund
from rifqa.wallet.ledger import get_balance
from rifqa.wallet.withdrawals import pay_withdrawal, reject_withdrawal
from tests.support.accounting import classify_purchases, compute_account
from tests.support.api import run_job
from tests.support.database import delete_all_rows
from tests.support.marketplace import Marketplace, attempt_as_moderator
from tests.support.money import open_dispute, request_withdrawal
from tests.support.processor import FAULTS, OPERATIONS

KINDS = ["visit", "transport", "order", "premium"]
MONEY_DOMAINS = ("bookings", "orders", "payments")
# Keeps a capture, and the queries that follow it, inside the seven-day late-capture window.
MAX_CAPTURE_DELAY = timedelta(days=3)
# Keeps a run inside the lifetime of its sessions.
MAX_RUN_DURATION = timedelta(days=60)

kinds = st.sampled_from(KINDS)
methods = st.sampled_from(["card", "wallet"])
owner_indexes = st.integers(0, 1)


class MoneyMachine(RuleBasedStateMachine):
    purchases = Bundle("purchases")

    def __init__(self, charges, processor, clock, observed):
        super().__init__()
        delete_all_rows()
        charges.clear()
        processor.clear_faults()
        self.charges = charges
        self.processor = processor
        self.clock = clock
        self.observed = observed
        self.market = Marketplace()
        self.all_purchases = []
        self.dispute_ids, self.withdrawal_ids = [], []
        self.end_at = get_now() + MAX_RUN_DURATION

    @initialize(target=purchases, open_kind=kinds, disputed_kinds=st.sets(kinds, max_size=3))
    def create_history(self, open_kind, disputed_kinds):
        """Start with wallet credit and fulfilled purchases, which random steps rarely reach."""
        refunded = self.start_purchase(0, "visit", "card", 50, "captured")
        self.cancel_as_owner(refunded, to_wallet=True)
        fulfilled = [self.start_purchase(1, kind, "card", 3, "captured") for kind in KINDS]
        for purchase in fulfilled:
            self.respond_as_provider(purchase, "accept")
        for purchase in fulfilled:
            self.fulfil_purchase(purchase, is_no_show=False)
            if purchase.kind in disputed_kinds:
                self.report_problem(purchase)
        return multiple(self.start_purchase(0, open_kind, "card", 3, "captured"), *fulfilled)

    def start_purchase(self, owner_index, kind, method, lead_hours, charge_status):
        purchase = self.market.check_out(self.market.owners[owner_index], kind, method, lead_hours)
        if purchase:
            self.all_purchases.append(purchase)
            self.settle_charge(purchase, charge_status, is_queried=True)
        return purchase

    @rule(
        target=purchases,
        owner_index=owner_indexes,
        kind=kinds,
        method=methods,
        lead_hours=st.sampled_from([3, 50]),
        charge_status=st.sampled_from(["captured", "pending", "initiated", "declined"]),
    )
    def check_out(self, **choices):
        purchase = self.start_purchase(**choices)
        return purchase or multiple()

    @rule(
        purchase=purchases,
        status=st.sampled_from(["captured", "pending", "declined"]),
        is_queried=st.booleans(),
    )
    def settle_charge(self, purchase, status, is_queried):
        if purchase.method == "card" and get_now() < purchase.created_at + MAX_CAPTURE_DELAY:
            self.charges.settle(purchase.payment_id, status)
        if is_queried:
            assert purchase.client.get(f"/payments/{purchase.payment_id}").status_code == 200

    @rule(purchase=purchases, to_wallet=st.booleans())
    def cancel_as_owner(self, purchase, to_wallet):
        actions = ["cancel"] if purchase.kind == "order" else ["cancel_request", "cancel"]
        for action in actions if purchase.path else []:
            self.market.attempt_action(purchase.client, purchase, action, refundToWallet=to_wallet)

    @rule(purchase=purchases, action=st.sampled_from(["accept", "decline", "cancel_by_provider"]))
    def respond_as_provider(self, purchase, action):
        if purchase.path:
            self.market.attempt_action(self.market.provider, purchase, action)

    @rule(purchase=purchases, is_no_show=st.booleans())
    def fulfil_purchase(self, purchase, is_no_show):
        self.respond_as_provider(purchase, "accept")
        start_at = db.session.scalar(
            select(Booking.start_at).where(Booking.payment_id == purchase.payment_id)
        )
        if start_at:
            self.clock.move_to(max(get_now(), start_at + timedelta(minutes=15)))
        if purchase.kind == "visit":
            action = "no_show" if is_no_show else "complete"
            self.market.attempt_action(self.market.provider, purchase, action)
        self.market.attempt_trip_actions(purchase, ["take", "pick_up", "deliver"])

    @rule(purchase=purchases)
    def fail_trip(self, purchase):
        self.respond_as_provider(purchase, "accept")
        self.market.attempt_trip_actions(purchase, ["take", "pick_up", "fail"])
        if trip_id := self.market.find_trip_id(purchase):
            attempt_as_moderator(cancel_trip_with_refund, trip_id, "Undeliverable.")

    @rule(purchase=purchases)
    def report_problem(self, purchase):
        response = open_dispute(purchase.client, purchase.payment_id)
        assert response.status_code in (201, 404, 409), response.json
        if response.status_code == 201:
            self.dispute_ids.append(response.json["dispute"]["id"])

    @precondition(lambda self: self.dispute_ids)
    @rule(decide=st.sampled_from([refund_dispute, reject_dispute]))
    def decide_disputes(self, decide):
        while self.dispute_ids:
            attempt_as_moderator(decide, self.dispute_ids.pop(), "Reviewed.")

    @rule(excess_minor=st.sampled_from([0, -1000, 1]))
    def withdraw_balances(self, excess_minor):
        for client in self.market.clients:
            amount_minor = get_balance(client.user.id).withdrawable_minor + excess_minor
            response = request_withdrawal(client, amount_minor)
            assert response.status_code in (201, 403, 422), response.json
            if response.status_code == 201:
                self.withdrawal_ids.append(response.json["id"])

    @precondition(lambda self: self.withdrawal_ids)
    @rule(decide=st.sampled_from([pay_withdrawal, reject_withdrawal]))
    def decide_withdrawals(self, decide):
        while self.withdrawal_ids:
            attempt_as_moderator(decide, self.withdrawal_ids.pop(), "FT123")

    @rule(
        purchase=purchases,
        intervene=st.sampled_from([interventions.confirm_payment, interventions.reject_payment]),
    )
    def decide_review(self, purchase, intervene):
        attempt_as_moderator(intervene, purchase.payment_id)

    @rule(
        intervene=st.sampled_from(
            [interventions.retry_refund, interventions.redirect_refund_to_wallet]
        )
    )
    def resolve_stalled_refunds(self, intervene):
        for payment_id in db.session.scalars(select(Payment.id).where(IS_REFUND_STALLED)).all():
            attempt_as_moderator(intervene, payment_id)

    @rule(
        operation=st.sampled_from(OPERATIONS),
        fault=st.sampled_from(FAULTS),
        call_count=st.integers(1, 3),
    )
    def inject_fault(self, operation, fault, call_count):
        self.processor.fail_next(operation, fault, call_count)

    @precondition(lambda self: get_now() < self.end_at)
    @rule(minutes=st.sampled_from([73 * 60, 16, 61, 25 * 60]))
    def advance_time(self, minutes):
        self.clock.shift(timedelta(minutes=minutes))
        if minutes > 24 * 60:
            self.processor.faults["get_charge"].clear()
        for entry in celery.conf.beat_schedule.values():
            if entry["task"].split(".")[1] in MONEY_DOMAINS:
                run_job(celery.tasks[entry["task"]])

    @invariant()
    def check_money_is_conserved(self):
        account = compute_account(self.all_purchases, self.charges)
        balances = [get_balance(client.user.id) for client in self.market.clients]

        assert account.captured_minor == (
            account.card_refunds_minor
            + sum(balance.total_minor for balance in balances)
            + account.payouts_minor
            + account.revenue_minor
            + account.held_minor
            + account.owed_minor
        ), (account, balances)
        assert all(min(item.pending_minor, item.withdrawable_minor) >= 0 for item in balances)

    def teardown(self):
        """After the processor recovers and all cases are decided, nothing is owed to anyone."""
        self.processor.clear_faults()
        self.decide_disputes(refund_dispute)
        self.resolve_stalled_refunds(interventions.retry_refund)
        self.clock.shift(timedelta(hours=1))
        run_job(review_payments)
        run_job(process_refunds)
        self.clock.shift(timedelta(hours=72))
        self.withdraw_balances(excess_minor=0)
        self.decide_withdrawals(pay_withdrawal)

        self.check_money_is_conserved()
        account = compute_account(self.all_purchases, self.charges)
        assert account.owed_minor == 0
        balances = [get_balance(client.user.id) for client in self.market.clients]
        assert all(item.total_minor == item.withdrawable_minor for item in balances)
        outcomes = classify_purchases(self.all_purchases)
        self.observed.update((item.kind, outcomes[item.payment_id]) for item in self.all_purchases)


def test_money_is_conserved(charges, processor, clock, config, monkeypatch):
    # With two attempts, the injected faults also stall refunds.
    monkeypatch.setattr(config, "max_refund_attempts", 2)
    observed = Counter()

    run_state_machine_as_test(
        lambda: MoneyMachine(charges, processor, clock, observed),
        settings=settings(max_examples=9, stateful_step_count=50),
    )

    # A run that reached none of an outcome would prove nothing about it.
    assert {outcome for _, outcome in observed} == {"open", "fulfilled", "reversed", "void"}
