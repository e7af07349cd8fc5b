from datetime import timedelta
from functools import partial

import pytest

from dev import factories
from rifqa.providers.models import Provider
from rifqa.ratings.models import Rating
from rifqa.ratings.reviews import hide_review
from tests.support.api import ApiClient, get_error, run_concurrently
from tests.support.bookings import create_provider_client
from tests.support.database import count_rows, record_queries, reload_row
from tests.support.money import create_past_booking, list_notification_titles, run_and_commit


@pytest.fixture
def booking(charges, owner, service):
    return create_past_booking(charges, owner, service)


@pytest.fixture
def prepare_ratings(charges, service):
    """Return one function for each of `star_values` that rates a new owner's completed booking."""

    def prepare(star_values):
        functions = []
        for index, stars in enumerate(star_values, start=1):
            owner = factories.create_user()
            booking = create_past_booking(charges, owner, service, timedelta(days=index))
            functions.append(partial(rate_visit, ApiClient(owner), booking, stars))
        return functions

    return prepare


def rate_visit(client, booking, stars, text=None):
    return client.put(f"/bookings/{booking.id}/rating", {"stars": stars, "text": text})


def get_average(service):
    provider = reload_row(Provider, service.provider_id)
    return provider.rating_average, provider.rating_count


def list_reviews(client, service, **query):
    return client.list_all_pages(f"/providers/{service.provider_id}/reviews", **query)


def hide_rating(rating_id):
    run_and_commit(lambda: hide_review(reload_row(Rating, rating_id)))


def test_edit_updates_the_average_and_marks_the_review(owner_client, booking, service):
    rate_visit(owner_client, booking, 3)

    rate_visit(owner_client, booking, 5)

    assert get_average(service) == (5, 1)
    assert list_reviews(owner_client, service)[0]["editedAt"] == "2027-01-10T09:00:00Z"


def test_double_tap_gives_one_unedited_rating(owner_client, booking):
    run_concurrently([partial(rate_visit, owner_client, booking, 4)] * 2)

    assert (count_rows(Rating), count_rows(Rating, Rating.edited_at.is_(None))) == (1, 1)


def test_provider_is_notified_of_a_review_but_not_of_its_edit(owner_client, booking, service):
    rate_visit(owner_client, booking, 3)
    rate_visit(owner_client, booking, 5)

    assert list_notification_titles(service.provider.user_id) == ["New review"]


@pytest.mark.parametrize(
    ("delay", "expected_status"), [(timedelta(days=30, seconds=-1), 200), (timedelta(days=30), 409)]
)
def test_rating_is_editable_for_30_days(owner_client, booking, clock, delay, expected_status):
    rate_visit(owner_client, booking, 3)
    clock.shift(delay)

    assert rate_visit(owner_client, booking, 5).status_code == expected_status


@pytest.mark.parametrize("status", ["confirmed", "cancelled", "no_show"])
def test_only_a_completed_booking_is_rated(charges, owner, owner_client, service, status):
    booking = create_past_booking(charges, owner, service, status=status)

    assert get_error(rate_visit(owner_client, booking, 5)) == (409, "action_not_allowed")


def test_another_owner_cannot_rate(booking):
    assert rate_visit(ApiClient(factories.create_user()), booking, 1).status_code == 404


def test_provider_reads_the_rating_but_cannot_rate(owner_client, booking, service):
    rate_visit(owner_client, booking, 4)

    state = create_provider_client(service).get(f"/bookings/{booking.id}/rating").json

    assert (state["rating"]["stars"], state["canRate"]) == (4, False)


@pytest.mark.parametrize(("stars", "text"), [(0, None), (6, None), (4.5, None), (5, "x" * 501)])
def test_invalid_rating_is_refused(owner_client, booking, stars, text):
    assert rate_visit(owner_client, booking, stars, text).status_code == 422


def test_concurrent_ratings_all_count(prepare_ratings, service):
    run_concurrently(prepare_ratings([1, 2, 3, 4, 5, 5, 4, 4]))

    assert get_average(service) == (3.5, 8)


def test_breakdown_counts_each_number_of_stars(prepare_ratings, owner_client, service):
    run_concurrently(prepare_ratings([5, 5, 4, 1]))

    summary = owner_client.get(f"/providers/{service.provider_id}/rating").json

    assert [row["count"] for row in summary["breakdown"]] == [2, 1, 0, 0, 1]


def test_reviews_are_filtered_by_stars_across_pages(prepare_ratings, owner_client, service):
    run_concurrently(prepare_ratings([5, 5, 5, 4]))

    reviews = list_reviews(owner_client, service, stars=5, limit=2)

    assert [review["stars"] for review in reviews] == [5, 5, 5]


def test_query_count_does_not_depend_on_the_page_size(prepare_ratings, owner_client, service):
    run_concurrently(prepare_ratings([5, 5, 5, 4]))
    path = f"/providers/{service.provider_id}/reviews"

    with record_queries() as short_page_queries:
        owner_client.get(path, query={"limit": 1})
    with record_queries() as full_page_queries:
        owner_client.get(path)

    assert len(full_page_queries) == len(short_page_queries)


def test_hidden_review_leaves_the_list_and_the_average(owner_client, booking, service):
    hide_rating(rate_visit(owner_client, booking, 1).json["rating"]["id"])

    assert (list_reviews(owner_client, service), get_average(service)) == ([], (None, 0))


def test_hidden_review_cannot_be_edited(owner_client, booking):
    hide_rating(rate_visit(owner_client, booking, 1).json["rating"]["id"])

    assert get_error(rate_visit(owner_client, booking, 2)) == (409, "rating_locked")
