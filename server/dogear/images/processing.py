"""Converts an untrusted image file into upright JPEG renditions without metadata."""

from contextlib import nullcontext
from dataclasses import dataclass
from io import BytesIO
from threading import Lock

from PIL import ExifTags, Image, ImageOps
from pillow_heif import register_heif_opener

from dogear.images.errors import ImageTooLargeError, InvalidImageError

MAX_IMAGE_BYTES = 20 * 1024 * 1024
MAX_PIXEL_COUNT = 100_000_000
DISPLAY_MAX_SIDE = 1600
THUMBNAIL_MAX_SIDE = 640
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")

# Decoding takes up to 16 bytes a pixel, so larger images are decoded one at a time.
LARGE_PIXEL_COUNT = 13_000_000
LARGE_DECODE_LOCK = Lock()

register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT
# glibc keeps freed blocks of up to 32 MB, such as Pillow's default of 16 MB, for each thread.
Image.core.set_block_size(64 * 1024 * 1024)  # type: ignore[attr-defined]


@dataclass(frozen=True)
class Renditions:
    display: bytes
    thumbnail: bytes


def create_renditions(content: bytes) -> Renditions:
    """Raise ImageTooLargeError or InvalidImageError if `content` is not an accepted image."""
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError("The photo is larger than 20 MB.")
    image, icc_profile = _decode_within_limits(content)
    display = _encode_jpeg(image, icc_profile, quality=82)
    image.thumbnail((THUMBNAIL_MAX_SIDE, THUMBNAIL_MAX_SIDE))
    return Renditions(display=display, thumbnail=_encode_jpeg(image, icc_profile, quality=72))


def _decode_within_limits(content: bytes) -> tuple[Image.Image, bytes | None]:
    try:
        pixel_count = _read_pixel_count(content)
        if pixel_count > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        with LARGE_DECODE_LOCK if pixel_count > LARGE_PIXEL_COUNT else nullcontext():
            return _decode_image(content)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError("The photo has more than 100 megapixels.") from error
    # Pillow and libheif have no common exception type for corrupt data.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError, IndexError) as error:
        raise InvalidImageError("The file is not a JPEG, PNG, WebP or HEIC photo.") from error


def _read_pixel_count(content: bytes) -> int:
    """Read only the header. The image is not kept, since an open WebP reserves its canvases."""
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        return source.width * source.height


def _decode_image(content: bytes) -> tuple[Image.Image, bytes | None]:
    """Return upright RGB pixels at display size, and the ICC profile that applies to them."""
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        is_rgb = source.mode in ("RGB", "RGBA")
        icc_profile = source.info.get("icc_profile") if is_rgb else None
        image = _convert_to_resizable_mode(source)
        image.thumbnail((DISPLAY_MAX_SIDE, DISPLAY_MAX_SIDE))
        canvas = _flatten_onto_white(image)
        # `exif_transpose` parses every tag that it is given and raises on a corrupt one.
        orientation = source.getexif().get(ExifTags.Base.Orientation)
        canvas.getexif()[ExifTags.Base.Orientation] = orientation
        return ImageOps.exif_transpose(canvas), icc_profile


def _convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        return image.point(lambda sample: sample / 256).convert("L")
    if image.mode in ("1", "P"):
        # Pillow resizes these modes with the nearest-neighbour filter only.
        return image.convert("RGBA")
    return image


def _flatten_onto_white(image: Image.Image) -> Image.Image:
    """Copy the pixels to a new image, which leaves all metadata behind."""
    canvas = Image.new("RGB", image.size, "white")
    if image.has_transparency_data:
        pixels = image.convert("RGBA")
        canvas.paste(pixels, mask=pixels)
    else:
        canvas.paste(image)
    return canvas


def _encode_jpeg(image: Image.Image, icc_profile: bytes | None, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True, icc_profile=icc_profile)
    return output.getvalue()
