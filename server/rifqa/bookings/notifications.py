"""What each side is told about a booking transition."""

from uuid import UUID

from rifqa.bookings.models import Booking
from rifqa.bookings.transitions import BookingAction
from rifqa.core.localization import localize_datetime
from rifqa.core.realtime import publish_change
from rifqa.notifications.models import Target
from rifqa.notifications.service import Template, notify
from rifqa.payments.models import PaymentStatus
from rifqa.providers.models import ServiceKind

CANCELLED_TITLE = {"en": "Booking cancelled", "ar": "أُلغي الحجز"}

REQUESTED = Template(
    Target.BOOKING,
    title={"en": "New booking request", "ar": "طلب حجز جديد"},
    body={"en": "{service} for {pet}, {time}.", "ar": "{service} لـ{pet}، {time}."},
    is_urgent=True,
)
RESCHEDULED = Template(
    Target.BOOKING,
    title={"en": "Request for a new time", "ar": "طلب تغيير موعد"},
    body={
        "en": "{service} for {pet} moved to {time}. Please accept or decline.",
        "ar": "نُقل موعد {service} لـ{pet} إلى {time}، وهو بانتظار ردّك.",
    },
    is_urgent=True,
)
REQUEST_EXPIRED = Template(
    Target.BOOKING,
    title={"en": "A request expired", "ar": "انتهت مهلة الرد على طلب"},
    body={
        "en": "{service} for {pet}, {time}, wasn’t answered in time and was declined.",
        "ar": "لم يصل ردّك على طلب {service} لـ{pet}، {time}، فرُفض تلقائيًا.",
    },
)
SLOT_RELEASED = Template(
    Target.BOOKING,
    title=CANCELLED_TITLE,
    body={
        "en": "{service} for {pet}, {time}, is cancelled. The time is free again.",
        "ar": "أُلغي حجز {service} لـ{pet}، {time}، وأصبح الموعد متاحًا.",
    },
    is_urgent=True,
)
PAYMENT_FAILED = Template(
    Target.BOOKING,
    title={"en": "Payment didn’t go through", "ar": "لم تتم عملية الدفع"},
    body={
        "en": "{service} at {provider}, {time}, isn’t booked. You can book it again.",
        "ar": "لم يُحجز {service} لدى {provider}، {time}. يمكنك الحجز من جديد.",
    },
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
RIDE_CONFIRMED = Template(
    Target.BOOKING,
    title=CONFIRMED.title,
    body={
        "en": "{provider} will have {pet} picked up on {time}.",
        "ar": "تأكدت رحلة {pet} مع {provider} يوم {time}.",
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
CANCELLED_WITH_REFUND = Template(
    Target.BOOKING,
    title=CANCELLED_TITLE,
    body={
        "en": "{service} at {provider}, {time}, is cancelled. You get a full refund.",
        "ar": "أُلغي حجز {service} لدى {provider}، {time}. سنعيد لك المبلغ كاملًا.",
    },
    is_urgent=True,
)
CANCELLED_UNPAID = Template(
    Target.BOOKING,
    title=CANCELLED_TITLE,
    body={
        "en": "{service} at {provider}, {time}, is no longer available.",
        "ar": "لم يعد حجز {service} لدى {provider}، {time}، متاحًا.",
    },
    is_urgent=True,
)
NO_COURIER = Template(
    Target.BOOKING,
    title={"en": "No courier was available", "ar": "لم يتوفر مندوب"},
    body={
        "en": "The ride for {pet}, {time}, is cancelled and refunded in full.",
        "ar": "أُلغيت رحلة {pet}، {time}، ويُعاد المبلغ كاملًا.",
    },
    is_urgent=True,
)
DELIVERED = Template(
    Target.BOOKING,
    title={"en": "Safely dropped off", "ar": "تم التوصيل بسلام"},
    body={"en": "The ride for {pet} is complete.", "ar": "اكتملت رحلة {pet}."},
)
COMPLETED = Template(
    Target.BOOKING,
    title={"en": "How did it go?", "ar": "كيف كانت التجربة؟"},
    body={
        "en": "{service} for {pet} is complete. Tell other owners about {provider}.",
        "ar": "اكتملت خدمة {service} لـ{pet}. شارك رأيك في {provider}.",
    },
)
MISSED = Template(
    Target.BOOKING,
    title={"en": "Missed booking", "ar": "فاتك الموعد"},
    body={
        "en": "{provider} didn’t see {pet} on {time}. If that’s wrong, report a problem.",
        "ar": "سجّل {provider} عدم حضور {pet} يوم {time}. إن لم يكن ذلك صحيحًا فأبلغ عن مشكلة.",
    },
)

OWNER_TEMPLATES = {
    BookingAction.FAIL_PAYMENT: PAYMENT_FAILED,
    BookingAction.ACCEPT: CONFIRMED,
    BookingAction.DECLINE: DECLINED,
    BookingAction.AUTO_DECLINE: DECLINED,
    BookingAction.CANCEL_BY_PROVIDER: CANCELLED_WITH_REFUND,
    BookingAction.CANCEL_BY_PLATFORM: CANCELLED_WITH_REFUND,
    BookingAction.COMPLETE: COMPLETED,
    BookingAction.AUTO_COMPLETE: COMPLETED,
    BookingAction.CANCEL_UNASSIGNED: NO_COURIER,
    BookingAction.DELIVER: DELIVERED,
    BookingAction.NO_SHOW: MISSED,
}
PROVIDER_TEMPLATES = {
    BookingAction.PAY: REQUESTED,
    BookingAction.RESCHEDULE: RESCHEDULED,
    BookingAction.AUTO_DECLINE: REQUEST_EXPIRED,
    BookingAction.CANCEL_REQUEST: SLOT_RELEASED,
    BookingAction.CANCEL: SLOT_RELEASED,
    BookingAction.CANCEL_BY_PLATFORM: SLOT_RELEASED,
    BookingAction.CANCEL_UNASSIGNED: NO_COURIER,
    BookingAction.DELIVER: DELIVERED,
}


def notify_transition(booking: Booking, action: BookingAction) -> None:
    publish_booking_change(booking)
    if template := select_owner_template(booking, action):
        notify_user(booking.owner_id, template, booking)
    if booking.response_deadline and action in PROVIDER_TEMPLATES:
        notify_user(booking.provider.user_id, PROVIDER_TEMPLATES[action], booking)


def publish_booking_change(booking: Booking) -> None:
    publish_change(booking.owner_id, "bookings")
    if booking.response_deadline:
        publish_change(booking.provider.user_id, "bookings")


def select_owner_template(booking: Booking, action: BookingAction) -> Template | None:
    if action == BookingAction.FAIL_PAYMENT and booking.payment.review_since:
        # `notify_review_result` reports the outcome of a review.
        return None
    if action == BookingAction.ACCEPT and booking.kind == ServiceKind.TRANSPORT:
        return RIDE_CONFIRMED
    is_unpaid = booking.payment.status == PaymentStatus.FAILED
    if action == BookingAction.CANCEL_BY_PLATFORM and is_unpaid:
        return CANCELLED_UNPAID
    return OWNER_TEMPLATES.get(action)


def notify_user(user_id: UUID, template: Template, booking: Booking) -> None:
    notify(
        user_id,
        template,
        booking.id,
        service=booking.title,
        pet=booking.pet.name,
        provider=booking.provider.name,
        time=localize_datetime(booking.start_at, booking.time_zone),
    )
