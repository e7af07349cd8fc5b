"""A history in which an owner, a provider and a courier have used every domain.

Each personal text contains its user's marker, so a scan of the database finds any copy of it.
"""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from dev import factories, shop_factories
from rifqa.accounts.models import Role
from rifqa.chat.messages import send_message
from rifqa.chat.models import Conversation
from rifqa.core.database import commit, db, insert_row
from rifqa.disputes.models import Dispute
from rifqa.disputes.resolution import reject_dispute
from rifqa.providers.models import ServiceKind
from rifqa.scheduling.models import ResourceKind
from rifqa.trips.models import Trip
from rifqa.wallet.ledger import get_balance
from rifqa.wallet.models import Withdrawal
from rifqa.wallet.withdrawals import pay_withdrawal
from tests.support.api import ApiClient
from tests.support.bookings import START_AT, build_checkout
from tests.support.media import create_media

PHONES = {"owner": "+966511111111", "provider": "+966533333333", "courier": "+966544444444"}
IBANS = {
    "owner": "SA0380000000608010167519",
    "provider": "SA4420000001234567891234",
    "courier": "GB82WEST12345698765432",
}
HOME_POINT = {"latitude": 24.712345, "longitude": 46.723456}
BUSINESS_POINT = {"latitude": 24.687654, "longitude": 46.721987}


@dataclass
class Participant:
    client: ApiClient
    marker: str
    personal_values: list[str]

    def send(self, method, path, body=None):
        response = self.client.send(method, path, body)
        assert response.status_code < 300, (path, response.json)
        return response.get_json(silent=True)

    def create_media_id(self, kind="photo"):
        return str(create_media(self.client.user, kind).id)


def create_participant(role, point=None):
    marker = f"zz{role}"
    user = factories.create_user(
        Role(role), name=f"{marker} name", phone=PHONES[role], email=f"{marker}@example.com"
    )
    iban_text = f"ending {IBANS[role][-4:]}"
    values = [marker, PHONES[role], IBANS[role], iban_text, *map(str, (point or {}).values())]
    participant = Participant(ApiClient(user), marker, values)
    participant.send("PATCH", "/me", {"avatarId": participant.create_media_id()})
    participant.send("POST", "/auth/request-code", {"identifier": user.phone})
    return participant


def create_listing(provider):
    text = {"en": f"{provider.marker} text"}
    photo_id = UUID(provider.create_media_id())
    listing = factories.create_provider(
        provider.client.user,
        **dict.fromkeys(["name", "description", "address"], text),
        **BUSINESS_POINT,
        phone=PHONES["provider"],
        media_ids=[photo_id],
        cover_id=photo_id,
    )
    factories.create_resource(listing, ResourceKind.STAFF, text)
    time_off = {"startDate": "2027-03-01", "endDate": "2027-03-02", "reason": provider.marker}
    provider.send("POST", "/business/time-off", time_off)
    return listing


def create_pet(owner):
    texts = dict.fromkeys(["name", "breed", "notes"], owner.marker)
    pet = owner.send(
        "POST", "/pets", {"species": "cat", "mediaIds": [owner.create_media_id()]} | texts
    )
    vaccination = {"name": owner.marker, "dueOn": "2027-06-01"}
    owner.send("POST", f"/pets/{pet['id']}/vaccinations", vaccination)
    return pet


def book_service(owner, provider, service, pet, **fields):
    factories.credit_wallet(owner.client.user, 20_500)
    request = {
        "serviceId": str(service.id),
        "petId": pet["id"],
        "startAt": START_AT,
        "note": owner.marker,
        "checkout": build_checkout(20_500, "wallet"),
    }
    path = f"/bookings/{owner.send('POST', '/bookings', request | fields)['booking']['id']}"
    return provider.send("POST", f"{path}/actions", {"action": "accept"}), path


def deliver_open_trips(courier):
    for trip_id in db.session.scalars(select(Trip.id)).all():
        for action in ("take", "pick_up", "deliver"):
            courier.send("POST", f"/trips/{trip_id}/actions", {"action": action})


def record_purchases(owner, provider, courier, listing, clock):
    """Complete a visit, a transport and an order. Cancel a booking, and dispute the visit."""
    address = shop_factories.create_address(
        owner.client.user,
        **dict.fromkeys(["district", "building", "note"], owner.marker),
        **HOME_POINT,
        phone=PHONES["owner"],
    )
    pet, visit = create_pet(owner), factories.create_service(listing)
    _, cancelled_path = book_service(owner, provider, visit, pet)
    reason = f"{owner.marker} and {provider.marker}"
    cancellation = {"action": "cancel_by_provider", "reason": reason}
    provider.send("POST", f"{cancelled_path}/actions", cancellation)
    detail, visit_path = book_service(owner, provider, visit, pet)
    transport = factories.create_service(listing, kind=ServiceKind.TRANSPORT)
    clinic_address = shop_factories.create_address(owner.client.user, building=owner.marker)
    route = {"pickupAddressId": str(address.id), "dropoffAddressId": str(clinic_address.id)}
    book_service(owner, provider, transport, pet, **route)

    clock.move_to(START_AT)
    product = shop_factories.create_product(listing)
    order = shop_factories.place_order(owner.client.user, listing.id, {product.id: 1}, address)
    provider.send("POST", f"/orders/{order.id}/actions", {"action": "accept"})
    deliver_open_trips(courier)
    provider.send("POST", f"{visit_path}/actions", {"action": "complete"})
    owner.send("PUT", f"{visit_path}/rating", {"stars": 4, "text": owner.marker})
    dispute_path = f"/payments/{detail['booking']['payment']['id']}/dispute"
    owner.send("POST", dispute_path, {"category": "other", "text": owner.marker})
    reject_dispute(db.session.scalar(select(Dispute.id)), "The visit took place.")
    commit()


def record_posts(owner, provider, listing):
    owner.send("PUT", f"/favorites/{listing.id}")
    owner.send("POST", "/conversations", {"providerId": str(listing.id)})
    conversation_id = db.session.scalar(select(Conversation.id))
    for author, reader in [(owner, provider), (provider, owner)]:
        user = author.client.user
        send_message(user, conversation_id, uuid4(), media_id=UUID(author.create_media_id()))
        send_message(user, conversation_id, uuid4(), body=author.marker)
        reel = {"mediaId": author.create_media_id("video"), "caption": author.marker}
        reel_id = author.send("POST", "/reels", reel)["id"]
        reader.send("POST", f"/reels/{reel_id}/comments", {"body": reader.marker})


def withdraw_balance(participant):
    """The row is inserted directly, since neither an owner nor a small balance can request it."""
    user = participant.client.user
    withdrawal = Withdrawal(
        user_id=user.id,
        idempotency_key=uuid4(),
        amount_minor=get_balance(user.id).withdrawable_minor,
        iban=IBANS[user.role],
        holder_name=participant.marker,
    )
    pay_withdrawal(insert_row(withdrawal).id, "FT-1")
    commit()


@pytest.fixture
def participants(clock):
    """The three users by role, with nothing left to settle."""
    owner = create_participant("owner", HOME_POINT)
    provider = create_participant("provider", BUSINESS_POINT)
    courier = create_participant("courier")
    listing = create_listing(provider)
    record_purchases(owner, provider, courier, listing, clock)
    record_posts(owner, provider, listing)
    clock.shift(timedelta(days=4))
    for participant in (owner, provider, courier):
        withdraw_balance(participant)
    return {"owner": owner, "provider": provider, "courier": courier}
