"""Distances on a spherical Earth."""

import math
from typing import Any

from sqlalchemy.types import UserDefinedType

EARTH_RADIUS_KM = 6371.0

# The Cartesian position, in kilometres, of a row's latitude and longitude.
POSITION_SQL = (
    f"cube(ARRAY[{EARTH_RADIUS_KM} * cos(radians(latitude)) * cos(radians(longitude)), "
    f"{EARTH_RADIUS_KM} * cos(radians(latitude)) * sin(radians(longitude)), "
    f"{EARTH_RADIUS_KM} * sin(radians(latitude))])"
)


class Cube(UserDefinedType[str]):
    """PostgreSQL's `cube` type, whose GiST index returns rows in order of distance."""

    cache_ok = True

    def get_col_spec(self, **_options: Any) -> str:
        return "cube"


def compute_position(latitude: float, longitude: float) -> tuple[float, float, float]:
    """Return the position that POSITION_SQL computes for a stored row."""
    latitude_radians, longitude_radians = math.radians(latitude), math.radians(longitude)
    return (
        EARTH_RADIUS_KM * math.cos(latitude_radians) * math.cos(longitude_radians),
        EARTH_RADIUS_KM * math.cos(latitude_radians) * math.sin(longitude_radians),
        EARTH_RADIUS_KM * math.sin(latitude_radians),
    )


def convert_chord_to_arc(chord_km: float) -> float:
    """Return the haversine distance between two points that are `chord_km` apart in space."""
    return 2 * EARTH_RADIUS_KM * math.asin(min(1, chord_km / (2 * EARTH_RADIUS_KM)))


def convert_arc_to_chord(arc_km: float) -> float:
    return 2 * EARTH_RADIUS_KM * math.sin(arc_km / (2 * EARTH_RADIUS_KM))


def compute_distance_km(origin: tuple[float, float], destination: tuple[float, float]) -> float:
    """Return the haversine distance between two (latitude, longitude) pairs."""
    return convert_chord_to_arc(
        math.dist(compute_position(*origin), compute_position(*destination))
    )
