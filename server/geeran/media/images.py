"""Turns an untrusted upload into upright JPEG files without metadata."""

from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from geeran.common.errors import RefusalError
from geeran.media.models import PhotoVariant
from geeran.media.reasons import MediaReason

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 16_000_000
# Largest first, because each variant is scaled from the one before it.
MAX_EDGE_BY_VARIANT = {PhotoVariant.FULL: 1600, PhotoVariant.THUMBNAIL: 480}
JPEG_QUALITY = 80

# A decoded image takes up to 64 MB. One thread keeps one image in memory at a time, in one malloc arena.
decoding_executor = ThreadPoolExecutor(max_workers=1)
# glibc returns a freed block of this size to the system. It keeps Pillow's default 16 MB blocks in the process.
Image.core.set_block_size(64 * 1024 * 1024)  # type: ignore[attr-defined]


def decode_image(file: IO[bytes]) -> Image.Image:
    try:
        # Opening reads the header alone.
        image: Image.Image = Image.open(file, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise RefusalError(MediaReason.TOO_MANY_PIXELS, field="file")
        if image.mode not in ("RGB", "RGBA"):
            image = image.convert("RGBA")
        max_edge = MAX_EDGE_BY_VARIANT[PhotoVariant.FULL]
        # A reducing_gap of 1 lets a large JPEG decode at half its size, in a quarter of the memory.
        image.thumbnail((max_edge, max_edge), reducing_gap=1)
        image.load()
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise RefusalError(MediaReason.TOO_MANY_PIXELS, field="file") from error
    except RefusalError:
        raise
    except Exception as error:
        # Pillow reports corrupt data as OSError, SyntaxError, ValueError, struct.error and others.
        raise RefusalError(MediaReason.INVALID_IMAGE, field="file") from error
    return image


def copy_pixels(image: Image.Image) -> Image.Image:
    """Return an opaque copy of `image` that has none of its metadata."""
    copy = Image.new("RGB", image.size, "white")
    copy.paste(image, mask=image if image.mode == "RGBA" else None)
    return copy


def encode_variants(file: IO[bytes]) -> dict[PhotoVariant, bytes]:
    image = copy_pixels(decode_image(file))
    variants = {}
    for variant, max_edge in MAX_EDGE_BY_VARIANT.items():
        image.thumbnail((max_edge, max_edge))
        output = BytesIO()
        image.save(output, "JPEG", quality=JPEG_QUALITY)
        variants[variant] = output.getvalue()
    return variants


def create_variants(file: IO[bytes]) -> dict[PhotoVariant, bytes]:
    return decoding_executor.submit(encode_variants, file).result()
