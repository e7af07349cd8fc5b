def seed_products() -> None:
    pass
