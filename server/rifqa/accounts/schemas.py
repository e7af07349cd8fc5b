from marshmallow import fields

from rifqa.accounts.identifiers import Identifier
from rifqa.core.localization import Language
from rifqa.core.schemas import Choice, RequestSchema, ResponseSchema, Text


class CodeRequestSchema(RequestSchema):
    identifier = Identifier(required=True)


class CodeVerificationSchema(CodeRequestSchema):
    code = Text(20, required=True)


class SignInSchema(CodeVerificationSchema):
    language = Choice(Language, load_default=None)


class SentCodeSchema(ResponseSchema):
    identifier = fields.String()
    resend_after_seconds = fields.Integer()
    is_region_restricted = fields.Boolean()


class SessionUserSchema(ResponseSchema):
    id = fields.UUID()


class SessionSchema(ResponseSchema):
    token = fields.String()
    user = fields.Nested(SessionUserSchema)
