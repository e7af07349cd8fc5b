"""Ratings of the seeded completed bookings and delivered trips."""

from collections import defaultdict
from datetime import datetime, timedelta
from random import Random
from uuid import UUID

import time_machine

from dev.seed.orders import mark_notifications_read
from rifqa.accounts.models import User
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.queries import select_bookings
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.providers.models import Category, Provider
from rifqa.ratings.models import Rating, RatingTarget
from rifqa.ratings.reviews import refresh_provider_average
from rifqa.ratings.trips import rate_trip
from rifqa.trips.models import Trip, TripPurpose, TripStatus
from rifqa.trips.queries import select_trips

# More recent purchases stay unrated, so that the test logins can try the forms.
MIN_AGE = timedelta(days=4)
RATING_DELAY = timedelta(hours=5)
STAR_WEIGHTS = {5: 68, 4: 25, 3: 7}

# Each text is (English, Arabic). The author's name selects the language.
FIVE_STAR_TEXTS = {
    Category.CLINIC: [
        (
            "The vet took time to explain everything, and {pet} stayed calm.",
            "شرح الطبيب كل شيء بهدوء، ولم نشعر بأي استعجال.",
        ),
        (
            "Seen on time, with a clear plan and no surprise costs.",
            "دخلنا في الموعد تمامًا، والعلاج واضح بلا تكاليف مفاجئة.",
        ),
        (
            "They called the next day to ask how {pet} was doing.",
            "اتصلوا في اليوم التالي للاطمئنان على {pet}. اهتمام يستحق الشكر.",
        ),
        (
            "Spotless clinic and very gentle hands.",
            "عيادة نظيفة جدًا وتعامل لطيف من الاستقبال حتى الطبيب.",
        ),
    ],
    Category.GROOMING: [
        (
            "{pet} came home soft, tidy and not stressed at all.",
            "نتيجة رائعة وتعامل حنون مع {pet}.",
        ),
        (
            "Exactly the trim I asked for, and finished on time.",
            "القصّة كما طلبت تمامًا، وانتهوا في الوقت المحدد.",
        ),
        (
            "The first place that managed the nails without a fight.",
            "أول مكان ينجح في قص الأظافر بلا معركة!",
        ),
    ],
    Category.BOARDING: [
        (
            "Photos of {pet} every morning. I could actually enjoy my trip.",
            "تصلني صور {pet} كل صباح، فسافرت وأنا مرتاح البال.",
        ),
        (
            "Clean, quiet rooms, and they followed our feeding notes exactly.",
            "غرف نظيفة وهادئة، والتزموا بمواعيد الأكل بدقة.",
        ),
        (
            "{pet} didn’t want to leave. We’ll be back for Eid.",
            "عناية ممتازة بـ{pet}. سنعود في إجازة العيد بإذن الله.",
        ),
    ],
    Category.TRAINING: [
        (
            "One session, and walks with {pet} are already easier.",
            "لاحظنا الفرق على {pet} من أول جلسة.",
        ),
        (
            "Kind methods, and homework that we could really follow.",
            "أسلوب لطيف وتمارين سهلة نطبقها في البيت.",
        ),
    ],
}
GENERAL_TEXTS = {
    5: [
        ("Quick, friendly and exactly as described.", "سرعة وتعامل راقٍ، وكل شيء مطابق للوصف."),
        ("No complaints at all. I’ll use them again.", "تجربة ممتازة وسأكررها بالتأكيد."),
    ],
    4: [
        (
            "Very good overall, just a little later than promised.",
            "تجربة جيدة جدًا، مع تأخير بسيط عن الموعد.",
        ),
        (
            "Friendly people and good quality, though not the cheapest.",
            "تعامل طيب وجودة عالية، لكن السعر مرتفع قليلًا.",
        ),
        (
            "Good value, and they answered my messages quickly.",
            "سعر مناسب ورد سريع على الرسائل.",
        ),
    ],
    3: [("Fine in the end, but we waited half an hour.", "مقبول، لكننا انتظرنا نصف ساعة.")],
}


def seed_reviews() -> None:
    random = Random(3)
    cutoff = get_now() - MIN_AGE
    seed_visit_ratings(random, cutoff)
    seed_trip_ratings(random, cutoff)
    mark_notifications_read(before=cutoff + RATING_DELAY)


def choose_stars(random: Random) -> int:
    return random.choices(list(STAR_WEIGHTS), list(STAR_WEIGHTS.values()))[0]


def choose_text(
    random: Random, stars: int, provider: Provider, author: User, used_texts: set[str]
) -> str | None:
    """Return a text in the author's language that is not in `used_texts`, and add it there."""
    specific_texts = FIVE_STAR_TEXTS.get(provider.category) if stars == 5 else None
    language_index = 0 if (author.name or "").isascii() else 1
    texts = [pair[language_index] for pair in specific_texts or GENERAL_TEXTS[stars]]
    unused_texts = [text for text in texts if text not in used_texts]
    if not unused_texts:
        return None
    text = random.choice(unused_texts)
    used_texts.add(text)
    return text


def seed_visit_ratings(random: Random, cutoff: datetime) -> None:
    """Insert the rows directly, since `rate_visit` would fill each provider's inbox."""
    bookings = db.session.scalars(
        select_bookings()
        .where(Booking.status == BookingStatus.COMPLETED, Booking.completed_at < cutoff)
        .order_by(Booking.end_at.desc())
    ).all()
    used_texts: defaultdict[UUID, set[str]] = defaultdict(set)
    for booking in bookings:
        stars = choose_stars(random)
        text = choose_text(
            random, stars, booking.provider, booking.owner, used_texts[booking.provider_id]
        )
        db.session.add(
            Rating(
                created_at=booking.end_at + RATING_DELAY,
                author_id=booking.owner_id,
                target_type=RatingTarget.VISIT,
                target_id=booking.id,
                provider_id=booking.provider_id,
                service_title=booking.title,
                stars=stars,
                text=text and text.format(pet=booking.pet.name),
            )
        )
    for provider_id in {booking.provider_id for booking in bookings}:
        refresh_provider_average(provider_id)
    commit()


def seed_trip_ratings(random: Random, cutoff: datetime) -> None:
    trips = db.session.scalars(
        select_trips()
        .where(Trip.status == TripStatus.DELIVERED, Trip.delivered_at < cutoff)
        .order_by(Trip.delivered_at.desc())
    ).all()
    used_texts: defaultdict[UUID, set[str]] = defaultdict(set)
    for trip in trips:
        stars = choose_stars(random)
        text = None
        if trip.purpose == TripPurpose.ORDER:
            text = choose_text(
                random, stars, trip.provider, trip.owner, used_texts[trip.provider_id]
            )
        with time_machine.travel(trip.updated_at + RATING_DELAY):
            rate_trip(trip.owner, trip.id, stars, max(stars, choose_stars(random)), text)
