from io import BytesIO

import pytest
from PIL import ExifTags, Image

from dev.sample_media import generate_photo, generate_video
from tests.support.media import download_file, upload_content


def build_camera_exif():
    """Orientation 6: the stored pixels are shown rotated 90° clockwise."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (24.0, 41.0, 15.0)
    return exif.tobytes()


def encode_image(image, image_format):
    buffer = BytesIO()
    image.save(buffer, image_format)
    return buffer.getvalue()


def upload_and_open(client, content, url_name="url"):
    media = upload_content(client, "photo", content)["media"]
    return Image.open(BytesIO(download_file(media[url_name]).data))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_rotated_photo_of_each_format_is_served_as_an_upright_jpeg(owner_client, image_format):
    content = generate_photo((400, 200), image_format, exif=build_camera_exif())

    image = upload_and_open(owner_client, content)

    assert (image.format, image.size) == ("JPEG", (200, 400))
    # The yellow bottom edge of the stored pixels is now the left edge.
    assert image.getpixel((0, 200))[0] > 200 > image.getpixel((199, 200))[0]


@pytest.mark.parametrize("url_name", ["url", "thumbnailUrl"])
def test_served_photo_has_no_metadata(owner_client, url_name):
    content = generate_photo(exif=build_camera_exif(), comment="Riyadh", xmp=b"<x>Riyadh</x>")

    image = upload_and_open(owner_client, content, url_name)

    assert image.info.keys().isdisjoint({"exif", "comment", "xmp"})


@pytest.mark.parametrize(
    ("url_name", "expected_size"), [("url", (1600, 1200)), ("thumbnailUrl", (640, 480))]
)
def test_large_photo_is_scaled_down(owner_client, url_name, expected_size):
    image = upload_and_open(owner_client, generate_photo((4000, 3000)), url_name)

    assert image.size == expected_size


def test_placeholder_is_a_short_data_uri(owner_client):
    placeholder = upload_content(owner_client, "photo", generate_photo())["media"]["placeholder"]

    assert placeholder.startswith("data:image/webp;base64,")
    assert len(placeholder) < 300


@pytest.mark.parametrize(
    ("mode", "stored_color", "image_format", "expected_color"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("I;16", 32768, "PNG", (128, 128, 128)),
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
    ],
)
def test_color_mode_is_converted(owner_client, mode, stored_color, image_format, expected_color):
    content = encode_image(Image.new(mode, (32, 32), stored_color), image_format)

    image = upload_and_open(owner_client, content)

    assert image.getpixel((0, 0)) == pytest.approx(expected_color, abs=3)


@pytest.mark.parametrize(
    ("build_content", "expected_failure"),
    [
        (lambda: b"%PDF-1.7 not a photo", "unsupported_photo"),
        (lambda: generate_photo(image_format="GIF"), "unsupported_photo"),
        (generate_video, "unsupported_photo"),
        (lambda: generate_photo()[:3000], "corrupt_file"),
        (lambda: generate_photo(image_format="HEIF")[:-200], "corrupt_file"),
        (lambda: encode_image(Image.new("1", (10_000, 6501)), "PNG"), "too_many_pixels"),
        (lambda: encode_image(Image.new("1", (20_000, 9000)), "PNG"), "too_many_pixels"),
    ],
)
def test_invalid_photo_fails_with_its_cause(owner_client, build_content, expected_failure):
    upload = upload_content(owner_client, "photo", build_content())

    assert (upload["status"], upload["failure"]) == ("failed", expected_failure)
