"""Search in the bundled city list. Place data from GeoNames (geonames.org), CC BY 4.0, modified."""

import csv
import re
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from babel import Locale

from rifqa.core.config import get_config
from rifqa.core.geography import compute_distance_km
from rifqa.core.localization import Language, LocalizedText
from rifqa.core.text import normalize_search_text

MAX_RESULT_COUNT = 20


@dataclass(frozen=True)
class City:
    id: int
    name_en: str
    name_ar: str
    country_code: str
    latitude: float
    longitude: float
    time_zone: str
    # Normalised names, each delimited as "| name |" for whole-name and whole-word matching.
    search_text: str

    @property
    def country_name(self) -> LocalizedText:
        return {
            language: Locale(language).territories.get(self.country_code, self.country_code)
            for language in Language
        }


@cache
def load_cities() -> list[City]:
    """Return the cities in descending order of population."""
    with Path(__file__).with_name("cities.csv").open(encoding="utf-8", newline="") as file:
        rows = sorted(csv.DictReader(file), key=lambda row: -int(row["population"] or 0))
    return [parse_city(row) for row in rows]


def parse_city(row: dict[str, str]) -> City:
    names = [row["name_en"], row["name_ar"], *row["alternate_names"].split("|")]
    return City(
        id=int(row["geonames_id"]),
        name_en=row["name_en"],
        name_ar=row["name_ar"] or row["name_en"],
        country_code=row["country_code"],
        latitude=float(row["latitude"]),
        longitude=float(row["longitude"]),
        time_zone=row["time_zone"],
        search_text=f"| {' | '.join(normalize_search_text(name) for name in names if name)} |",
    )


def search_cities(query: str | None) -> list[City]:
    """Return the best matches of a city name or an address; home-country cities rank first."""
    home_country = get_config().phone_region
    cities = sorted(load_cities(), key=lambda city: city.country_code != home_country)
    name = normalize_search_text(query or "")
    if not name:
        return cities[:MAX_RESULT_COUNT]
    patterns = [f"| {name} |", f"| {name}", f" {name}", f" ال{name}"]
    return match_cities(cities, patterns) or match_cities(
        cities, list_address_patterns(query or "")
    )


def list_address_patterns(address: str) -> list[str]:
    """Return whole-name patterns for each comma-separated part, then each word, last first."""
    parts = [normalize_search_text(part) for part in re.split("[,،]", address)]
    words = [word for word in normalize_search_text(address).split() if len(word) > 2]
    return [f"| {name} |" for name in [*reversed(parts), *reversed(words)] if name]


def match_cities(cities: list[City], patterns: list[str]) -> list[City]:
    matches = {
        city.id: city for pattern in patterns for city in cities if pattern in city.search_text
    }
    return list(matches.values())[:MAX_RESULT_COUNT]


def find_nearest_city(latitude: float, longitude: float) -> City:
    return min(
        load_cities(),
        key=lambda city: compute_distance_km(
            (latitude, longitude), (city.latitude, city.longitude)
        ),
    )
