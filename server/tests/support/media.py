from functools import cache

from dev.sample_media import generate_sample
from dev.seed.media import import_content
from rifqa.media.models import MediaKind
from rifqa.media.tasks import convert_media
from tests.support.api import ApiClient, run_job

get_sample = cache(generate_sample)


def create_media(owner, kind=MediaKind.PHOTO):
    """Create ready media with real files. A video or a recording lasts 2 seconds."""
    kind = MediaKind(kind)
    return import_content(owner, kind, get_sample(kind))


def start_upload(client, kind, size_bytes):
    return client.post("/media", {"kind": kind, "sizeBytes": size_bytes})


def send_chunk(client, media_id, offset, chunk, **options):
    return client.patch(f"/media/{media_id}", query={"offset": offset}, data=chunk, **options)


def upload_content(client, kind, content):
    """Upload `content` in one chunk, run the conversion, and return the Upload."""
    media_id = start_upload(client, kind, len(content)).json["id"]
    send_chunk(client, media_id, 0, content)
    run_job(convert_media, media_id)
    return client.get(f"/media/{media_id}").json


def download_file(url, **headers):
    return ApiClient().get(url, headers=headers, buffered=True)
