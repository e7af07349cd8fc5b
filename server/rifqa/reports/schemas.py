from marshmallow import fields

from rifqa.core.pagination import PageQuerySchema, build_page_schema
from rifqa.core.schemas import Choice, Instant, Localized, RequestSchema, ResponseSchema, Text
from rifqa.media.schemas import MediaSchema, PersonSchema
from rifqa.reports.models import ReportReason, ReportTarget


class ReportRequestSchema(RequestSchema):
    target = Choice(ReportTarget, required=True)
    target_id = fields.UUID(required=True)
    reason = Choice(ReportReason, required=True)


class ReportQuerySchema(PageQuerySchema):
    target = Choice(ReportTarget, load_default=None)


class ReportResolutionSchema(RequestSchema):
    reason = Text(500, load_default=None)


class ReasonCountSchema(ResponseSchema):
    reason = Choice(ReportReason)
    count = fields.Integer()


class ReelContextSchema(ResponseSchema):
    caption = fields.String(allow_none=True)
    media = fields.Nested(MediaSchema, allow_none=True)


class ReportedContentSchema(ResponseSchema):
    text = fields.String(allow_none=True)
    is_hidden = fields.Boolean()
    is_deleted = fields.Boolean()
    media = fields.Nested(MediaSchema, allow_none=True)
    reel = fields.Nested(ReelContextSchema, allow_none=True)
    parent_text = fields.String(allow_none=True)
    stars = fields.Integer(allow_none=True)
    provider_name = Localized(allow_none=True)


class ReportCaseSchema(ResponseSchema):
    id = fields.UUID(attribute="first_report.id")
    created_at = Instant(attribute="first_report.created_at")
    target = Choice(ReportTarget, attribute="first_report.target")
    author = fields.Nested(PersonSchema, attribute="first_report.author")
    is_author_suspended = fields.Boolean()
    content = fields.Nested(ReportedContentSchema)
    reasons = fields.Nested(ReasonCountSchema, many=True)


ReportCasePageSchema = build_page_schema(ReportCaseSchema)
