"""The users and the records that the access table names."""

import re
from dataclasses import dataclass
from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

from sqlalchemy import select

from dev import factories, moderation_factories, shop_factories
from rifqa.accounts.codes import request_code
from rifqa.bookings.models import BookingStatus
from rifqa.chat.conversations import open_conversation
from rifqa.chat.messages import hide_message, send_message
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.core.localization import Language
from rifqa.core.state_machine import Actor
from rifqa.media.files import Rendition, build_signed_url
from rifqa.media.models import MediaKind
from rifqa.media.uploads import start_upload
from rifqa.moderation.withdrawals import TAKEOVER_DELAY
from rifqa.notifications.models import Notification
from rifqa.orders.transitions import OrderAction
from rifqa.payments.models import Payment
from rifqa.pets.models import Vaccination
from rifqa.providers.models import ServiceKind
from rifqa.ratings.visits import rate_visit
from rifqa.reports.models import Report
from rifqa.scheduling.models import ResourceKind, TimeOff
from rifqa.trips.lifecycle import apply_trip_action, assign_trip, lock_trip
from rifqa.trips.models import Trip
from rifqa.trips.transitions import TripAction
from tests.security import actors
from tests.support.api import ApiClient
from tests.support.bookings import parse_riyadh_time
from tests.support.media import create_media
from tests.support.reels import create_comment, create_reel, create_video_row, send_report

PRIVATE_VALUES = {
    "owner_phone": "+966511111111",
    "owner_email": "private-owner@example.com",
    "courier_phone": "+966544444444",
    "medical_notes": "private-medical-notes",
    "building": "private-building",
    "delivered_building": "private-delivered-building",
    "trip_failure_reason": shop_factories.FAILURE_REASON,
    "iban": moderation_factories.IBAN,
    "checkout_url": "https://pay.example.com/private-checkout",
    "dispute_text": "private-dispute-text",
    "time_off_reason": "private-time-off-reason",
    "message_text": "private-message-text",
    "hidden_message_text": "private-hidden-message",
    "hidden_comment_text": "private-hidden-comment",
    "hidden_review_text": "private-hidden-review",
}
UNUSED_EMAIL = "unused@example.com"


@dataclass
class Records:
    clients: dict[actors.Actor, ApiClient]
    # The text of each `{name}` in a rule: mostly the id of a row.
    values: dict[str, str]

    def fill_placeholders(self, template):
        if isinstance(template, dict):
            return {key: self.fill_placeholders(value) for key, value in template.items()}
        if isinstance(template, list):
            return [self.fill_placeholders(value) for value in template]
        return template.format(**self.values) if isinstance(template, str) else template


def create_records(charges, outbox):
    users = create_users()
    rows = users | create_pets_and_addresses(users) | create_businesses(users)
    rows |= create_bookings(rows, charges) | create_orders(rows)
    rows |= create_wallets(rows) | create_messages(rows) | create_posts(rows)
    rows["notification"] = db.session.scalar(
        select(Notification).filter_by(user_id=rows["owner"].id)
    )
    clients = {actor: ApiClient(users.get(actor.name)) for actor in actors.EVERYONE}
    ids = {name: str(row.id) for name, row in rows.items()}
    return Records(clients, ids | sign_photo_url(rows["photo"]) | request_unused_code(outbox))


def create_users():
    users = {actor.name: factories.create_user(actor.role) for actor in actors.SIGNED_IN}
    users["owner"].phone = PRIVATE_VALUES["owner_phone"]
    users["owner"].email = PRIVATE_VALUES["owner_email"]
    users["courier"].phone = PRIVATE_VALUES["courier_phone"]
    commit()
    return users


def create_pets_and_addresses(users):
    owner = users["owner"]
    pet = factories.create_pet(owner, notes=PRIVATE_VALUES["medical_notes"])
    return {
        "pet": pet,
        "unbooked_pet": factories.create_pet(owner),
        "vaccination": factories.save_row(Vaccination(pet_id=pet.id, name="Rabies")),
        "address": shop_factories.create_address(owner, building=PRIVATE_VALUES["building"]),
        "second_address": shop_factories.create_address(owner, latitude=24.75),
        "photo": create_media(owner),
        "video": create_video_row(owner),
        "upload": start_upload(owner, MediaKind.PHOTO, 100),
        "other_pet": factories.create_pet(users["other_owner"]),
        "other_address": shop_factories.create_address(users["other_owner"]),
        "other_photo": create_video_row(users["other_owner"], MediaKind.PHOTO),
    }


def create_businesses(users):
    """`other_listing` has nothing to sell, so it is not public."""
    listing = factories.create_provider(users["provider"], room_count=1)
    other_listing = factories.create_provider(users["other_provider"])
    time_off = TimeOff(
        provider_id=listing.id,
        start_at=parse_riyadh_time("28T09:00"),
        end_at=parse_riyadh_time("28T10:00"),
        reason=PRIVATE_VALUES["time_off_reason"],
    )
    return {
        "listing": listing,
        "visit": factories.create_service(listing),
        "stay": factories.create_service(listing, kind=ServiceKind.STAY),
        "transport": factories.create_service(listing, kind=ServiceKind.TRANSPORT),
        "product": shop_factories.create_product(listing),
        "unsold_product": shop_factories.create_product(listing),
        "staff_member": factories.create_resource(listing, ResourceKind.STAFF, {"en": "Huda"}),
        "time_off": factories.save_row(time_off),
        "other_listing": other_listing,
        "other_product": shop_factories.create_product(),
        "other_staff_member": factories.create_resource(
            other_listing, ResourceKind.STAFF, {"en": "Omar"}
        ),
    }


