from rifqa.notifications.models import Target
from rifqa.notifications.service import Template

TITLE = {"en": "New review", "ar": "تقييم جديد"}

VISIT_REVIEWED = Template(
    Target.BOOKING,
    title=TITLE,
    body={
        "en": "A customer rated {service} {stars} out of 5.",
        "ar": "قيّم أحد العملاء خدمة {service} بـ {stars} من 5.",
    },
)
ORDER_REVIEWED = Template(
    Target.ORDER,
    title=TITLE,
    body={
        "en": "A customer rated their order {stars} out of 5.",
        "ar": "قيّم أحد العملاء طلبه بـ {stars} من 5.",
    },
)
