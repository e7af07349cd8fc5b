"""Conversations between the test logins, written through the real services."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import time_machine
from sqlalchemy import select, update

from dev.sample_media import generate_voice
from dev.seed import logins
from dev.seed.accounts import get_seeded_user, list_customers
from dev.seed.media import find_photo, import_content
from rifqa.accounts.models import User
from rifqa.chat.conversations import open_conversation
from rifqa.chat.messages import send_message
from rifqa.chat.receipts import mark_read
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.media.models import Media, MediaKind
from rifqa.notifications.models import Notification
from rifqa.providers.models import Category, Provider
from rifqa.providers.service import get_own_provider

DAY_MINUTES = 24 * 60


@dataclass(frozen=True)
class Line:
    is_from_owner: bool
    minutes_ago: int
    body: str | None = None
    photo_keyword: str | None = None
    voice_seconds: int | None = None
    is_read: bool = True


BOARDING_LINES = [
    Line(True, DAY_MINUTES + 40, "Hello! Can Mishmish bring her own blanket?"),
    Line(False, DAY_MINUTES + 31, "Of course. A familiar smell helps them settle in."),
    Line(True, 26, "Could I see where she’ll sleep?"),
    Line(False, 23, "The sunny room. Our guests love it.", photo_keyword="cat-tabby-on-bed"),
    Line(True, 22, voice_seconds=10),
    Line(False, 18, "Noted, no chicken. See you both soon!", is_read=False),
]
CLINIC_LINES = [
    Line(True, DAY_MINUTES + 200, "Loza is eating well again. Should she finish the tablets?"),
    Line(False, DAY_MINUTES + 185, "Good news! Yes, please finish all five days."),
    Line(False, DAY_MINUTES + 184, voice_seconds=14),
    Line(True, DAY_MINUTES + 170, "Will do. Thank you, doctor."),
]
GROOMING_LINES = [
    Line(True, 4 * DAY_MINUTES + 30, "Mishmish is nervous around clippers. Is that a problem?"),
    Line(False, 4 * DAY_MINUTES + 12, "Not at all, we can use a comb.", "grooming-persian-cat"),
]
VACCINE_LINES = [
    Line(True, 95, "السلام عليكم، هل يتوفر لديكم تطعيم السعار هذا الأسبوع؟"),
    Line(False, 80, "وعليكم السلام، نعم متوفر. أحضر معك دفتر التطعيمات من فضلك."),
    Line(True, 9, "ممتاز. هل يحتاج رعد إلى صيام قبل الموعد؟", is_read=False),
    Line(True, 8, "وكم يستغرق تقريبًا؟", is_read=False),
]
STAY_LINES = [
    Line(True, 310, "How did Sukkar sleep last night?"),
    Line(False, 300, "Like a queen, and she finished her breakfast.", "cat-white-resting"),
    Line(True, 295, "That made my day. Thank you!"),
]


def seed_chat() -> None:
    owner = get_seeded_user(logins.OWNER_PHONE)
    clinic = get_seeded_user(logins.CLINIC_PHONE)
    boarding_house = get_seeded_user(logins.BOARDING_PHONE)
    first_customer, second_customer, *_ = list_customers()

    seed_conversation(owner, boarding_house, BOARDING_LINES)
    seed_conversation(owner, clinic, CLINIC_LINES)
    seed_conversation(owner, get_groomer(), GROOMING_LINES)
    seed_conversation(second_customer, clinic, VACCINE_LINES)
    seed_conversation(first_customer, boarding_house, STAY_LINES)
    settle_notifications()


def get_groomer() -> User:
    statement = select(User).join(Provider).where(Provider.category == Category.GROOMING)
    return db.session.scalars(statement.order_by(Provider.created_at).limit(1)).one()


def seed_conversation(owner: User, provider_user: User, lines: list[Line]) -> None:
    conversation = open_conversation(owner, get_own_provider(provider_user).id).conversation
    now = get_now()
    for line in lines:
        sender, recipient = (owner, provider_user) if line.is_from_owner else (provider_user, owner)
        media = create_attachment(sender, line)
        with time_machine.travel(now - timedelta(minutes=line.minutes_ago)):
            media_id = media.id if media else None
            message = send_message(sender, conversation.id, uuid4(), line.body, media_id)
            if line.is_read:
                mark_read(recipient, conversation.id, message.sequence, is_played=True)


def create_attachment(sender: User, line: Line) -> Media | None:
    if line.voice_seconds:
        return import_content(sender, MediaKind.VOICE, generate_voice(line.voice_seconds))
    return find_photo(sender, line.photo_keyword) if line.photo_keyword else None


def settle_notifications() -> None:
    """Send no e-mail about seeded history, and leave only the last day's entries unread."""
    db.session.execute(update(Notification).values(alert_due_at=None))
    db.session.execute(
        update(Notification)
        .where(Notification.created_at < get_now() - timedelta(days=1))
        .values(read_at=Notification.created_at)
    )
    commit()
