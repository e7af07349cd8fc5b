"""What the payer is told about a review and a refund."""

from dataclasses import replace
from uuid import UUID

from rifqa.core.money import localize_amount
from rifqa.notifications.models import Target
from rifqa.notifications.service import Template, notify
from rifqa.payments.models import Payment, PaymentMethod, PaymentStatus

REVIEW_CLEARED = Template(
    Target.BOOKING,
    title={"en": "Payment confirmed", "ar": "تم تأكيد الدفع"},
    body={
        "en": "Your bank confirmed {amount} for {description}.",
        "ar": "أكّد البنك دفع {amount} مقابل {description}.",
    },
)
REVIEW_FAILED = Template(
    Target.BOOKING,
    title={"en": "Your payment didn’t go through", "ar": "لم تتم عملية الدفع"},
    body={
        "en": "We cancelled {description}. If your bank still takes {amount}, we refund it.",
        "ar": "ألغينا {description}. إن خصم البنك {amount} لاحقًا فسنعيدها إليك.",
    },
    is_urgent=True,
)
REFUNDED_TO_CARD = Template(
    Target.BOOKING,
    title={"en": "Refund sent", "ar": "تم استرداد المبلغ"},
    body={
        "en": "{amount} for {description} is on its way back to your card.",
        "ar": "أعدنا {amount} إلى بطاقتك عن {description}.",
    },
)
REFUNDED_TO_WALLET = Template(
    Target.BOOKING,
    title={"en": "Refund in your wallet", "ar": "عاد المبلغ إلى محفظتك"},
    body={
        "en": "{amount} for {description} is ready to spend.",
        "ar": "أضفنا {amount} إلى محفظتك عن {description}.",
    },
)


def notify_about_payment(
    payment: Payment, template: Template, recipient_id: UUID | None = None
) -> None:
    """Send `template`, by default to the payer, with the payment's purchase as its target."""
    notify(
        recipient_id or payment.user_id,
        replace(template, target=Target(payment.purpose)),
        payment.purchase_id,
        amount=localize_amount(payment.amount_minor),
        description=payment.description,
    )


def notify_review_result(payment: Payment) -> None:
    is_cleared = payment.status == PaymentStatus.SUCCEEDED
    notify_about_payment(payment, REVIEW_CLEARED if is_cleared else REVIEW_FAILED)


def notify_refund(payment: Payment) -> None:
    is_to_card = payment.refund_destination == PaymentMethod.CARD
    notify_about_payment(payment, REFUNDED_TO_CARD if is_to_card else REFUNDED_TO_WALLET)
