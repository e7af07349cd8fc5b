"""The inbox holds one entry per conversation: its latest incoming message."""

from rifqa.accounts.models import User
from rifqa.chat.models import Conversation, Message, MessageType
from rifqa.notifications.models import Target
from rifqa.notifications.service import Template, delete_notifications, notify

MAX_PREVIEW_LENGTH = 120

NEW_MESSAGE = Template(
    Target.CONVERSATION,
    title={"en": "{sender}", "ar": "{sender}"},
    body={"en": "{preview}", "ar": "{preview}"},
)
MEDIA_PREVIEWS = {
    MessageType.PHOTO: {"en": "Photo", "ar": "صورة"},
    MessageType.VIDEO: {"en": "Video", "ar": "فيديو"},
    MessageType.VOICE: {"en": "Voice message", "ar": "رسالة صوتية"},
}


def notify_recipient(conversation: Conversation, sender: User, message: Message) -> None:
    is_from_owner = sender.id == conversation.owner_id
    delete_notifications(message.recipient_id, conversation.id)
    notify(
        message.recipient_id,
        NEW_MESSAGE,
        conversation.id,
        sender=(sender.name or "") if is_from_owner else conversation.provider.name,
        preview=truncate_preview(message.body) if message.body else MEDIA_PREVIEWS[message.type],
    )


def truncate_preview(body: str) -> str:
    return body if len(body) <= MAX_PREVIEW_LENGTH else f"{body[:MAX_PREVIEW_LENGTH]}…"
