from marshmallow import fields

from rifqa.core.pagination import build_page_schema
from rifqa.core.schemas import Instant, ResponseSchema
from rifqa.media.schemas import PersonSchema
from rifqa.providers.schemas import ProviderSummarySchema


class BlockSchema(ResponseSchema):
    id = fields.UUID()
    created_at = Instant()
    user = fields.Nested(PersonSchema, attribute="blocked")
    provider = fields.Nested(ProviderSummarySchema, attribute="blocked_provider", allow_none=True)


BlockPageSchema = build_page_schema(BlockSchema)
