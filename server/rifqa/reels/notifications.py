"""A notification never quotes the comment, because it would outlive its deletion or hiding."""

from rifqa.core.realtime import publish_change
from rifqa.notifications.models import Target
from rifqa.notifications.service import Template, notify
from rifqa.reels.models import Comment, Reel

COMMENTED = Template(
    Target.REEL,
    title={"en": "New comment", "ar": "تعليق جديد"},
    body={"en": "{name} commented on your reel.", "ar": "وصلك تعليق من {name} على مقطعك."},
)
REPLIED = Template(
    Target.REEL,
    title={"en": "New reply", "ar": "رد جديد"},
    body={"en": "{name} replied to your comment.", "ar": "وصلك رد من {name} على تعليقك."},
)


def notify_comment(reel: Reel, comment: Comment, parent: Comment | None) -> None:
    """Notify the reel's author and the author of `parent`, each at most once."""
    templates = {reel.author_id: COMMENTED}
    if parent:
        templates[parent.author_id] = REPLIED
    templates.pop(comment.author_id, None)
    name = comment.provider.name if comment.provider else comment.author.name or ""
    for user_id, template in templates.items():
        notify(user_id, template, reel.id, name=name)
        publish_change(user_id, "comments")
