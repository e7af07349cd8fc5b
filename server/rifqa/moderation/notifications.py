"""What a provider is told about a moderator's decision."""

from rifqa.notifications.models import Target
from rifqa.notifications.service import Template

LISTING_VERIFIED = Template(
    Target.BUSINESS,
    title={"en": "Your listing is verified", "ar": "تم توثيق نشاطك"},
    body={
        "en": "Pet owners now see the verified mark beside your name.",
        "ar": "تظهر علامة التوثيق الآن بجانب اسم نشاطك.",
    },
)
LISTING_UNVERIFIED = Template(
    Target.BUSINESS,
    title={"en": "Your verified mark was removed", "ar": "أُزيلت علامة التوثيق عن نشاطك"},
    body={"en": "Reason: {reason}", "ar": "السبب: {reason}"},
)
LISTING_SUSPENDED = Template(
    Target.BUSINESS,
    title={"en": "Your listing is suspended", "ar": "تم إيقاف نشاطك"},
    body={
        "en": "It’s hidden, and upcoming bookings and orders are refunded. Reason: {reason}",
        "ar": "أُخفي من البحث، وأُلغيت الحجوزات والطلبات القادمة وأُعيدت مبالغها. السبب: {reason}",
    },
    is_urgent=True,
)
LISTING_RESTORED = Template(
    Target.BUSINESS,
    title={"en": "Your listing is back", "ar": "أُعيد تفعيل نشاطك"},
    body={"en": "The suspension has ended.", "ar": "انتهى إيقاف نشاطك."},
    is_urgent=True,
)
