"""Converts a voice recording into mono AAC, with a waveform."""

from array import array
from itertools import pairwise
from pathlib import Path

from rifqa.media.converters.ffmpeg import Container, probe_container, run_ffmpeg, write_mp4
from rifqa.media.converters.result import ConversionResult
from rifqa.media.files import Rendition
from rifqa.media.models import MediaKind

ENCODER_OPTIONS = "-map 0:a:0 -c:a aac -b:a 48k -ac 1 -ar 44100"
WAVEFORM_BAR_COUNT = 32


def convert_voice(source_path: Path, output_directory: Path) -> ConversionResult:
    source = probe_container(source_path, MediaKind.VOICE)
    output_path = output_directory / Rendition.VOICE
    output = write_mp4(source, MediaKind.VOICE, ENCODER_OPTIONS.split(), output_path)
    return ConversionResult(
        duration_seconds=output.duration_seconds, waveform=compute_waveform(output)
    )


def compute_waveform(voice: Container) -> list[int]:
    """Return the peak of each interval, scaled so that the loudest is 100."""
    samples = array("h", run_ffmpeg(voice, ["-ar", "8000", "-f", "s16le", "-"]))
    bounds = [len(samples) * index // WAVEFORM_BAR_COUNT for index in range(WAVEFORM_BAR_COUNT + 1)]
    peaks = [max(map(abs, samples[start:end]), default=0) for start, end in pairwise(bounds)]
    return [100 * peak // max(*peaks, 1) for peak in peaks]
