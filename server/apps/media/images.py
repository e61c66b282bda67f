from io import BytesIO
from typing import IO

from PIL import Image, ImageOps, UnidentifiedImageError

from apps.common.limits import MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS
from apps.media.errors import InvalidFileError

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "GIF")
JPEG_QUALITY = 82

# The longer edge of each rendition, in pixels.
IMAGE_EDGE = 2048
STILL_EDGE = 960
THUMBNAIL_EDGE = 320


def decode_image(file: IO[bytes], byte_count: int) -> Image.Image:
    """Return the upright pixels of `file`, at most `IMAGE_EDGE` wide and high, without metadata.

    Raises `UnidentifiedImageError` if the content is in none of `IMAGE_FORMATS`.
    """
    try:
        with Image.open(file, formats=IMAGE_FORMATS) as image:
            _validate_byte_count(byte_count)
            validate_pixel_count(image.width * image.height)
            return _copy_pixels(image)
    except (InvalidFileError, UnidentifiedImageError):
        raise
    except Image.DecompressionBombError as error:
        raise _build_pixel_count_error() from error
    # Pillow's parsers share no error class: they raise OSError, SyntaxError, IndexError and more.
    except Exception as error:
        raise InvalidFileError("The image cannot be decoded.", code="file_corrupt") from error


def validate_pixel_count(pixel_count: int) -> None:
    if pixel_count > MAX_IMAGE_PIXELS:
        raise _build_pixel_count_error()


def fit_size(size: tuple[int, int], max_edge: int) -> tuple[int, int]:
    """Scale `size` down to `max_edge`. `Image.thumbnail` can round a short edge to zero."""
    width, height = size
    scale = min(1, max_edge / max(width, height))
    return max(1, round(width * scale)), max(1, round(height * scale))


def encode_jpeg(image: Image.Image, max_edge: int) -> bytes:
    output = BytesIO()
    image.resize(fit_size(image.size, max_edge)).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _validate_byte_count(byte_count: int) -> None:
    if byte_count > MAX_IMAGE_BYTES:
        raise InvalidFileError(
            f"The image has {byte_count} bytes; the limit is {MAX_IMAGE_BYTES}.",
            code="image_too_large",
        )


def _build_pixel_count_error() -> InvalidFileError:
    return InvalidFileError(
        f"The image exceeds the limit of {MAX_IMAGE_PIXELS} pixels.", code="too_many_pixels"
    )


def _copy_pixels(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` would clip 16-bit grey values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    size = fit_size(image.size, IMAGE_EDGE)
    # Decodes a large JPEG at a fraction of its size.
    image.draft(None, size)
    upright_image = ImageOps.exif_transpose(image.resize(size)).convert("RGBA")
    # A new image has no EXIF, XMP or comment for the encoder to carry over.
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
    return canvas
