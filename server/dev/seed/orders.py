def seed_orders() -> None:
    pass
