"""What each party is told about a trip transition. The subject announces the delivery."""

from uuid import UUID

from rifqa.core.realtime import publish_change
from rifqa.notifications.models import Target
from rifqa.notifications.service import Template, notify
from rifqa.trips.models import Trip
from rifqa.trips.transitions import TripAction

COURIER_FOUND = Template(
    Target.TRIP,
    title={"en": "A courier took your trip", "ar": "تم تعيين مندوب"},
    body={"en": "{title}: you can now follow the trip.", "ar": "{title}: يمكنك الآن تتبّع الرحلة."},
)
PICKED_UP = Template(
    Target.TRIP,
    title={"en": "On the way", "ar": "في الطريق"},
    body={
        "en": "{title}: the courier is heading to {district}.",
        "ar": "{title}: المندوب في طريقه إلى {district}.",
    },
)
FAILED = Template(
    Target.TRIP,
    title={"en": "The delivery couldn’t be completed", "ar": "تعذّر إتمام التوصيل"},
    body={
        "en": "{title}: our team will send another courier or refund the payment in full.",
        "ar": "{title}: سيرسل فريقنا مندوبًا آخر أو يعيد المبلغ كاملًا.",
    },
)
ASSIGNED_TO_YOU = Template(
    Target.TRIP,
    title={"en": "A trip was assigned to you", "ar": "أُسندت إليك رحلة"},
    body={"en": "{title}, to {district}.", "ar": "{title}، إلى {district}."},
    is_urgent=True,
)
CANCELLED = Template(
    Target.TRIP,
    title={"en": "Trip cancelled", "ar": "أُلغيت الرحلة"},
    body={"en": "{title} no longer needs a courier.", "ar": "{title}: لم تعد هناك حاجة إلى مندوب."},
    is_urgent=True,
)

PROVIDER_TEMPLATES = {
    TripAction.TAKE: COURIER_FOUND,
    TripAction.ASSIGN: COURIER_FOUND,
    TripAction.FAIL: FAILED,
}
OWNER_TEMPLATES = PROVIDER_TEMPLATES | {TripAction.PICK_UP: PICKED_UP}
COURIER_TEMPLATES = {TripAction.ASSIGN: ASSIGNED_TO_YOU, TripAction.CANCEL: CANCELLED}


def notify_transition(trip: Trip, action: TripAction, previous_courier_id: UUID | None) -> None:
    recipients = [(trip.owner_id, OWNER_TEMPLATES), (trip.provider.user_id, PROVIDER_TEMPLATES)]
    if trip.courier_id:
        recipients.append((trip.courier_id, COURIER_TEMPLATES))
    if previous_courier_id and previous_courier_id != trip.courier_id:
        publish_change(previous_courier_id, "trips")
    for user_id, templates in recipients:
        publish_change(user_id, "trips", "orders", "bookings", "activity", "ratings")
        if action in templates:
            notify(
                user_id,
                templates[action],
                trip.id,
                title=trip.title,
                district=trip.dropoff_district,
            )
