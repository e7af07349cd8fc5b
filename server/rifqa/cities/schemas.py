from typing import Any

from babel.dates import get_timezone_location
from marshmallow import fields

from rifqa.core.localization import get_request_language
from rifqa.core.pagination import build_page_schema
from rifqa.core.schemas import Latitude, Localized, Longitude, RequestSchema, ResponseSchema, Text


class TimeZoneName(fields.String):
    """The object's `time_zone` in the request's language, such as "Egypt Time"."""

    def get_value(self, obj: Any, *_args: Any, **_options: Any) -> str:
        return get_timezone_location(obj.time_zone, locale=get_request_language())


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
    time_zone_name = TimeZoneName()


CityPageSchema = build_page_schema(CitySchema)
