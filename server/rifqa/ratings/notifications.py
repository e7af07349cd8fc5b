from rifqa.notifications.models import Target
from rifqa.notifications.service import Template, notify
from rifqa.providers.models import Provider
from rifqa.ratings.models import Rating

NEW_REVIEW = Template(
    Target.BOOKING,
    title={"en": "New review", "ar": "تقييم جديد"},
    body={
        "en": "A customer rated {service} {stars} out of 5.",
        "ar": "قيّم أحد العملاء خدمة {service} بـ {stars} من 5.",
    },
)


def notify_new_review(provider: Provider, rating: Rating) -> None:
    notify(
        provider.user_id,
        NEW_REVIEW,
        rating.target_id,
        service=rating.service_title or provider.name,
        stars=str(rating.stars),
    )
