"""What each side is told about an order transition."""

from rifqa.core.money import localize_amount
from rifqa.core.realtime import publish_change
from rifqa.notifications.models import Target
from rifqa.notifications.service import Template, notify
from rifqa.orders.models import Order
from rifqa.orders.transitions import OrderAction

CANCELLED_TITLE = {"en": "Order cancelled", "ar": "أُلغي الطلب"}
DELIVERED_TITLE = {"en": "Order delivered", "ar": "تم توصيل الطلب"}

ACCEPTED = Template(
    Target.ORDER,
    title={"en": "Your order is being prepared", "ar": "طلبك قيد التجهيز"},
    body={"en": "{provider} accepted order {number}.", "ar": "قَبِل {provider} الطلب {number}."},
)
DELIVERED = Template(
    Target.ORDER,
    title=DELIVERED_TITLE,
    body={
        "en": "Your order from {provider} has arrived. How was the delivery?",
        "ar": "وصل طلبك من {provider}. كيف كان التوصيل؟",
    },
)
UNFULFILLED = Template(
    Target.ORDER,
    title=CANCELLED_TITLE,
    body={
        "en": "Order {number} from {provider} can’t be fulfilled. You get a full refund.",
        "ar": "تعذّر تنفيذ الطلب {number} من {provider}. سنعيد لك ما دفعته كاملًا.",
    },
    is_urgent=True,
)
UNPAID = Template(
    Target.ORDER,
    title=CANCELLED_TITLE,
    body={
        "en": "The payment for order {number} didn’t go through. You can order again.",
        "ar": "لم يكتمل دفع الطلب {number}. يمكنك الطلب من جديد.",
    },
)
PLACED = Template(
    Target.ORDER,
    title={"en": "New order", "ar": "طلب جديد"},
    body={
        "en": "Order {number} for {subtotal} is waiting for your answer.",
        "ar": "الطلب {number} بقيمة {subtotal} بانتظار ردّك.",
    },
    is_urgent=True,
)
WITHDRAWN = Template(
    Target.ORDER,
    title=CANCELLED_TITLE,
    body={
        "en": "Order {number} was cancelled, and the customer is refunded.",
        "ar": "أُلغي الطلب {number}، وسيُعاد المبلغ إلى العميل.",
    },
    is_urgent=True,
)
EARNED = Template(
    Target.ORDER,
    title=DELIVERED_TITLE,
    body={
        "en": "You earned {subtotal} from order {number}.",
        "ar": "أُضيف {subtotal} إلى أرباحك عن الطلب {number}.",
    },
)

OWNER_TEMPLATES = {
    OrderAction.FAIL_PAYMENT: UNPAID,
    OrderAction.ACCEPT: ACCEPTED,
    OrderAction.DECLINE: UNFULFILLED,
    OrderAction.EXPIRE: UNFULFILLED,
    OrderAction.CANCEL_BY_PROVIDER: UNFULFILLED,
    OrderAction.CANCEL_BY_PLATFORM: UNFULFILLED,
    OrderAction.DELIVER: DELIVERED,
}
PROVIDER_TEMPLATES = {
    OrderAction.PAY: PLACED,
    OrderAction.CANCEL: WITHDRAWN,
    OrderAction.EXPIRE: WITHDRAWN,
    OrderAction.CANCEL_BY_PLATFORM: WITHDRAWN,
    OrderAction.DELIVER: EARNED,
}


def notify_transition(order: Order, action: OrderAction) -> None:
    # The payments domain announces the result of a review.
    is_review_result = action == OrderAction.FAIL_PAYMENT and order.payment.review_since
    recipients = [(order.owner_id, {} if is_review_result else OWNER_TEMPLATES)]
    if order.response_deadline:
        recipients.append((order.provider.user_id, PROVIDER_TEMPLATES))
    for user_id, templates in recipients:
        publish_change(user_id, "orders", "activity", "products", "business", "disputes")
        if action in templates:
            notify(
                user_id,
                templates[action],
                order.id,
                number=str(order.number),
                provider=order.provider.name,
                subtotal=localize_amount(order.subtotal_minor),
            )
