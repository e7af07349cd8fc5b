"""Short looping clips: an illustrated animal walks through scrolling hills."""

import hashlib
import math
import subprocess
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from PIL import Image, ImageDraw, ImageFilter, ImageOps

from dev.settings import DATA_DIRECTORY

ILLUSTRATION_DIRECTORY = Path(__file__).parents[3] / "assets" / "illustrations"
CACHE_DIRECTORY = DATA_DIRECTORY.parent / "reel-clips"

WIDTH, HEIGHT = 540, 960
FRAME_RATE = 24
FRAME_COUNT = 4 * FRAME_RATE
STEP_COUNT = 8
GROUND_Y = 580
# The top y, amplitude and number of crests of each range of hills, from far to near.
HILL_SHAPES = [(410, 34, 1), (480, 22, 2), (545, 6, 1)]
# The x, size and starting height, from 0 to 1, of each floating particle.
PARTICLE_TRACKS = [(70, 84, 0.1), (200, 52, 0.55), (330, 68, 0.8), (430, 96, 0.35)]


@dataclass(frozen=True)
class Scene:
    """`animal` and `particle` are file names in ILLUSTRATION_DIRECTORY, without the suffix."""

    animal: str
    particle: str
    sky_colors: tuple[str, str]
    hill_colors: tuple[str, str, str]


def get_clip_path(scene: Scene) -> Path:
    """Return the scene's MP4 file. It is rendered again when the scene or this module changes."""
    digest = hashlib.sha256(repr(scene).encode() + Path(__file__).read_bytes()).hexdigest()
    path = CACHE_DIRECTORY / f"{scene.animal}-{digest[:12]}.mp4"
    if not path.exists():
        CACHE_DIRECTORY.mkdir(parents=True, exist_ok=True)
        path.write_bytes(encode_video(render_frames(scene)))
    return path


def encode_video(frames: Iterator[Image.Image]) -> bytes:
    command = (
        f"ffmpeg -loglevel error -f rawvideo -pix_fmt rgb24 -s {WIDTH}x{HEIGHT} -r {FRAME_RATE}"
        " -i - -c:v libx264 -preset veryfast -pix_fmt yuv420p -movflags empty_moov -f mp4 -"
    )
    pixels = b"".join(frame.tobytes() for frame in frames)
    return subprocess.run(command.split(), input=pixels, stdout=subprocess.PIPE, check=True).stdout


def render_frames(scene: Scene) -> Iterator[Image.Image]:
    sky = draw_sky(scene)
    hills = [
        draw_hills(color, *shape)
        for color, shape in zip(scene.hill_colors, HILL_SHAPES, strict=True)
    ]
    animal = load_illustration(scene.animal, 288)
    particles = [load_illustration(scene.particle, size) for _, size, _ in PARTICLE_TRACKS]
    shadow = draw_blurred_ellipse((220, 30), (0, 0, 0, 70), blur_radius=8)

    for index in range(FRAME_COUNT):
        phase = index / FRAME_COUNT
        frame = sky.copy()
        for particle, (x, _, start) in zip(particles, PARTICLE_TRACKS, strict=True):
            height = (start + phase) % 1
            sway = 18 * math.sin(math.tau * (2 * phase + start))
            paste_centered(frame, particle, x + sway, GROUND_Y - height * (GROUND_Y + 60))
        for hill, (_, _, crest_count) in zip(hills, HILL_SHAPES, strict=True):
            frame.paste(hill, (round(WIDTH * (phase / crest_count - 1)), 0), hill)

        step_angle = math.pi * STEP_COUNT * phase
        tilted_animal = animal.rotate(4 * math.cos(step_angle), Image.Resampling.BICUBIC)
        paste_centered(frame, shadow, WIDTH / 2, GROUND_Y)
        paste_centered(
            frame, tilted_animal, WIDTH / 2, GROUND_Y - 126 - 26 * abs(math.sin(step_angle))
        )
        yield frame


def draw_sky(scene: Scene) -> Image.Image:
    gradient = Image.linear_gradient("L").resize((WIDTH, HEIGHT))
    sky = ImageOps.colorize(gradient, *scene.sky_colors, whitepoint=150)
    paste_centered(sky, draw_blurred_ellipse((240, 240), (255, 250, 220, 120), 40), 380, 270)
    paste_centered(sky, draw_blurred_ellipse((130, 130), (255, 252, 235, 255), 1), 380, 270)
    return sky


def draw_hills(color: str, top_y: int, amplitude: int, crest_count: int) -> Image.Image:
    """Return a periodic strip of twice the frame's width."""
    mask = Image.new("L", (2 * WIDTH, HEIGHT))
    outline = [
        (x, top_y + amplitude * math.sin(math.tau * crest_count * x / WIDTH))
        for x in range(2 * WIDTH + 1)
    ]
    ImageDraw.Draw(mask).polygon([*outline, (2 * WIDTH, HEIGHT), (0, HEIGHT)], fill=255)
    strip = Image.new("RGBA", mask.size, color)
    strip.putalpha(mask.filter(ImageFilter.GaussianBlur(1)))
    return strip


def draw_blurred_ellipse(
    size: tuple[int, int], color: tuple[int, int, int, int], blur_radius: int
) -> Image.Image:
    margin = 3 * blur_radius
    image = Image.new("RGBA", (size[0] + 2 * margin, size[1] + 2 * margin), (*color[:3], 0))
    ImageDraw.Draw(image).ellipse((margin, margin, margin + size[0], margin + size[1]), color)
    return image.filter(ImageFilter.GaussianBlur(blur_radius))


def load_illustration(name: str, size: int) -> Image.Image:
    with Image.open(ILLUSTRATION_DIRECTORY / f"{name}.webp") as image:
        return image.convert("RGBA").resize((size, size), Image.Resampling.LANCZOS)


def paste_centered(frame: Image.Image, sprite: Image.Image, x: float, y: float) -> None:
    frame.paste(sprite, (round(x - sprite.width / 2), round(y - sprite.height / 2)), sprite)
