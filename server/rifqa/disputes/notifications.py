"""Texts for `notify_about_payment`, which sets the target and the fields."""

from rifqa.notifications.models import Target
from rifqa.notifications.service import Template

OPENED = Template(
    Target.BOOKING,
    title={"en": "A customer reported a problem", "ar": "أبلغ عميل عن مشكلة"},
    body={
        "en": "Your earning from {description} is on hold while we look into it.",
        "ar": "علّقنا أرباحك من {description} إلى أن ننتهي من المراجعة.",
    },
)
REFUNDED_FOR_OWNER = Template(
    Target.BOOKING,
    title={"en": "We accepted your report", "ar": "قبلنا شكواك"},
    body={
        "en": "You get {amount} back for {description}.",
        "ar": "سنعيد إليك {amount} عن {description}.",
    },
)
REFUNDED_FOR_PROVIDER = Template(
    Target.BOOKING,
    title={"en": "A customer was refunded", "ar": "أُعيد المبلغ إلى العميل"},
    body={
        "en": "We accepted the report about {description}, so it earns nothing.",
        "ar": "قبلنا الشكوى عن {description}، لذا لن تُحتسب أرباحه.",
    },
)
REJECTED_FOR_OWNER = Template(
    Target.BOOKING,
    title={"en": "We reviewed your report", "ar": "راجعنا شكواك"},
    body={
        "en": "We can’t refund {description}. Open it to see why.",
        "ar": "لا يمكننا إعادة مبلغ {description}. افتح التفاصيل لمعرفة السبب.",
    },
)
REJECTED_FOR_PROVIDER = Template(
    Target.BOOKING,
    title={"en": "The report is closed", "ar": "أُغلقت الشكوى"},
    body={
        "en": "Your earning from {description} is no longer on hold.",
        "ar": "رفعنا التعليق عن أرباحك من {description}.",
    },
)