def create_bookings(rows, charges):
    purchase = (charges, rows["pet"], rows["visit"])
    pending = moderation_factories.create_booking_at(*purchase, 72, BookingStatus.PENDING)
    db.session.get(Payment, pending.payment_id).checkout_url = PRIVATE_VALUES["checkout_url"]
    unpaid = moderation_factories.create_booking_in_review(*purchase)
    dispute = moderation_factories.create_dispute(*purchase, PRIVATE_VALUES["dispute_text"])
    completed, rated, hidden = (
        moderation_factories.create_booking_at(*purchase, hours, BookingStatus.COMPLETED)
        for hours in (-4, -6, -8)
    )
    rate_visit(rows["owner"], rated.id, 5, "Kind staff.")
    review = rate_visit(rows["owner"], hidden.id, 1, PRIVATE_VALUES["hidden_review_text"])
    review.rating.hidden_at = get_now()
    commit()
    return {
        "pending_booking": pending,
        "unpaid_booking": unpaid,
        "completed_booking": completed,
        "rated_booking": rated,
        "hidden_review_booking": hidden,
        "dispute": dispute,
        "reviewed_payment": db.session.get(Payment, unpaid.payment_id),
        "completed_payment": db.session.get(Payment, completed.payment_id),
        "disputed_payment": db.session.get(Payment, dispute.payment_id),
    }


def create_orders(rows):
    """`unassigned_trip` failed once, was assigned again by a moderator, and was released."""
    owner, courier = rows["owner"], rows["courier"]

    def create_order(address, *courier_actions):
        order = shop_factories.place_order(
            owner, rows["listing"].id, {rows["product"].id: 1}, address
        )
        if courier_actions:
            shop_factories.apply_shop_action(order, OrderAction.ACCEPT)
        for action in courier_actions:
            shop_factories.apply_courier_action(order, action, courier)
        return order

    previous_address = shop_factories.create_address(
        owner, building=PRIVATE_VALUES["delivered_building"]
    )
    delivered = create_order(previous_address, *shop_factories.STAGE_ACTIONS["delivered"])
    assigned = create_order(rows["address"], TripAction.TAKE)
    unassigned = create_order(rows["address"], TripAction.TAKE, TripAction.FAIL)
    assign_trip(unassigned.trip_id, courier.id)
    apply_trip_action(lock_trip(unassigned.trip_id), TripAction.RELEASE, Actor.COURIER)
    return {
        "placed_order": create_order(rows["address"]),
        "delivered_order": delivered,
        "unassigned_trip": db.session.get(Trip, unassigned.trip_id),
        "assigned_trip": db.session.get(Trip, assigned.trip_id),
        "delivered_trip": db.session.get(Trip, delivered.trip_id),
    }


def create_wallets(rows):
    withdrawal = moderation_factories.create_withdrawal(rows["provider"])
    claimed_withdrawal = moderation_factories.create_claimed_withdrawal(
        rows["provider"], rows["moderator"], TAKEOVER_DELAY
    )
    for name in ("owner", "other_owner", "provider", "courier"):
        factories.credit_wallet(rows[name], 10_000)
    return {"withdrawal": withdrawal, "claimed_withdrawal": claimed_withdrawal}


def create_messages(rows):
    owner = rows["owner"]
    conversation = open_conversation(owner, rows["listing"].id).conversation
    message = send_message(owner, conversation.id, uuid4(), PRIVATE_VALUES["message_text"])
    hide_message(
        send_message(owner, conversation.id, uuid4(), PRIVATE_VALUES["hidden_message_text"])
    )
    commit()
    return {"conversation": conversation, "message": message}


def create_posts(rows):
    reel = create_reel(rows["provider"])
    hidden_comment = create_comment(reel, body=PRIVATE_VALUES["hidden_comment_text"])
    create_comment(reel, parent=hidden_comment)
    send_report(ApiClient(rows["owner"]), hidden_comment)
    hidden_comment.hidden_at = get_now()
    return {
        "reel": reel,
        "comment": create_comment(reel, rows["owner"]),
        "other_comment": create_comment(create_reel()),
        "report": db.session.scalar(select(Report)),
    }


def sign_photo_url(photo):
    signature = dict(parse_qsl(urlsplit(build_signed_url(photo.id, Rendition.DISPLAY)).query))
    return signature | {"photo_name": Rendition.DISPLAY.value}


def request_unused_code(outbox):
    request_code(UNUSED_EMAIL, Language.EN)
    body = outbox.list_entries(UNUSED_EMAIL)[0]["body"]
    return {"unused_email": UNUSED_EMAIL, "code": re.search(r"\b\d{6}\b", body)[0]}
