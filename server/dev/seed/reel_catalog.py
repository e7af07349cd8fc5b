"""The seeded reels, newest first. An author is a provider's or a user's English name."""

from dataclasses import dataclass, field

from dev.seed.reel_clips import Scene
from rifqa.reports.models import ReportReason


@dataclass(frozen=True)
class SeedComment:
    author: str
    body: str
    like_count: int = 0
    dislike_count: int = 0
    replies: list["SeedComment"] = field(default_factory=list)
    reports: list[ReportReason] = field(default_factory=list)
    is_pinned: bool = False
    is_deleted: bool = False


@dataclass(frozen=True)
class SeedReel:
    author: str
    caption: str
    scene: Scene
    comments: list[SeedComment] = field(default_factory=list)
    reports: list[ReportReason] = field(default_factory=list)


SPA = "Bubbles Pet Spa"
CLINIC = "Al Nakheel Vet Clinic"
HOTEL = "Whiskers Hotel"
SHOP = "Bayt Alif Pet Supplies"
ACADEMY = "Good Dog Academy"
NOURA, FAISAL = "Noura Al Harbi", "Faisal Al Otaibi"
REEM, LINA, OMAR, MAYA = "Reem Al Qahtani", "Lina Haddad", "Omar Siddiqui", "Maya Fernandes"
KHALID, SARA, HIND, ABDULLAH = "خالد العتيبي", "سارة الدوسري", "هند الشمري", "عبدالله الغامدي"

REELS = [
    SeedReel(
        SPA,
        "First bath, no complaints.",
        Scene("poodle", "bubbles", ("#7C5CE0", "#FFC2DE"), ("#E79AD2", "#C873C4", "#9450AE")),
        [
            SeedComment(
                NOURA,
                "They were so gentle with my cat too. Ask for the oat shampoo!",
                like_count=7,
                is_pinned=True,
                replies=[
                    SeedComment(SPA, "Thank you, see you next month.", like_count=4),
                    SeedComment(SARA, "هل يناسب الشامبو البشرة الحساسة؟", like_count=1),
                    SeedComment(SPA, "نعم، فهو خالٍ من العطور ومناسب للبشرة الحساسة.", like_count=2),
                ],
            ),
            SeedComment(
                ABDULLAH,
                "عروض حصرية! اربح جوالًا مجانًا، راسلني الآن",
                dislike_count=4,
                reports=[ReportReason.SPAM, ReportReason.SPAM, ReportReason.MISLEADING],
            ),
            SeedComment(LINA, "That little walk at the end made my day.", like_count=3),
            SeedComment(KHALID, "ما شاء الله، النتيجة رائعة. كم تستغرق الجلسة؟", like_count=5),
            SeedComment(FAISAL, "Do you take large breeds?", like_count=2, dislike_count=1),
        ],
    ),
    SeedReel(
        CLINIC,
        "مشمش أنهى تطعيماته السنوية ويغادر بكل ثقة. لا تنسوا موعد تطعيم أليفكم!",
        Scene("cat", "green-heart", ("#1E9BD7", "#D6F6FF"), ("#9ADBB4", "#4FBF85", "#1F9160")),
        [
            SeedComment(
                HIND,
                "متى يبدأ أول تطعيم للقطط الصغيرة؟",
                like_count=6,
                is_pinned=True,
                replies=[SeedComment(CLINIC, "من عمر ثمانية أسابيع، ونسعد باستقبالكم.", 5)],
            ),
            SeedComment(
                OMAR,
                "Indoor cats never need vaccines, save your money.",
                dislike_count=5,
                reports=[ReportReason.MISLEADING, ReportReason.MISLEADING],
            ),
            SeedComment(
                MAYA,
                "Are you open on Fridays?",
                is_deleted=True,
                replies=[SeedComment(REEM, "They are, I went last Friday evening.", 2)],
            ),
        ],
    ),
    SeedReel(
        NOURA,
        "Loza heard the word “walk”.",
        Scene("dog", "bone", ("#F2683C", "#FFE3A3"), ("#F4B266", "#DD8546", "#A9532F")),
        [
            SeedComment(OMAR, "Bella does exactly this. Park meet-up on Saturday?", like_count=2),
            SeedComment(SARA, "لوزة أجمل كلبة في الحي!", like_count=4),
        ],
    ),
    SeedReel(
        HOTEL,
        "The night round. Every guest gets a window, a blanket and a bedtime snack.",
        Scene("black-cat", "sparkles", ("#141B4D", "#9B8CE8"), ("#B9ACF2", "#8F7FDB", "#6555B5")),
        [SeedComment(REEM, "Sukkar stayed five nights and didn’t want to come home.", 6)],
    ),
    SeedReel(
        ACADEMY,
        "الأسبوع الثالث من التدريب: مشي هادئ دون شدّ المقود.",
        Scene(
            "guide-dog", "glowing-star", ("#0E8F9B", "#D9F7E8"), ("#B5DD8B", "#7DBE5A", "#4A8F3C")
        ),
    ),
    SeedReel(
        SHOP,
        "New toys are in. We deliver across Riyadh.",
        Scene("rabbit", "yarn", ("#E8508D", "#FFE0C7"), ("#FFB59E", "#F58A80", "#C95668")),
        [SeedComment(SARA, "قطن وصلته اللعبة اليوم وما تركها من الصبح.", like_count=3)],
        reports=[ReportReason.SPAM],
    ),
]
