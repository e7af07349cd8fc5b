from datetime import timedelta
from uuid import UUID

import time_machine
from sqlalchemy import select

from dev.seed.accounts import list_customers
from dev.seed.media import import_file
from dev.seed.reel_catalog import REELS, SeedComment
from dev.seed.reel_clips import get_clip_path
from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.media.models import MediaKind
from rifqa.providers.models import Provider
from rifqa.ratings.models import Rating
from rifqa.reels.comments import create_comment, delete_comment, pin_comment
from rifqa.reels.feed import create_reel
from rifqa.reels.models import Comment, CommentVote, Reel, VoteValue
from rifqa.reports.models import ReportReason, ReportTarget
from rifqa.reports.service import create_report

NEWEST_REEL_AGE = timedelta(hours=3)
REEL_INTERVAL = timedelta(hours=9)
COMMENT_INTERVAL = timedelta(minutes=17)


def seed_reels() -> None:
    customers = list_customers()
    now = get_now()
    for index, seed in enumerate(REELS):
        author = get_user(seed.author)
        media = import_file(author, MediaKind.VIDEO, get_clip_path(seed.scene))
        posted_at = now - NEWEST_REEL_AGE - index * REEL_INTERVAL
        with time_machine.travel(posted_at, tick=False) as traveller:
            reel = create_reel(author, media.id, seed.caption).reel
            for thread in seed.comments:
                seed_comment(reel, thread, customers, traveller)
            for reporter, reason in zip(customers, seed.reports, strict=False):
                create_report(reporter, ReportTarget.REEL, reel.id, reason)
    seed_review_report()


def seed_review_report() -> None:
    """Make the provider with the lowest-rated review report it."""
    rows = db.session.execute(
        select(Rating.id, User)
        .join(Provider, Provider.id == Rating.provider_id)
        .join(User, User.id == Provider.user_id)
        .where(Rating.text.is_not(None))
        .order_by(Rating.stars, Rating.created_at)
        .limit(1)
    )
    for rating_id, reporter in rows.all():
        create_report(reporter, ReportTarget.REVIEW, rating_id, ReportReason.OTHER)


def get_user(name: str) -> User:
    return db.session.scalars(select(User).where(User.name == name)).one()


def seed_comment(
    reel: Reel,
    seed: SeedComment,
    customers: list[User],
    traveller: time_machine.Traveller,
    parent_id: UUID | None = None,
) -> None:
    traveller.shift(COMMENT_INTERVAL)
    author = get_user(seed.author)
    comment = create_comment(author, reel.id, seed.body, parent_id).comment
    seed_reactions(comment, seed, customers)
    for reply in seed.replies:
        seed_comment(reel, reply, customers, traveller, comment.id)
    if seed.is_pinned:
        pin_comment(reel.author, comment.id)
    if seed.is_deleted:
        delete_comment(author, comment.id)


def seed_reactions(comment: Comment, seed: SeedComment, customers: list[User]) -> None:
    others = [customer for customer in customers if customer.id != comment.author_id]
    values = [VoteValue.LIKE] * seed.like_count + [VoteValue.DISLIKE] * seed.dislike_count
    db.session.add_all(
        CommentVote(comment_id=comment.id, user_id=voter.id, value=value)
        for voter, value in zip(others[: len(values)], values, strict=True)
    )
    comment.like_count, comment.dislike_count = seed.like_count, seed.dislike_count
    commit()
    for reporter, reason in zip(others, seed.reports, strict=False):
        create_report(reporter, ReportTarget.COMMENT, comment.id, reason)
