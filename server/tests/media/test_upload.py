import random
from datetime import timedelta
from hashlib import sha256
from io import BytesIO
from uuid import UUID

import pytest

from dev import factories
from dev.sample_media import generate_photo
from rifqa.media.files import get_source_path
from rifqa.media.limits import MEGABYTE
from rifqa.media.tasks import convert_media
from tests.support.api import ApiClient, get_error, run_concurrently, run_job
from tests.support.media import send_chunk, start_upload


def send_interrupted_chunk(client, media_id, offset, chunk):
    environ = {"wsgi.input": BytesIO(chunk[:10]), "wsgi.input_terminated": True}
    return send_chunk(client, media_id, offset, chunk, environ_overrides=environ)


def read_source(media_id):
    return get_source_path(UUID(media_id)).read_bytes()


def test_upload_with_an_interrupted_chunk_is_ready_only_after_the_last(owner_client):
    content = generate_photo()
    media_id = start_upload(owner_client, "photo", len(content)).json["id"]
    send_chunk(owner_client, media_id, 0, content[:1000])
    send_interrupted_chunk(owner_client, media_id, 1000, content[1000:2000])
    send_chunk(owner_client, media_id, 1000, content[1000:2000])
    run_job(convert_media, media_id)
    assert owner_client.get(f"/media/{media_id}").json["status"] == "uploading"

    send_chunk(owner_client, media_id, 2000, content[2000:])
    assert sha256(read_source(media_id)).digest() == sha256(content).digest()
    run_job(convert_media, media_id)

    upload = owner_client.get(f"/media/{media_id}").json
    assert (upload["status"], upload["receivedBytes"]) == ("ready", len(content))


def test_interrupted_chunk_is_rejected(owner_client):
    media_id = start_upload(owner_client, "photo", 100).json["id"]

    response = send_interrupted_chunk(owner_client, media_id, 0, bytes(100))

    assert get_error(response) == (400, "incomplete_chunk")


def test_chunk_sent_concurrently_is_stored_once(owner_client):
    chunk = random.Random(1).randbytes(500)
    media_id = start_upload(owner_client, "photo", 1000).json["id"]

    responses = run_concurrently([lambda: send_chunk(owner_client, media_id, 0, chunk)] * 4)

    assert [response.json["receivedBytes"] for response in responses] == [500] * 4
    assert read_source(media_id) == chunk


@pytest.mark.parametrize(("offset", "chunk_size"), [(1, 10), (0, 101)])
def test_chunk_after_a_gap_or_past_the_size_is_rejected(owner_client, offset, chunk_size):
    media_id = start_upload(owner_client, "photo", 100).json["id"]

    response = send_chunk(owner_client, media_id, offset, bytes(chunk_size))

    assert get_error(response) == (409, "chunk_out_of_range")


@pytest.mark.parametrize(("chunk_size", "expected_status"), [(MEGABYTE, 200), (MEGABYTE + 1, 413)])
def test_chunk_size_limit(owner_client, chunk_size, expected_status):
    media_id = start_upload(owner_client, "video", 2 * MEGABYTE).json["id"]

    assert send_chunk(owner_client, media_id, 0, bytes(chunk_size)).status_code == expected_status


@pytest.mark.parametrize(("kind", "megabytes"), [("photo", 10), ("video", 100), ("voice", 10)])
def test_file_size_limit(owner_client, kind, megabytes):
    at_limit = start_upload(owner_client, kind, megabytes * MEGABYTE)
    over_limit = start_upload(owner_client, kind, megabytes * MEGABYTE + 1)

    assert at_limit.status_code == 201
    assert get_error(over_limit) == (413, "file_too_large")
    assert over_limit.json["details"] == {"megabytes": megabytes}


def test_empty_file_is_rejected(owner_client):
    response = start_upload(owner_client, "photo", 0)

    assert response.json["fields"] == {"sizeBytes": {"code": "empty_file"}}


def test_daily_quota_resets_after_a_day(owner_client, clock):
    for _ in range(20):
        start_upload(owner_client, "video", 100 * MEGABYTE)
    over_quota = start_upload(owner_client, "video", 100 * MEGABYTE)
    clock.shift(timedelta(days=1))

    assert get_error(over_quota) == (409, "upload_quota_exceeded")
    assert start_upload(owner_client, "video", 100 * MEGABYTE).status_code == 201


def test_another_users_upload_is_not_found(owner_client):
    media_id = start_upload(owner_client, "photo", 100).json["id"]
    other_client = ApiClient(factories.create_user())

    assert other_client.get(f"/media/{media_id}").status_code == 404
    assert send_chunk(other_client, media_id, 0, b"x").status_code == 404
