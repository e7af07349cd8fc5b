from contextlib import closing, suppress
from http.client import HTTPConnection
from urllib.parse import urlsplit

import pytest

from rifqa.core.database import commit
from rifqa.media.conversion import CLAIM_TIMEOUT
from rifqa.media.models import Media, MediaKind
from rifqa.media.tasks import STALL_THRESHOLD, resume_stalled_conversions
from tests.support.database import reload_row
from tests.support.media import get_sample, send_chunk, start_upload
from tests.support.processes import TIMEOUT_SECONDS, wait_until

pytestmark = pytest.mark.xdist_group("faults")

FIRST_CHUNK_BYTES = 1000


@pytest.fixture
def content():
    return get_sample(MediaKind.VOICE)


@pytest.fixture
def media_id(owner_client, content):
    """An upload of a 2-second recording whose first chunk has been received."""
    media_id = start_upload(owner_client, "voice", len(content)).json["id"]
    send_chunk(owner_client, media_id, 0, content[:FIRST_CHUNK_BYTES])
    return media_id


def resume_upload(client, media_id, content):
    offset = client.get(f"/media/{media_id}").json["receivedBytes"]
    if offset < len(content):
        assert send_chunk(client, media_id, offset, content[offset:]).status_code == 200


def assert_playable(client, media_id):
    wait_until(lambda: reload_row(Media, media_id).status != "uploading")
    media = client.get(f"/media/{media_id}").json["media"]
    assert media["durationSeconds"] == pytest.approx(2, abs=0.2)
    url = urlsplit(media["url"])
    assert client.get(f"{url.path}?{url.query}").status_code == 200


@pytest.mark.parametrize("component", ["api", "redis", "database"])
def test_upload_completes_after_a_fault_in_the_middle_of_a_chunk(
    deployment, owner_client, media_id, content, component
):
    chunk = content[FIRST_CHUNK_BYTES:]
    with closing(HTTPConnection("127.0.0.1", deployment.port, TIMEOUT_SECONDS)) as connection:
        connection.putrequest("PATCH", f"/media/{media_id}?offset={FIRST_CHUNK_BYTES}")
        connection.putheader("Authorization", f"Bearer {owner_client.token}")
        connection.putheader("Content-Length", len(chunk))
        connection.endheaders(chunk[:100])
        deployment.interrupt(component)
        with suppress(ConnectionError):
            connection.send(chunk[100:])
            connection.getresponse()

    resume_upload(owner_client, media_id, content)

    assert_playable(owner_client, media_id)


@pytest.mark.parametrize("component", ["redis", "database"])
def test_conversion_completes_after_a_fault(
    deployment, ffprobe, owner_client, media_id, content, component
):
    with ffprobe.pause():
        resume_upload(owner_client, media_id, content)
        ffprobe.wait_for_call()
        deployment.interrupt(component)

    assert_playable(owner_client, media_id)
    assert reload_row(Media, media_id).conversion_attempt_count == 1


def test_conversion_is_repeated_after_its_worker_dies(
    deployment, ffprobe, owner_client, media_id, content
):
    with ffprobe.pause():
        resume_upload(owner_client, media_id, content)
        ffprobe.wait_for_call()
        deployment.media_worker.restart()

    media = reload_row(Media, media_id)
    media.conversion_started_at -= CLAIM_TIMEOUT
    media.last_used_at -= CLAIM_TIMEOUT
    commit()
    deployment.enqueue_job(resume_stalled_conversions)

    assert_playable(owner_client, media_id)
    assert reload_row(Media, media_id).conversion_attempt_count == 2


def test_upload_finished_while_redis_is_down_is_converted_afterwards(
    deployment, owner_client, media_id, content
):
    deployment.redis.kill()
    resume_upload(owner_client, media_id, content)
    deployment.redis.restart()

    reload_row(Media, media_id).last_used_at -= STALL_THRESHOLD
    commit()
    deployment.enqueue_job(resume_stalled_conversions)

    assert_playable(owner_client, media_id)
