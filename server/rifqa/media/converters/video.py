"""Converts a video into H.264 and AAC, with a poster."""

from io import BytesIO
from pathlib import Path

from PIL import Image

from rifqa.media.converters.ffmpeg import Container, Stream, probe_container, run_ffmpeg, write_mp4
from rifqa.media.converters.photo import build_placeholder, save_jpeg
from rifqa.media.converters.result import ConversionResult, InvalidMediaError
from rifqa.media.files import Rendition
from rifqa.media.limits import MAX_VIDEO_PIXELS
from rifqa.media.models import MediaFailure, MediaKind

MAX_REMUX_SHORT_SIDE = 1080
MAX_REMUX_BIT_RATE = 6_000_000
OUTPUT_SHORT_SIDE = 720
POSTER_SIZE = (1280, 1280)
ENCODER_OPTIONS = (
    "-c:v libx264 -preset veryfast -crf 24 -maxrate 3M -bufsize 6M -pix_fmt yuv420p -fpsmax 30"
)


def convert_video(source_path: Path, output_directory: Path) -> ConversionResult:
    source = probe_container(source_path, MediaKind.VIDEO)
    options = build_video_options(source) + build_audio_options(source.audio)
    output = write_mp4(source, MediaKind.VIDEO, options, output_directory / Rendition.VIDEO)

    # A decoded frame has the rotation metadata applied, so its size is the displayed size.
    poster = extract_first_frame(output)
    width, height = poster.size
    poster.thumbnail(POSTER_SIZE)
    save_jpeg(poster, output_directory / Rendition.THUMBNAIL)
    return ConversionResult(width, height, output.duration_seconds, build_placeholder(poster))


def build_video_options(source: Container) -> list[str]:
    """Copy H.264 that is already small enough, which is far faster than encoding it."""
    assert source.video
    stream = source.video
    width, height = stream["width"], stream["height"]
    if width * height > MAX_VIDEO_PIXELS:
        raise InvalidMediaError(MediaFailure.TOO_MANY_PIXELS)
    selection = ["-map", f"0:{stream['index']}"]
    if (
        (stream["codec_name"], stream.get("pix_fmt")) == ("h264", "yuv420p")
        and min(width, height) <= MAX_REMUX_SHORT_SIDE
        and 0 < source.bit_rate <= MAX_REMUX_BIT_RATE
    ):
        return [*selection, "-c:v", "copy"]
    factor = OUTPUT_SHORT_SIDE / max(OUTPUT_SHORT_SIDE, min(width, height))
    # H.264 in yuv420p needs even dimensions.
    scale_filter = f"scale=round(iw*{factor}/2)*2:round(ih*{factor}/2)*2"
    return [*selection, "-vf", scale_filter, *ENCODER_OPTIONS.split()]


def build_audio_options(stream: Stream | None) -> list[str]:
    if stream is None:
        return []
    codec_options = "-c:a copy" if stream["codec_name"] == "aac" else "-c:a aac -b:a 96k -ac 2"
    return ["-map", f"0:{stream['index']}", *codec_options.split()]


def extract_first_frame(video: Container) -> Image.Image:
    frame = run_ffmpeg(video, ["-frames:v", "1", "-c:v", "bmp", "-f", "image2pipe", "-"])
    if not frame:
        raise InvalidMediaError(MediaFailure.CORRUPT_FILE)
    return Image.open(BytesIO(frame)).convert("RGB")
