from io import BytesIO
from uuid import UUID

import pytest
from PIL import Image

from dev.sample_media import generate_photo, generate_video, generate_voice
from rifqa.media.converters.ffmpeg import probe_container
from rifqa.media.files import MAIN_RENDITIONS, get_directory
from tests.support.media import download_file, upload_content

# A browser's recorder writes no duration into the header.
RECORDED_WEBM = "-c:a libopus -compression_level 0 -live 1 -f webm"


def probe_output(media):
    path = get_directory(UUID(media["id"])) / MAIN_RENDITIONS[media["kind"]]
    return probe_container(path, media["kind"])


def add_rotation(content):
    """Set the track's display matrix to a quarter turn, as a phone held upright does."""
    identity = bytes.fromhex("00010000" + "00000000" * 3 + "00010000")
    quarter_turn = bytes.fromhex("00000000 00010000 00000000 ffff0000 00000000")
    track_offset = content.rindex(b"tkhd")
    return content[:track_offset] + content[track_offset:].replace(identity, quarter_turn, 1)


@pytest.mark.parametrize(
    ("options", "expected_size"), [("", (1080, 1920)), ("-c:v mpeg4", (720, 1280))]
)
def test_rotated_landscape_frames_are_reported_as_portrait(owner_client, options, expected_size):
    content = add_rotation(generate_video(0.4, "1920x1080", options))

    media = upload_content(owner_client, "video", content)["media"]

    poster = Image.open(BytesIO(download_file(media["thumbnailUrl"]).data))
    assert (media["width"], media["height"]) == expected_size
    assert poster.size == (720, 1280)


def test_webm_with_odd_dimensions_becomes_h264_and_aac(owner_client):
    content = generate_video(1, "161x121", "-c:v libvpx -f webm", has_audio=True)

    output = probe_output(upload_content(owner_client, "video", content)["media"])

    assert (output.video["codec_name"], output.audio["codec_name"]) == ("h264", "aac")


def test_small_h264_is_copied_without_encoding(owner_client):
    content = generate_video()
    frame_data = content[content.index(b"mdat") :][:2000]

    media = upload_content(owner_client, "video", content)["media"]

    assert frame_data in download_file(media["url"]).data


def test_video_location_is_removed(owner_client):
    content = generate_video(options="-f mov -metadata location=+24.6877+046.7218/")
    assert b"+24.6877" in content

    media = upload_content(owner_client, "video", content)["media"]

    output = download_file(media["url"]).data
    assert b"+24.6877" not in output
    assert b"loci" not in output


@pytest.mark.parametrize(("seconds", "expected_failure"), [(60, None), (62, "video_too_long")])
def test_video_duration_limit(owner_client, seconds, expected_failure):
    upload = upload_content(owner_client, "video", generate_video(seconds, "32x32"))

    assert upload["failure"] == expected_failure


@pytest.mark.parametrize(("seconds", "expected_failure"), [(120, None), (123, "voice_too_long")])
def test_duration_limit_of_a_recording_without_a_duration(owner_client, seconds, expected_failure):
    upload = upload_content(owner_client, "voice", generate_voice(seconds, RECORDED_WEBM))

    assert upload["failure"] == expected_failure


def test_recording_becomes_aac_with_its_duration(owner_client):
    media = upload_content(owner_client, "voice", generate_voice(10, RECORDED_WEBM))["media"]

    assert probe_output(media).audio["codec_name"] == "aac"
    assert media["durationSeconds"] == pytest.approx(10, abs=0.1)


def test_waveform_follows_the_volume(owner_client):
    # The sample's volume peaks at 1.2 seconds and is zero at 2.4.
    waveform = upload_content(owner_client, "voice", generate_voice(2.4))["media"]["waveform"]

    assert len(waveform) == 32
    assert max(waveform[0], waveform[-1]) < 25 < 75 < waveform[16] <= 100


@pytest.mark.parametrize(
    ("kind", "build_content", "expected_failure"),
    [
        ("video", generate_photo, "unsupported_video"),
        ("video", generate_voice, "unsupported_video"),
        ("voice", generate_video, "unsupported_voice"),
        ("video", lambda: generate_video()[:3000], "corrupt_file"),
        ("video", lambda: generate_video(options="-movflags +faststart")[:-3000], "corrupt_file"),
        ("video", lambda: generate_video(0.2, "4096x2306"), "too_many_pixels"),
    ],
)
def test_invalid_file_fails_with_its_cause(owner_client, kind, build_content, expected_failure):
    upload = upload_content(owner_client, kind, build_content())

    assert (upload["status"], upload["failure"]) == ("failed", expected_failure)


@pytest.mark.parametrize(
    "template",
    [
        "#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n{path}\n#EXT-X-ENDLIST\n",
        "ffconcat version 1.0\nfile {path}\n",
    ],
)
def test_playlist_that_names_another_file_is_rejected(owner_client, tmp_path, template):
    path = tmp_path / "other.mp4"
    path.write_bytes(generate_video())

    upload = upload_content(owner_client, "video", template.format(path=path).encode())

    assert upload["failure"] == "unsupported_video"
