def seed_reels() -> None:
    pass
