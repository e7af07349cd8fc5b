def seed_pets() -> None:
    pass
