import pytest

from dev import factories, shop_factories
from rifqa.media.models import MediaKind
from tests.support.api import get_error
from tests.support.media import create_media
from tests.support.orders import create_shop_client, get_stock

REQUEST = {
    "title": {"en": "Clumping litter", "ar": "رمل متكتّل"},
    "category": "litter",
    "priceMinor": 3500,
    "stock": 10,
}


@pytest.fixture
def shop():
    return shop_factories.create_shop()


@pytest.fixture
def shop_client(shop):
    return create_shop_client(shop.id)


@pytest.fixture
def product(shop):
    return shop_factories.create_product(shop)


def update_product(client, product, **overrides):
    return client.put(
        f"/business/products/{product.id}", REQUEST | {"expectedStock": 10} | overrides
    )


def search_providers(client, query=""):
    return client.list_all_pages("/providers", query=query, **factories.RIYADH)


@pytest.mark.parametrize("query", ["litter", "متكتل"])
def test_search_finds_a_shop_by_its_product(shop, shop_client, owner_client, query):
    shop_factories.create_product()
    shop_client.post("/business/products", REQUEST)

    assert [card["id"] for card in search_providers(owner_client, query)] == [str(shop.id)]


def test_starting_price_follows_an_edit(shop_client, owner_client, product):
    update_product(shop_client, product, priceMinor=1200)

    assert search_providers(owner_client)[0]["startingPriceMinor"] == 1200


def test_deleting_the_last_product_unlists_the_shop(shop_client, owner_client, product):
    shop_client.delete(f"/business/products/{product.id}")

    assert search_providers(owner_client) == []
    assert shop_client.list_all_pages("/business/products") == []


def test_edited_stock_is_saved(shop_client, product):
    update_product(shop_client, product, stock=25)

    assert get_stock(product) == 25


def test_stale_form_with_unedited_stock_keeps_the_sales(shop_client, product):
    shop_factories.create_order(product=product)

    response = update_product(shop_client, product, priceMinor=4200)

    assert (response.json["product"]["priceMinor"], get_stock(product)) == (4200, 8)


def test_stale_form_with_edited_stock_is_refused(shop_client, product):
    shop_factories.create_order(product=product)

    response = update_product(shop_client, product, stock=15)

    assert get_error(response) == (409, "stock_changed")
    assert (response.json["details"]["stock"], get_stock(product)) == (8, 8)


def test_retried_stock_edit_succeeds(shop_client, product):
    responses = [update_product(shop_client, product, stock=15) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]


def test_first_photo_is_the_cover(shop_client):
    media_ids = [str(create_media(shop_client.user, MediaKind.PHOTO).id) for _ in range(2)]

    response = shop_client.post("/business/products", REQUEST | {"mediaIds": media_ids})

    assert response.json["product"]["cover"]["id"] == media_ids[0]


def test_another_users_photo_is_refused(shop_client, owner):
    media_ids = [str(create_media(owner, MediaKind.PHOTO).id)]

    response = shop_client.post("/business/products", REQUEST | {"mediaIds": media_ids})

    assert response.json["fields"] == {"mediaIds": {"code": "invalid_media"}}


def test_title_requires_one_language(shop_client):
    response = shop_client.post("/business/products", REQUEST | {"title": {"en": " "}})

    assert response.json["fields"] == {"title": {"code": "one_language_required"}}


def test_another_shops_product_cannot_be_edited(shop_client):
    assert update_product(shop_client, shop_factories.create_product()).status_code == 404


def test_inactive_product_is_hidden_from_owners(shop, owner_client, product):
    hidden_product = shop_factories.create_product(shop, is_active=False)

    catalog = owner_client.list_all_pages(f"/providers/{shop.id}/products")

    assert [item["id"] for item in catalog] == [str(product.id)]
    assert owner_client.get(f"/products/{hidden_product.id}").status_code == 404


def test_catalog_filters_by_category(shop, owner_client, product):
    toy = shop_factories.create_product(shop, category="toys")

    catalog = owner_client.list_all_pages(f"/providers/{shop.id}/products", category="toys")

    assert [item["id"] for item in catalog] == [str(toy.id)]


def test_categories_are_those_of_active_products(shop, owner_client, product):
    shop_factories.create_product(shop, category="toys", is_active=False)

    assert owner_client.get(f"/providers/{shop.id}/product-categories").json["items"] == ["food"]


def test_paging_returns_each_of_forty_products_once(shop, owner_client):
    expected_ids = sorted(str(shop_factories.create_product(shop).id) for _ in range(40))

    catalog = owner_client.list_all_pages(f"/providers/{shop.id}/products", limit=7)

    assert [item["id"] for item in catalog] == expected_ids
