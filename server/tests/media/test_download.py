from datetime import timedelta

import pytest

from rifqa.media.files import Rendition, build_signed_url, get_directory
from tests.support.api import get_error
from tests.support.database import record_queries
from tests.support.media import create_media, download_file


@pytest.fixture
def media(owner):
    """A private 1000-byte file."""
    media = create_media(owner)
    (get_directory(media.id) / Rendition.DISPLAY).write_bytes(b"0123456789" * 100)
    return media


@pytest.fixture
def url(media):
    return build_signed_url(media.id, Rendition.DISPLAY)


def test_range_request_returns_partial_content(url):
    response = download_file(url, Range="bytes=0-1")

    assert (response.status_code, response.data) == (206, b"01")
    assert response.headers["Content-Range"] == "bytes 0-1/1000"


def test_range_past_the_end_is_not_satisfiable(url):
    assert download_file(url, Range="bytes=1000-").status_code == 416


def test_url_is_the_same_within_the_hour(media, url, clock):
    clock.shift(timedelta(minutes=59))

    assert build_signed_url(media.id, Rendition.DISPLAY) == url


def test_url_expires_after_two_hours(url, clock):
    clock.shift(timedelta(hours=2, seconds=-1))
    assert download_file(url).status_code == 200

    clock.shift(timedelta(seconds=1))
    assert get_error(download_file(url)) == (403, "url_expired")


@pytest.mark.parametrize(
    ("original", "replacement"),
    [("expires=1", "expires=2"), ("display.jpg", "thumbnail.jpg"), ("signature=", "signature=é")],
)
def test_altered_url_is_not_found(url, original, replacement):
    assert download_file(url.replace(original, replacement)).status_code == 404


def test_signature_does_not_open_other_media(owner, media, url):
    other_url = url.replace(str(media.id), str(create_media(owner).id))

    assert download_file(other_url).status_code == 404


def test_shared_caches_may_not_store_the_file(url):
    assert download_file(url).cache_control.private


def test_download_makes_no_query(url):
    with record_queries() as statements:
        download_file(url)

    assert statements == []
