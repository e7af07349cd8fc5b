from marshmallow import fields

from rifqa.core.pagination import build_page_schema
from rifqa.core.schemas import Latitude, Localized, Longitude, RequestSchema, ResponseSchema, Text


class CityQuerySchema(RequestSchema):
    query = Text(200, load_default=None)


class PointQuerySchema(RequestSchema):
    latitude = Latitude(required=True)
    longitude = Longitude(required=True)


class CitySchema(ResponseSchema):
    id = fields.Integer()
    name_en = fields.String()
    name_ar = fields.String()
    country_code = fields.String()
    country_name = Localized()
    latitude = fields.Float()
    longitude = fields.Float()
    time_zone = fields.String()


CityPageSchema = build_page_schema(CitySchema)
