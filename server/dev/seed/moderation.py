from sqlalchemy import select

from dev import moderation_factories, settings
from dev.seed import logins
from dev.seed.accounts import get_seeded_user, list_customers
from dev.stand_ins.charges import ChargeStore
from rifqa.core.database import db
from rifqa.core.species import Species
from rifqa.moderation import couriers, money
from rifqa.moderation.listings import ListingAction, perform_listing_action
from rifqa.pets.models import Pet
from rifqa.providers.models import Category, Provider
from rifqa.providers.service import list_active_services

COMPLAINTS = [
    "We paid for a full groom, but Sukkar only had a bath and her nails weren’t trimmed.",
    "انتظرنا أكثر من ساعة، ثم انتهت الجلسة في خمس دقائق دون قص الشعر.",
]


def seed_moderation() -> None:
    """Put work in the money queues, and entries in the audit log."""
    groomers = list(
        db.session.scalars(
            select(Provider)
            .where(Provider.category == Category.GROOMING)
            .order_by(Provider.created_at)
        )
    )
    seed_money_queues(groomers)

    moderator = get_seeded_user(logins.MODERATOR_PHONE)
    groomers[0].is_verified = False
    perform_listing_action(
        moderator, groomers[0].id, ListingAction.VERIFY, "Commercial registration checked"
    )
    money.grant_premium(moderator, list_customers()[-1].id, 15, 30, "Apology for a late order")
    couriers.invite_courier(moderator, "+966500000070", "Licence and ID checked")


def seed_money_queues(groomers: list[Provider]) -> None:
    charges = ChargeStore(settings.CHARGES_PATH)
    customer_ids = [customer.id for customer in list_customers()]
    cats = db.session.scalars(
        select(Pet)
        .where(Pet.owner_id.in_(customer_ids), Pet.species == Species.CAT)
        .order_by(Pet.created_at)
    ).all()
    services = [list_active_services(groomer.id)[0] for groomer in groomers]
    for service in services:
        db.session.refresh(service, ["provider"])

    moderation_factories.create_booking_in_review(charges, cats[1], services[1])
    moderation_factories.create_booking_in_review(charges, cats[3], services[2])
    moderation_factories.create_failed_refund(charges, cats[2], services[1])
    moderation_factories.create_dispute(charges, cats[0], services[2], COMPLAINTS[0])
    moderation_factories.create_dispute(charges, cats[3], services[1], COMPLAINTS[1])
    for groomer, amount_minor in zip(groomers[1:], (185_000, 42_000), strict=False):
        moderation_factories.create_withdrawal(get_seeded_user(str(groomer.phone)), amount_minor)
