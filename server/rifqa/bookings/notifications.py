"""What each side is told about a booking transition."""

from rifqa.bookings.models import Booking
from rifqa.bookings.transitions import BookingAction
from rifqa.core.localization import localize_datetime
from rifqa.core.realtime import publish_change
from rifqa.notifications.models import Target
from rifqa.notifications.service import Template, notify

REQUESTED = Template(
    Target.BOOKING,
    title={"en": "New booking request", "ar": "طلب حجز جديد"},
    body={"en": "{service} for {pet}, {time}.", "ar": "{service} لـ{pet}، {time}."},
    is_urgent=True,
)
CONFIRMED = Template(
    Target.BOOKING,
    title={"en": "Booking confirmed", "ar": "تم تأكيد الحجز"},
    body={
        "en": "{provider} expects {pet} on {time}.",
        "ar": "{provider} بانتظار {pet} يوم {time}.",
    },
)
DECLINED = Template(
    Target.BOOKING,
    title={"en": "Your request wasn’t accepted", "ar": "لم يُقبل طلب الحجز"},
    body={
        "en": "{provider} can’t take {pet} on {time}. You get a full refund.",
        "ar": "تعذّر على {provider} استقبال {pet} يوم {time}. سنعيد لك المبلغ كاملًا.",
    },
    is_urgent=True,
)

OWNER_TEMPLATES = {
    BookingAction.ACCEPT: CONFIRMED,
    BookingAction.DECLINE: DECLINED,
    BookingAction.AUTO_DECLINE: DECLINED,
}
PROVIDER_TEMPLATES = {BookingAction.PAY: REQUESTED}


def notify_transition(booking: Booking, action: BookingAction) -> None:
    recipients = [(booking.owner_id, OWNER_TEMPLATES)]
    if booking.response_deadline:
        recipients.append((booking.provider.user_id, PROVIDER_TEMPLATES))
    for user_id, templates in recipients:
        publish_change(user_id, "bookings", "business")
        if action in templates:
            notify(
                user_id,
                templates[action],
                booking.id,
                service=booking.title,
                pet=booking.pet.name,
                provider=booking.provider.name,
                time=localize_datetime(booking.start_at, booking.time_zone),
            )
