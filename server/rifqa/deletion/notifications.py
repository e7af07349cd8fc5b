from rifqa.notifications.models import Target
from rifqa.notifications.service import Template

CLOSURE_RECEIPT_SUBJECT = {"en": "Your Rifqa account is deleted", "ar": "تم حذف حسابك في رفقة"}
CLOSURE_RECEIPT_BODY = {
    "en": "We sent {amount} to your IBAN ending {suffix} and deleted your Rifqa account."
    " Bank reference: {reference}.",
    "ar": "حوّلنا {amount} إلى الآيبان المنتهي بـ {suffix} وحذفنا حسابك في رفقة."
    " مرجع البنك: {reference}.",
}
CLOSURE_CANCELLED = Template(
    Target.WALLET,
    title={"en": "Your Rifqa account wasn’t deleted", "ar": "لم يُحذف حسابك في رفقة"},
    body={
        "en": "We couldn’t send your balance. Sign in to try again. Reason: {reason}",
        "ar": "تعذّر تحويل رصيدك. سجّل الدخول وحاول مجددًا. السبب: {reason}",
    },
    is_urgent=True,
)
