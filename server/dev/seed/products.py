import csv
from pathlib import Path

from sqlalchemy import select

from rifqa.core.database import commit, db, insert_row
from rifqa.core.species import Species
from rifqa.providers.models import Category, Product, ProductCategory, Provider
from rifqa.providers.service import refresh_listing

# Shops that stock only some species, by English name.
SPECIALISTS = {"The Cat Pantry": ["cat"], "Aqua & Wing": ["fish", "bird", "reptile"]}
PRICE_OFFSETS_MINOR = [0, 200, -100, 300]


def seed_products() -> None:
    with Path(__file__).with_name("products.csv").open(encoding="utf-8") as file:
        rows = list(csv.DictReader(file))
    shops = db.session.scalars(
        select(Provider).where(Provider.category == Category.SHOP).order_by(Provider.created_at)
    ).all()
    for index, shop in enumerate(shops):
        species = SPECIALISTS.get(shop.name["en"], list(Species))
        for row in rows:
            if row["species"] in species:
                insert_product(shop, row, PRICE_OFFSETS_MINOR[index % len(PRICE_OFFSETS_MINOR)])
        refresh_listing(shop)
    commit()


def insert_product(shop: Provider, row: dict[str, str], price_offset_minor: int) -> None:
    insert_row(
        Product(
            provider_id=shop.id,
            title={"en": row["title_en"], "ar": row["title_ar"]},
            description={"en": row["description_en"], "ar": row["description_ar"]},
            category=ProductCategory(row["category"]),
            species=Species(row["species"]),
            price_minor=round(float(row["price"]) * 100) + price_offset_minor,
            stock=int(row["stock"]),
        )
    )
