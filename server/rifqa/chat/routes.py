from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.chat import conversations, messages, schemas
from rifqa.chat.models import Conversation, Message
from rifqa.core.pagination import Page, PageQuerySchema

blueprint = Blueprint("conversations", __name__)


@blueprint.get("/conversations")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.ConversationPageSchema)
def list_conversations(query: dict[str, Any]) -> Page[Conversation]:
    return conversations.list_conversations(get_current_user(), **query)


@blueprint.post("/conversations")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.arguments(schemas.ConversationRequestSchema)
@blueprint.response(200, schemas.ConversationDetailSchema)
def open_conversation(body: dict[str, Any]) -> conversations.ConversationDetail:
    return conversations.open_conversation(get_current_user(), **body)


# The pinned booking and the restriction change with the records of these tags.
@blueprint.get("/conversations/<uuid:id>", tags=["chat", "bookings", "orders", "blocks"])
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.response(200, schemas.ConversationDetailSchema)
def get_conversation(id: UUID) -> conversations.ConversationDetail:
    return conversations.get_conversation_detail(get_current_user(), id)


@blueprint.get("/conversations/<uuid:id>/messages", tags=["messages"])
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.arguments(schemas.MessageQuerySchema, location="query")
@blueprint.response(200, schemas.MessagePageSchema)
def list_messages(query: dict[str, Any], id: UUID) -> Page[Message]:
    return messages.list_messages(get_current_user(), id, **query)
