"""Converts a photo into upright JPEG files without metadata."""

from base64 import b64encode
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageFilter, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from rifqa.media.converters.result import ConversionResult, InvalidMediaError
from rifqa.media.files import Rendition
from rifqa.media.limits import MAX_PHOTO_PIXELS
from rifqa.media.models import MediaFailure

register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
DISPLAY_SIZE = (1600, 1600)
THUMBNAIL_SIZE = (640, 640)
PLACEHOLDER_SIZE = (16, 16)
JPEG_QUALITY = 82


def convert_photo(source_path: Path, output_directory: Path) -> ConversionResult:
    with source_path.open("rb") as source:
        try:
            image = decode_photo(Image.open(source, formats=ACCEPTED_FORMATS))
        except UnidentifiedImageError:
            raise InvalidMediaError(MediaFailure.UNSUPPORTED_PHOTO) from None
        except Image.DecompressionBombError:
            raise InvalidMediaError(MediaFailure.TOO_MANY_PIXELS) from None
        except (OSError, EOFError, SyntaxError, ValueError) as error:
            raise InvalidMediaError(MediaFailure.CORRUPT_FILE) from error

    width, height = image.size
    save_jpeg(image, output_directory / Rendition.DISPLAY)
    image.thumbnail(THUMBNAIL_SIZE)
    save_jpeg(image, output_directory / Rendition.THUMBNAIL)
    return ConversionResult(width, height, placeholder=build_placeholder(image))


def decode_photo(source: Image.Image) -> Image.Image:
    """Return upright RGB pixels within DISPLAY_SIZE, with no metadata but the colour profile."""
    if source.width * source.height > MAX_PHOTO_PIXELS:
        raise InvalidMediaError(MediaFailure.TOO_MANY_PIXELS)
    # A JPEG is decoded at a fraction of its size, which saves time and memory.
    source.draft(None, DISPLAY_SIZE)
    upright = ImageOps.exif_transpose(source)
    if upright.mode == "I;16":
        upright = upright.point(lambda value: value / 256)
    foreground = upright.convert("RGBA")
    foreground.thumbnail(DISPLAY_SIZE)
    image = Image.new("RGB", foreground.size, "white")
    image.paste(foreground, mask=foreground)
    if source.mode in ("RGB", "RGBA"):
        image.info["icc_profile"] = source.info.get("icc_profile")
    return image


def save_jpeg(image: Image.Image, path: Path) -> None:
    image.save(
        path, quality=JPEG_QUALITY, progressive=True, icc_profile=image.info.get("icc_profile")
    )


def build_placeholder(image: Image.Image) -> str:
    """Return a blurred WebP data URI of about 150 characters."""
    buffer = BytesIO()
    miniature = image.resize(PLACEHOLDER_SIZE)
    miniature.filter(ImageFilter.GaussianBlur(1)).save(buffer, "WEBP", quality=40, icc_profile=b"")
    return f"data:image/webp;base64,{b64encode(buffer.getvalue()).decode()}"
