from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from dogear.images.errors import ImageTooLargeError, InvalidImageError
from dogear.images.processing import MAX_IMAGE_BYTES, create_renditions


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def process_image(image, image_format, **options):
    return Image.open(
        BytesIO(create_renditions(encode_image(image, image_format, **options)).display)
    )


def create_sideways_image():
    """Returns a 200×100 image, red on the left, with the EXIF data that turns red to the top."""
    image = Image.new("RGB", (200, 100), "blue")
    image.paste("red", (0, 0, 100, 100))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    return image, exif.tobytes()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_accepted_format_becomes_a_jpeg_of_the_same_colour(image_format):
    display = process_image(Image.new("RGB", (64, 48), (200, 80, 30)), image_format)

    assert (display.format, display.size) == ("JPEG", (64, 48))
    assert display.getpixel((32, 24)) == pytest.approx((200, 80, 30), abs=6)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_exif_orientation_is_applied(image_format):
    image, exif = create_sideways_image()

    display = process_image(image, image_format, exif=exif)

    assert display.size == (100, 200)
    assert display.getpixel((50, 20)) == pytest.approx((255, 0, 0), abs=12)


def test_metadata_is_removed_from_both_renditions():
    image, exif = create_sideways_image()
    content = encode_image(image, "JPEG", exif=exif, comment=b"private", xmp=b"<x>private</x>")
    assert Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    renditions = create_renditions(content)

    for rendition in (renditions.display, renditions.thumbnail):
        assert not Image.open(BytesIO(rendition)).getexif()
        assert b"private" not in rendition


def test_colour_profile_is_kept():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    display = process_image(Image.new("RGB", (8, 8)), "JPEG", icc_profile=profile)

    assert display.info["icc_profile"] == profile


def test_large_image_is_scaled_to_both_sizes():
    renditions = create_renditions(encode_image(Image.new("RGB", (4000, 3000)), "JPEG"))

    assert Image.open(BytesIO(renditions.display)).size == (1600, 1200)
    assert Image.open(BytesIO(renditions.thumbnail)).size == (640, 480)


def test_large_transparent_png_gets_a_white_background():
    display = process_image(Image.new("RGBA", (3000, 3000), (0, 0, 0, 0)), "PNG")

    assert display.getpixel((800, 800)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("mode", "colour", "image_format"),
    [
        ("L", 128, "JPEG"),
        ("LA", (128, 255), "PNG"),
        ("I;16", 128 * 256, "PNG"),
        ("P", (128, 128, 128), "PNG"),
        ("CMYK", (127, 127, 127, 0), "JPEG"),
    ],
)
def test_pixel_mode_keeps_its_brightness(mode, colour, image_format):
    display = process_image(Image.new(mode, (16, 16), colour), image_format)

    assert display.getpixel((8, 8)) == pytest.approx((128, 128, 128), abs=3)


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>Not found</html>", encode_image(Image.new("RGB", (8, 8)), "TIFF")],
    ids=["empty", "html", "tiff"],
)
def test_other_content_is_rejected(content):
    with pytest.raises(InvalidImageError):
        create_renditions(content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_truncated_file_is_rejected(image_format):
    content = encode_image(Image.effect_noise((128, 128), 50).convert("RGB"), image_format)

    with pytest.raises(InvalidImageError):
        create_renditions(content[: len(content) // 2])


def test_file_over_the_byte_limit_is_rejected():
    with pytest.raises(ImageTooLargeError, match="20 MB"):
        create_renditions(bytes(MAX_IMAGE_BYTES + 1))


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side", [10_001, 15_000])
def test_image_over_the_pixel_limit_is_rejected(side):
    with pytest.raises(ImageTooLargeError, match="100 megapixels"):
        create_renditions(encode_image(Image.new("1", (side, side)), "PNG"))


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_corrupt_byte_gives_a_jpeg_or_a_typed_error(image_format):
    image, exif = create_sideways_image()
    content = encode_image(image, image_format, exif=exif)

    @settings(derandomize=True, deadline=None, max_examples=100)
    @given(st.integers(0, len(content) - 1), st.binary(min_size=1, max_size=1))
    def check_corruption(index, replacement):
        try:
            renditions = create_renditions(content[:index] + replacement + content[index + 1 :])
        except (InvalidImageError, ImageTooLargeError):
            return
        assert renditions.display.startswith(b"\xff\xd8")

    check_corruption()
