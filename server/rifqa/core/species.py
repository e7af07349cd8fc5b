from enum import StrEnum


class Species(StrEnum):
    CAT = "cat"
    DOG = "dog"
    BIRD = "bird"
    RABBIT = "rabbit"
    RODENT = "rodent"
    REPTILE = "reptile"
    FISH = "fish"
    OTHER = "other"
