import os
from contextlib import suppress
from datetime import timedelta
from unittest.mock import Mock
from uuid import UUID

import pytest

from dev import factories
from dev.sample_media import generate_photo
from rifqa.core.database import commit
from rifqa.core.tasks import celery
from rifqa.media import conversion, tasks
from rifqa.media.files import get_directory
from rifqa.media.models import Media, MediaKind
from rifqa.media.service import attach_media
from tests.support.api import run_job
from tests.support.database import count_rows
from tests.support.media import create_media, get_sample, send_chunk, start_upload


@pytest.fixture
def received_id(owner_client):
    """The id of an upload whose last chunk has arrived, and which no worker has converted."""
    content = generate_photo()
    media_id = start_upload(owner_client, "photo", len(content)).json["id"]
    send_chunk(owner_client, media_id, 0, content)
    return UUID(media_id)


@pytest.fixture
def enqueue(received_id, monkeypatch):
    monkeypatch.setattr(tasks.convert_media, "delay", Mock())
    return tasks.convert_media.delay


def test_conversion_is_routed_to_its_own_queue():
    assert celery.amqp.router.route({}, tasks.convert_media.name)["queue"].name == "media"


def test_source_file_is_deleted_after_conversion(received_id):
    run_job(tasks.convert_media, received_id)

    names = {path.name for path in get_directory(received_id).iterdir()}
    assert names == {"display.jpg", "thumbnail.jpg"}


def test_upload_whose_message_was_lost_is_enqueued_again(received_id, enqueue, clock):
    clock.shift(timedelta(minutes=1))

    run_job(tasks.resume_stalled_conversions)

    enqueue.assert_called_once_with(received_id)


@pytest.mark.parametrize(("minutes", "expected_count"), [(10, 0), (11, 1)])
def test_claimed_upload_is_enqueued_after_the_claim_timeout(
    received_id, enqueue, clock, minutes, expected_count
):
    conversion.claim_upload(received_id)
    clock.shift(timedelta(minutes=minutes))

    run_job(tasks.resume_stalled_conversions)

    assert enqueue.call_count == expected_count


def test_upload_fails_after_three_crashed_conversions(
    owner_client, received_id, clock, monkeypatch
):
    convert = Mock(side_effect=MemoryError)
    monkeypatch.setitem(conversion.CONVERTERS, MediaKind.PHOTO, convert)

    for _ in range(4):
        with suppress(MemoryError):
            run_job(tasks.convert_media, received_id)
        clock.shift(conversion.CLAIM_TIMEOUT)

    assert convert.call_count == 3
    assert owner_client.get(f"/media/{received_id}").json["failure"] == "conversion_failed"


def test_conversion_that_a_worker_restart_interrupts_is_repeated(
    owner_client, clock, monkeypatch, tmp_path
):
    content = get_sample(MediaKind.VOICE)
    media_id = start_upload(owner_client, "voice", len(content)).json["id"]
    send_chunk(owner_client, media_id, 0, content)
    # The exit code of ffmpeg after SIGTERM.
    (tmp_path / "ffmpeg").write_text("#!/bin/sh\nexit 255\n")
    (tmp_path / "ffmpeg").chmod(0o755)
    with monkeypatch.context() as patch, suppress(ChildProcessError):
        patch.setenv("PATH", str(tmp_path), prepend=os.pathsep)
        run_job(tasks.convert_media, media_id)

    clock.shift(conversion.CLAIM_TIMEOUT)
    run_job(tasks.convert_media, media_id)

    assert owner_client.get(f"/media/{media_id}").json["status"] == "ready"


def test_abandoned_upload_is_deleted_with_its_file(owner_client, clock):
    media_id = start_upload(owner_client, "video", 1000).json["id"]
    send_chunk(owner_client, media_id, 0, bytes(10))
    clock.shift(timedelta(days=1))

    run_job(tasks.delete_unused_media)

    assert count_rows(Media) == 0
    assert not get_directory(UUID(media_id)).exists()


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (24, 0)])
def test_unreferenced_media_is_deleted_after_a_day(owner, clock, hours, expected_count):
    create_media(owner)
    clock.shift(timedelta(hours=hours))

    run_job(tasks.delete_unused_media)

    assert count_rows(Media) == expected_count


def test_media_referenced_by_a_foreign_key_or_an_array_is_kept(owner, clock):
    owner.avatar_id = create_media(owner).id
    factories.create_pet(owner, media_ids=[create_media(owner).id])
    clock.shift(timedelta(days=30))

    run_job(tasks.delete_unused_media)

    assert count_rows(Media) == 2


def test_attaching_media_restarts_its_retention(owner, clock):
    media = create_media(owner)
    clock.shift(timedelta(days=2))
    attach_media(owner.id, [media.id], [MediaKind.PHOTO], "mediaId")
    commit()

    run_job(tasks.delete_unused_media)

    assert count_rows(Media) == 1
