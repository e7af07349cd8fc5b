import pytest
from sqlalchemy import select

from dev import factories
from rifqa.accounts.models import User
from rifqa.core.errors import InvalidFieldError
from rifqa.core.pagination import MAX_PAGE_SIZE, encode_cursor, paginate

SORT_COLUMNS = [User.created_at, User.id]


@pytest.mark.parametrize("descending", [True, False])
def test_forty_rows_with_one_sort_value_are_each_returned_once(descending):
    expected_ids = sorted((factories.create_user().id for _ in range(40)), reverse=descending)

    pages = [paginate(select(User), SORT_COLUMNS, cursor=None, limit=7, descending=descending)]
    while cursor := pages[-1].next_cursor:
        pages.append(
            paginate(select(User), SORT_COLUMNS, cursor=cursor, limit=7, descending=descending)
        )

    assert [user.id for page in pages for user in page.items] == expected_ids


def test_full_last_page_has_no_cursor(owner):
    assert paginate(select(User), SORT_COLUMNS, cursor=None, limit=1).next_cursor is None


def test_cursor_of_another_list_is_refused():
    with pytest.raises(InvalidFieldError):
        paginate(select(User), SORT_COLUMNS, cursor=encode_cursor([1, 2], "other"), limit=1)


def test_malformed_cursor_is_refused(owner_client):
    response = owner_client.get("/favorites", query={"cursor": "WzEsMl0.عربي"})

    assert response.json["fields"] == {"cursor": {"code": "invalid"}}


def test_page_size_above_the_maximum_is_refused(owner_client):
    response = owner_client.get("/favorites", query={"limit": MAX_PAGE_SIZE + 1})

    assert response.json["fields"] == {"limit": {"code": "too_large", "limit": MAX_PAGE_SIZE}}
