from marshmallow import fields

from rifqa.core.pagination import build_page_schema
from rifqa.core.schemas import Choice, Localized, ResponseSchema
from rifqa.deletion.obligations import ObligationKind
from rifqa.notifications.models import Target


class ObligationSchema(ResponseSchema):
    kind = Choice(ObligationKind)
    title = Localized(allow_none=True)
    amount_minor = fields.Integer()
    target = Choice(Target, allow_none=True)
    target_id = fields.UUID(allow_none=True)


ObligationPageSchema = build_page_schema(ObligationSchema)
