"""Runs ffmpeg and ffprobe on one local file, with a demuxer from an allow-list."""

import json
import logging
import re
import subprocess
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from rifqa.media.converters.result import InvalidMediaError
from rifqa.media.limits import DURATION_TOLERANCE_SECONDS, MAX_DURATION_SECONDS
from rifqa.media.models import MediaFailure, MediaKind

logger = logging.getLogger(__name__)

# ffmpeg handles SIGTERM and SIGINT, which a supervisor sends when it restarts the worker.
INTERRUPTED_EXIT_CODE = 255
TIMEOUT_SECONDS = 480
# ffmpeg's own detection also selects playlist demuxers, which open the files and hosts they list.
DEMUXER_SIGNATURES = {
    "mov": re.compile(rb"....(ftyp|moov|mdat|wide)", re.DOTALL),
    "matroska": re.compile(rb"\x1a\x45\xdf\xa3"),
    "ogg": re.compile(rb"OggS"),
    "wav": re.compile(rb"RIFF....WAVE", re.DOTALL),
}
UNSUPPORTED_FAILURES = {
    MediaKind.VIDEO: MediaFailure.UNSUPPORTED_VIDEO,
    MediaKind.VOICE: MediaFailure.UNSUPPORTED_VOICE,
}
DURATION_FAILURES = {
    MediaKind.VIDEO: MediaFailure.VIDEO_TOO_LONG,
    MediaKind.VOICE: MediaFailure.VOICE_TOO_LONG,
}

Stream = dict[str, Any]


@dataclass(frozen=True)
class Container:
    path: Path
    demuxer: str
    # Both are 0 when the header lacks them, as in a recorded WebM file.
    duration_seconds: float
    bit_rate: int
    video: Stream | None
    audio: Stream | None


def probe_container(path: Path, kind: MediaKind) -> Container:
    """Describe the file. Raise InvalidMediaError if its type or duration does not suit `kind`."""
    demuxer = detect_demuxer(path)
    if demuxer is None:
        raise InvalidMediaError(UNSUPPORTED_FAILURES[kind])
    options = ["-show_format", "-show_streams", "-of", "json"]
    report = json.loads(run_program("ffprobe", [*build_input_options(path, demuxer), *options]))
    container = Container(
        path,
        demuxer,
        duration_seconds=float(report["format"].get("duration", 0)),
        bit_rate=int(report["format"].get("bit_rate", 0)),
        video=find_stream(report["streams"], "video"),
        audio=find_stream(report["streams"], "audio"),
    )
    if (container.video if kind == MediaKind.VIDEO else container.audio) is None:
        raise InvalidMediaError(UNSUPPORTED_FAILURES[kind])
    if container.duration_seconds > MAX_DURATION_SECONDS[kind] + DURATION_TOLERANCE_SECONDS:
        raise InvalidMediaError(DURATION_FAILURES[kind])
    return container


def write_mp4(source: Container, kind: MediaKind, options: list[str], path: Path) -> Container:
    """Write a streamable MP4 without metadata to `path`, and return its validated description."""
    # Output stops just past the limit, so a source without a duration is rejected early.
    cutoff_seconds = MAX_DURATION_SECONDS[kind] + 2 * DURATION_TOLERANCE_SECONDS
    common_options = f"-t {cutoff_seconds} -map_metadata -1 -map_chapters -1 -movflags +faststart"
    run_ffmpeg(source, [*options, *common_options.split(), "-f", "mp4", "-y", str(path)])
    output = probe_container(path, kind)
    if output.duration_seconds < source.duration_seconds - DURATION_TOLERANCE_SECONDS:
        raise InvalidMediaError(MediaFailure.CORRUPT_FILE)
    return output


def run_ffmpeg(source: Container, output_options: list[str]) -> bytes:
    """Return ffmpeg's standard output. Without -xerror, it exits 0 on a truncated file."""
    input_options = build_input_options(source.path, source.demuxer)
    return run_program("ffmpeg", ["-nostdin", "-xerror", *input_options, *output_options])


def detect_demuxer(path: Path) -> str | None:
    with path.open("rb") as file:
        header = file.read(12)
    return next((name for name, regex in DEMUXER_SIGNATURES.items() if regex.match(header)), None)


def find_stream(streams: list[Stream], codec_type: str) -> Stream | None:
    """Return the first stream of `codec_type` that has a known codec and is not cover art."""
    matches = (
        stream
        for stream in streams
        if stream.get("codec_type") == codec_type
        and "codec_name" in stream
        and not stream["disposition"]["attached_pic"]
    )
    return next(matches, None)


def build_input_options(path: Path, demuxer: str) -> list[str]:
    return ["-protocol_whitelist", "file", "-f", demuxer, "-i", f"file:{path}"]


def run_program(program: str, arguments: list[str]) -> bytes:
    process = subprocess.run(
        [program, "-loglevel", "error", *arguments], capture_output=True, timeout=TIMEOUT_SECONDS
    )
    if process.returncode < 0:
        raise ChildProcessError(f"{program} was terminated by signal {-process.returncode}.")
    if process.returncode == INTERRUPTED_EXIT_CODE:
        raise ChildProcessError(f"{program} was interrupted by a signal.")
    if process.returncode > 0:
        logger.info("%s exited with %d: %r", program, process.returncode, process.stderr[-500:])
        raise InvalidMediaError(MediaFailure.CORRUPT_FILE)
    return process.stdout
