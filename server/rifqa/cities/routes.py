from flask_smorest import Blueprint

from rifqa.cities import service
from rifqa.cities.schemas import CityPageSchema, CityQuerySchema, CitySchema, PointQuerySchema
from rifqa.cities.service import City
from rifqa.core.api import allow_anonymous
from rifqa.core.pagination import Page

blueprint = Blueprint("cities", __name__)


@blueprint.get("/cities")
@allow_anonymous
@blueprint.arguments(CityQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CityPageSchema)
def search_cities(query: str | None) -> Page[City]:
    return Page(service.search_cities(query))


@blueprint.get("/cities/nearest")
@allow_anonymous
@blueprint.arguments(PointQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CitySchema)
def get_nearest_city(latitude: float, longitude: float) -> City:
    return service.find_nearest_city(latitude, longitude)
