"""Finds records from what a customer quotes: a number, a phone, an e-mail or a business name."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from marshmallow import ValidationError
from sqlalchemy import select, union_all
from sqlalchemy.orm import joinedload

from rifqa.accounts.identifiers import is_email, normalize_identifier
from rifqa.accounts.models import User
from rifqa.bookings.models import Booking
from rifqa.core.database import db
from rifqa.core.text import normalize_search_text, normalize_token
from rifqa.moderation.accounts import select_accounts
from rifqa.moderation.purchases import Purchase, load_purchases
from rifqa.orders.models import Order
from rifqa.payments.models import Payment
from rifqa.providers.models import Provider

MAX_LISTING_COUNT = 20
MIN_NAME_LENGTH = 3
# One run of digits with any prefix, as in "#10001" or "Order #50001".
NUMBER_PATTERN = re.compile(r"[^0-9]*([0-9]{1,12})\W*")


@dataclass(frozen=True)
class LookupResult:
    accounts: Sequence[User]
    purchases: Sequence[Purchase]
    listings: Sequence[Provider]


def find_records(query: str) -> LookupResult:
    if is_email(query):
        return LookupResult(find_accounts(query), [], [])
    return LookupResult(find_accounts(query), find_purchases(query), find_listings(query))


def find_accounts(query: str) -> Sequence[User]:
    try:
        identifier = normalize_identifier(query)
    except ValidationError:
        return []
    column = User.email if is_email(identifier) else User.phone
    return db.session.scalars(select_accounts().where(column == identifier)).all()


def find_purchases(query: str) -> list[Purchase]:
    """A booking and an order can have the same number, so both are returned."""
    match = NUMBER_PATTERN.fullmatch(normalize_token(query))
    if match is None:
        return []
    payment_ids = union_all(
        select(Booking.payment_id).where(Booking.number == int(match[1])),
        select(Order.payment_id).where(Order.number == int(match[1])),
    )
    payments = db.session.scalars(select(Payment).where(Payment.id.in_(payment_ids))).all()
    return load_purchases(payments)


def find_listings(query: str) -> Sequence[Provider]:
    """Include the suspended and unpublished listings, which the public search omits."""
    text = normalize_search_text(query)
    if len(text) < MIN_NAME_LENGTH:
        return []
    return db.session.scalars(
        select(Provider)
        .where(Provider.search_text.like(f"%{text}%"))
        .options(joinedload(Provider.cover))
        .order_by(Provider.created_at.desc(), Provider.id)
        .limit(MAX_LISTING_COUNT)
    ).all()
