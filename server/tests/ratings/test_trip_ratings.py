from functools import partial

import pytest

from dev import factories, shop_factories
from rifqa.providers.models import Provider
from rifqa.ratings.models import Rating
from rifqa.ratings.reviews import hide_review
from tests.support.api import ApiClient, get_error, run_concurrently
from tests.support.database import count_rows, reload_row
from tests.support.money import run_and_commit
from tests.support.orders import create_shop_client


@pytest.fixture
def courier():
    return shop_factories.create_courier()


@pytest.fixture
def order(owner, courier):
    return shop_factories.create_order(owner, stage="delivered", courier=courier)


def rate_trip(client, order, trip_stars=4, courier_stars=5):
    body = {"tripStars": trip_stars, "courierStars": courier_stars}
    return client.post(f"/trips/{order.trip_id}/rating", body)


def test_trip_stars_count_toward_the_shop(owner_client, order):
    rate_trip(owner_client, order, trip_stars=4, courier_stars=1)

    shop = reload_row(Provider, order.provider_id)
    assert (shop.rating_average, shop.rating_count) == (4, 1)


def test_shop_is_notified_with_a_link_to_the_order(owner_client, order):
    rate_trip(owner_client, order, trip_stars=4)

    notifications = create_shop_client(order.provider_id).get("/notifications").json["items"]

    (review,) = [item for item in notifications if item["title"] == "New review"]
    assert (review["target"], review["targetId"]) == ("order", str(order.id))


def test_shop_reads_its_review_but_not_the_courier_rating(owner_client, order):
    rate_trip(owner_client, order, trip_stars=4)

    state = create_shop_client(order.provider_id).get(f"/trips/{order.trip_id}/rating").json

    assert (state["tripRating"]["stars"], state["courierRating"]) == (4, None)


def test_shop_does_not_read_a_hidden_review(owner_client, order):
    rating_id = rate_trip(owner_client, order).json["tripRating"]["id"]
    run_and_commit(lambda: hide_review(reload_row(Rating, rating_id)))

    state = create_shop_client(order.provider_id).get(f"/trips/{order.trip_id}/rating").json

    assert state["tripRating"] is None


def test_courier_average_uses_the_courier_stars(owner, owner_client, order, courier):
    second_order = shop_factories.create_order(owner, stage="delivered", courier=courier)
    rate_trip(owner_client, order, trip_stars=1, courier_stars=5)
    rate_trip(owner_client, second_order, trip_stars=1, courier_stars=4)

    summary = ApiClient(courier).get("/courier/rating").json

    assert (summary["average"], summary["count"]) == (4.5, 2)


def test_second_rating_is_refused(owner_client, order):
    rate_trip(owner_client, order)

    assert get_error(rate_trip(owner_client, order)) == (409, "already_rated")


def test_simultaneous_ratings_save_one_pair(owner_client, order):
    responses = run_concurrently([partial(rate_trip, owner_client, order)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert count_rows(Rating) == 2


def test_invalid_courier_stars_save_neither_rating(owner_client, order):
    response = rate_trip(owner_client, order, courier_stars=0)

    assert (response.status_code, count_rows(Rating)) == (422, 0)


@pytest.mark.parametrize("stage", ["unassigned", "picked_up", "failed"])
def test_undelivered_trip_cannot_be_rated(owner, owner_client, stage):
    order = shop_factories.create_order(owner, stage=stage)

    assert get_error(rate_trip(owner_client, order)) == (409, "action_not_allowed")


def test_another_owner_cannot_rate(order):
    assert rate_trip(ApiClient(factories.create_user()), order).status_code == 404
