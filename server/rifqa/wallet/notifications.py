from rifqa.notifications.models import Target
from rifqa.notifications.service import Template

WITHDRAWAL_PAID = Template(
    Target.WALLET,
    title={"en": "Withdrawal paid", "ar": "تم تحويل المبلغ"},
    body={
        "en": "We sent {amount} to your IBAN ending {suffix}. Bank reference: {reference}.",
        "ar": "حوّلنا {amount} إلى الآيبان المنتهي بـ {suffix}. مرجع البنك: {reference}.",
    },
)
WITHDRAWAL_REJECTED = Template(
    Target.WALLET,
    title={"en": "Withdrawal rejected", "ar": "رُفض طلب السحب"},
    body={
        "en": "{amount} is available in your wallet again. Reason: {reason}",
        "ar": "عاد مبلغ {amount} متاحًا في محفظتك. السبب: {reason}",
    },
)
