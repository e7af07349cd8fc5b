def seed_bookings() -> None:
    pass
