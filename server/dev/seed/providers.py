def seed_providers() -> None:
    pass
