from marshmallow import fields

from rifqa.accounts.identifiers import Phone
from rifqa.addresses.models import AddressLabel
from rifqa.core.pagination import build_page_schema
from rifqa.core.schemas import Choice, Latitude, Longitude, RequestSchema, ResponseSchema, Text


class AddressRequestSchema(RequestSchema):
    label = Choice(AddressLabel, load_default=AddressLabel.HOME)
    latitude = Latitude(required=True)
    longitude = Longitude(required=True)
    district = Text(60, required=True)
    building = Text(120, required=True)
    note = Text(300, load_default=None)
    phone = Phone(required=True)


class AddressSnapshotSchema(ResponseSchema):
    latitude = fields.Float()
    longitude = fields.Float()
    district = fields.String()
    building = fields.String()
    note = fields.String(allow_none=True)
    phone = fields.String()


class AddressSchema(AddressSnapshotSchema):
    id = fields.UUID()
    label = Choice(AddressLabel)


AddressPageSchema = build_page_schema(AddressSchema)
