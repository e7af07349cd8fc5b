"""Generated photos, videos and recordings, for the test controls and the tests."""

import subprocess
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from PIL import Image, ImageOps

from rifqa.media.models import MediaKind


def generate_photo(
    size: tuple[int, int] = (640, 480), image_format: str = "JPEG", **save_options: Any
) -> bytes:
    """Return a gradient that is green at the top and yellow at the bottom."""
    image = ImageOps.colorize(Image.linear_gradient("L").resize(size), "green", "gold")
    buffer = BytesIO()
    image.save(buffer, image_format, **save_options)
    return buffer.getvalue()


def generate_video(
    seconds: float = 2, size: str = "180x320", options: str = "", has_audio: bool = False
) -> bytes:
    """Return an H.264 MP4 test pattern. `options` are ffmpeg output options."""
    source = f"testsrc=size={size}:rate=5:duration={seconds}"
    if has_audio:
        source += f"[out0];sine=duration={seconds}[out1]"
    return render_source(source, f"-pix_fmt yuv420p -preset ultrafast -f mp4 {options}")


def generate_voice(seconds: float = 2, options: str = "-f mp4") -> bytes:
    """Return a tone that swells and fades. `options` are ffmpeg output options."""
    return render_source(f"aevalsrc=sin(2000*t)*sin(1.3*t)/2:s=8000:d={seconds}", options)


def render_source(source: str, options: str) -> bytes:
    with TemporaryDirectory() as directory:
        path = Path(directory) / "output"
        command = ["ffmpeg", "-loglevel", "error", "-f", "lavfi", "-i", source, *options.split()]
        subprocess.run([*command, str(path)], check=True)
        return path.read_bytes()


def generate_sample(kind: MediaKind) -> bytes:
    if kind == MediaKind.PHOTO:
        return generate_photo()
    return generate_video() if kind == MediaKind.VIDEO else generate_voice()
