import errno
from contextlib import suppress
from io import BytesIO

import pytest
from django.core.files.storage import FileSystemStorage
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from geeran.common.errors import RefusalError
from geeran.media.images import create_variants
from geeran.media.models import Photo
from geeran.media.serializers import MAX_FILE_BYTES
from geeran.media.tests.support import download_photo, encode_image, list_stored_files, post_photo, upload_photo
from tests.support import get_refusal


def build_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    return exif


@pytest.fixture
def full_storage(monkeypatch):
    """A disk with room for the full variant but not for the thumbnail."""
    save = FileSystemStorage.save

    def save_until_full(storage, name, content):
        if "thumbnail" in name:
            raise OSError(errno.ENOSPC, "No space left on device")
        return save(storage, name, content)

    monkeypatch.setattr(FileSystemStorage, "save", save_until_full)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("PNG", "I;16"), ("PNG", "LA"), ("WEBP", "RGB")],
)
def test_accepted_image_is_stored_as_jpeg(owner_client, image_format, mode):
    key = upload_photo(owner_client, encode_image(image_format=image_format, mode=mode))

    assert download_photo(owner_client, key).format == "JPEG"


@pytest.mark.parametrize(("variant", "expected_size"), [("full", (1600, 1200)), ("thumbnail", (480, 360))])
def test_variant_is_scaled_to_its_limit(owner_client, variant, expected_size):
    key = upload_photo(owner_client, encode_image((4000, 3000)))

    assert download_photo(owner_client, key, variant).size == expected_size


def test_photo_is_stored_upright(owner_client):
    key = upload_photo(owner_client, encode_image((64, 48), exif=build_exif(orientation=6)))

    assert download_photo(owner_client, key).size == (48, 64)


def test_metadata_is_removed(owner_client):
    key = upload_photo(owner_client, encode_image(exif=build_exif(orientation=1), comment="private"))

    assert not {"exif", "comment"} & set(download_photo(owner_client, key).info)


def test_transparency_becomes_white(owner_client):
    key = upload_photo(owner_client, encode_image(image_format="PNG", mode="RGBA"))

    assert download_photo(owner_client, key).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="text"),
        pytest.param(encode_image(image_format="GIF"), id="other format"),
        pytest.param(encode_image((800, 600))[:2000], id="truncated JPEG"),
        pytest.param(encode_image((800, 600), "PNG")[:200], id="truncated PNG"),
    ],
)
def test_invalid_image_is_refused(owner_client, content):
    assert get_refusal(post_photo(owner_client, content)) == (422, "invalid_image")


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(4001, 4000), (13_000, 13_000), (14_000, 14_000)])
def test_image_over_16_megapixels_is_refused_by_its_header(owner_client, size):
    header = encode_image(size, "PNG", mode="1")[:100]

    assert get_refusal(post_photo(owner_client, header)) == (422, "too_many_pixels")


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 201), (1, 413), (1_000_000, 413)])
def test_file_is_at_most_10_mb(owner_client, extra_bytes, expected_status):
    content = encode_image().ljust(MAX_FILE_BYTES + extra_bytes, b"\0")

    assert post_photo(owner_client, content).status_code == expected_status


@pytest.mark.parametrize("body_format", ["json", "multipart"])
def test_request_without_a_file_is_invalid(owner_client, body_format):
    assert get_refusal(owner_client.post("/media", {"file": "text"}, format=body_format)) == (422, "invalid_input")


def test_full_storage_has_its_own_code(owner_client, full_storage):
    assert get_refusal(post_photo(owner_client, encode_image())) == (503, "storage_unavailable")


def test_full_storage_leaves_no_file(owner_client, full_storage, settings):
    post_photo(owner_client, encode_image())

    assert list_stored_files(settings) == []


def test_failed_upload_stays_on_record_for_the_cleanup(owner_client, full_storage):
    post_photo(owner_client, encode_image())

    assert not Photo.objects.get().is_attached


@pytest.mark.filterwarnings("ignore")
@given(st.sampled_from(["JPEG", "PNG", "WEBP"]), st.dictionaries(st.integers(0, 700), st.integers(0, 255), max_size=8))
def test_corrupt_image_is_stored_or_refused(image_format, replaced_bytes):
    content = bytearray(encode_image(image_format=image_format, exif=build_exif(orientation=6)))
    for index, value in replaced_bytes.items():
        content[index % len(content)] = value

    with suppress(RefusalError):
        assert Image.open(BytesIO(create_variants(BytesIO(content))["thumbnail"])).format == "JPEG"
