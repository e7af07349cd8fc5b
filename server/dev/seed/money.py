def seed_money() -> None:
    pass
