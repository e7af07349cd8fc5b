from datetime import timedelta

import time_machine
from sqlalchemy import select

from dev.seed.accounts import list_customers
from dev.seed.media import import_file
from dev.seed.reel_catalog import REELS, SeedComment, SeedReel
from dev.seed.reel_clips import get_clip_path
from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db, insert_row
from rifqa.media.models import MediaKind
from rifqa.reels.comments import create_comment, delete_comment, pin_comment
from rifqa.reels.feed import create_reel
from rifqa.reels.models import Comment, CommentVote, Reel, VoteValue
from rifqa.reports.models import ReportTarget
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
                seed_thread(reel, thread, customers, traveller)
            for reporter, reason in zip(customers, seed.reports, strict=False):
                create_report(reporter, ReportTarget.REEL, reel.id, reason)


def get_user(name: str) -> User:
    return db.session.scalars(select(User).where(User.name == name)).one()


def seed_thread(
    reel: Reel, seed: SeedComment, customers: list[User], traveller: time_machine.Traveller
) -> None:
    root = None
    for entry in [seed, *seed.replies]:
        traveller.shift(COMMENT_INTERVAL)
        view = create_comment(get_user(entry.author), reel.id, entry.body, root and root.id)
        root = root or view.comment
        seed_reactions(view.comment, entry, customers)
    if root and seed.is_pinned:
        pin_comment(reel.author, root.id)
    if root and seed.is_deleted:
        delete_comment(get_user(seed.author), root.id)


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
