from dev.seed.accounts import seed_accounts
from dev.seed.bookings import seed_bookings
from dev.seed.business import seed_business
from dev.seed.chat import seed_chat
from dev.seed.deliveries import seed_deliveries
from dev.seed.moderation import seed_moderation
from dev.seed.money import seed_money
from dev.seed.orders import seed_orders
from dev.seed.pets import seed_pets
from dev.seed.products import seed_products
from dev.seed.providers import seed_providers
from dev.seed.reels import seed_reels
from dev.seed.rides import seed_rides


def seed_database() -> None:
    """Fill an empty database. Each step may use the records of the earlier ones."""
    seed_accounts()
    seed_providers()
    seed_pets()
    seed_products()
    seed_bookings()
    seed_business()
    seed_orders()
    seed_deliveries()
    seed_rides()
    seed_money()
    seed_chat()
    seed_reels()
    seed_moderation()
