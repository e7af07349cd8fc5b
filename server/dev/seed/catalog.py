"""What the seeded providers of each category say about themselves and offer."""

from typing import NamedTuple

from rifqa.core.species import Species
from rifqa.providers.models import Category, ServiceKind

CATS_AND_DOGS = (Species.CAT, Species.DOG)
DOGS = (Species.DOG,)


class Offer(NamedTuple):
    title_en: str
    title_ar: str
    price: int
    duration_minutes: int
    species: tuple[Species, ...] = tuple(Species)
    kind: ServiceKind = ServiceKind.VISIT


OFFERS: dict[Category, list[Offer]] = {
    Category.CLINIC: [
        Offer("General check-up", "فحص عام", 200, 30),
        Offer("Vaccination", "تطعيم", 120, 15),
        Offer("Dental cleaning", "تنظيف الأسنان", 450, 90, CATS_AND_DOGS),
    ],
    Category.SHOP: [],
    Category.GROOMING: [
        Offer("Bath and blow-dry", "استحمام وتجفيف", 110, 45, CATS_AND_DOGS),
        Offer("Full groom", "عناية كاملة", 220, 90, CATS_AND_DOGS),
        Offer("Nail trim", "قص الأظافر", 45, 15),
    ],
    Category.BOARDING: [
        Offer("Standard stay", "إقامة عادية", 80, 60, kind=ServiceKind.STAY),
        Offer(
            "Stay with daily play", "إقامة مع لعب يومي", 130, 60, CATS_AND_DOGS, ServiceKind.STAY
        ),
    ],
    Category.TRAINING: [
        Offer("Obedience session", "حصة طاعة", 180, 60, DOGS),
        Offer("Puppy basics", "أساسيات الجراء", 140, 45, DOGS),
        Offer("Behaviour consultation", "استشارة سلوكية", 250, 60, CATS_AND_DOGS),
    ],
    Category.TRANSPORT: [
        Offer("Ride within the city", "مشوار داخل المدينة", 60, 60, kind=ServiceKind.TRANSPORT),
        Offer("Airport transfer", "توصيل إلى المطار", 150, 90, kind=ServiceKind.TRANSPORT),
    ],
}

DESCRIPTIONS = {
    Category.CLINIC: {
        "en": "Vets for cats, dogs and small animals, with an in-house lab, digital X-ray and a "
        "quiet waiting room for cats.",
        "ar": "أطباء للقطط والكلاب والحيوانات الصغيرة، مع مختبر داخلي وأشعة رقمية وصالة انتظار "
        "هادئة للقطط.",
    },
    Category.SHOP: {
        "en": "Food, litter, toys and beds from brands we use ourselves, delivered to your door.",
        "ar": "طعام ورمل وألعاب وأسرّة من علامات نستخدمها بأنفسنا، ونوصلها حتى بابك.",
    },
    Category.GROOMING: {
        "en": "One pet at a time, with gentle shampoos and no cages or sedation.",
        "ar": "نعتني بأليف واحد في كل مرة، بشامبو لطيف ودون أقفاص أو مهدئات.",
    },
    Category.BOARDING: {
        "en": "Air-conditioned private rooms, carers on site all night, and photos every day.",
        "ar": "غرف خاصة مكيّفة، ومشرفون طوال الليل، وصور تصلك كل يوم.",
    },
    Category.TRAINING: {
        "en": "Reward-based training in an indoor arena, with a plan to practise at home.",
        "ar": "تدريب قائم على المكافأة في صالة مغلقة، مع خطة تتابعها في المنزل.",
    },
    Category.TRANSPORT: {
        "en": "Door-to-door rides in air-conditioned vans, with a clean carrier for every pet.",
        "ar": "مشاوير من الباب إلى الباب في سيارات مكيّفة، مع قفص نظيف لكل أليف.",
    },
}

VETS = [("Dr. Sara", "د. سارة"), ("Dr. Omar", "د. عمر"), ("Dr. Majed", "د. ماجد")]
CARERS = [("Rana", "رنا"), ("Tariq", "طارق")]

# Words in the file names of real photos, when SEED_PHOTO_DIRECTORY is set.
PHOTO_KEYWORDS = {
    Category.CLINIC: "vet",
    Category.SHOP: "product",
    Category.GROOMING: "grooming",
    Category.BOARDING: "boarding",
    Category.TRAINING: "training",
    Category.TRANSPORT: "transport",
}
