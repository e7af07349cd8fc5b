"""Writing, voting on, pinning and removing comments."""

from uuid import UUID

from sqlalchemy import update

from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db, insert_row
from rifqa.core.errors import ForbiddenError, NotFoundError
from rifqa.reels.models import Comment, CommentVote, Reel, VoteValue
from rifqa.reels.notifications import notify_comment
from rifqa.reels.threads import CommentAction, CommentView, get_comment_view, list_comment_actions
from rifqa.reels.visibility import get_visible_reel, lock_visible_comment


def create_comment(author: User, reel_id: UUID, body: str, parent_id: UUID | None) -> CommentView:
    """Add a comment. If `parent_id` is itself a reply, the new one joins the same thread."""
    reel = get_visible_reel(author, reel_id)
    parent = lock_visible_comment(author, parent_id)[0] if parent_id else None
    if parent and parent.reel_id != reel.id:
        raise NotFoundError
    root_id = parent and (parent.parent_id or parent.id)
    comment = insert_row(
        Comment(reel_id=reel.id, author_id=author.id, parent_id=root_id, body=body)
    )
    view = get_comment_view(author, reel, comment.id)
    notify_comment(reel, view.comment, parent)
    commit()
    return view


def set_vote(user: User, comment_id: UUID, value: VoteValue | None) -> CommentView:
    """Replace the user's vote with `value`. It is idempotent, so the app can retry it."""
    comment, reel = lock_visible_comment(user, comment_id)
    vote = db.session.get(CommentVote, (comment.id, user.id))
    if vote:
        adjust_vote_count(comment, vote.value, -1)
        db.session.delete(vote)
    if value:
        adjust_vote_count(comment, value, 1)
        db.session.add(CommentVote(comment_id=comment.id, user_id=user.id, value=value))
    view = get_comment_view(user, reel, comment.id)
    commit()
    return view


def adjust_vote_count(comment: Comment, value: VoteValue, difference: int) -> None:
    if value == VoteValue.LIKE:
        comment.like_count += difference
    else:
        comment.dislike_count += difference


def lock_comment_for_action(user: User, comment_id: UUID, *actions: CommentAction) -> Comment:
    """Lock the comment, and require that one of `actions` is allowed for `user`."""
    comment, reel = lock_visible_comment(user, comment_id)
    if set(actions).isdisjoint(list_comment_actions(user, reel, comment)):
        raise ForbiddenError("forbidden", f"The comment's allowedActions lacks {actions[0]}.")
    return comment


def pin_comment(user: User, comment_id: UUID) -> None:
    comment = lock_comment_for_action(user, comment_id, CommentAction.PIN, CommentAction.UNPIN)
    db.session.execute(
        update(Reel).where(Reel.id == comment.reel_id).values(pinned_comment_id=comment.id)
    )
    commit()


def unpin_comment(user: User, comment_id: UUID) -> None:
    clear_pin(lock_comment_for_action(user, comment_id, CommentAction.UNPIN, CommentAction.PIN))
    commit()


def delete_comment(user: User, comment_id: UUID) -> None:
    """Mark the comment deleted. Its text stays for the moderation of its open reports."""
    comment = lock_comment_for_action(user, comment_id, CommentAction.DELETE)
    comment.deleted_at = get_now()
    clear_pin(comment)
    commit()


def hide_comment(comment: Comment) -> None:
    """Hide the locked `comment`, without committing."""
    comment.hidden_at = get_now()
    clear_pin(comment)


def clear_pin(comment: Comment) -> None:
    db.session.execute(
        update(Reel).where(Reel.pinned_comment_id == comment.id).values(pinned_comment_id=None)
    )
