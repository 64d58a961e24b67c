from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", color=0, **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def post_photo(client, content):
    return client.post("/media", {"file": SimpleUploadedFile("photo.jpg", content)}, format="multipart")


def upload_photo(client, content=None):
    """Return the key of a new, unattached photo."""
    response = post_photo(client, content or encode_image())
    assert response.status_code == 201, response.content
    return response.json()["key"]


def download_photo(client, key, variant="full"):
    response = client.get(f"/media/{key}?variant={variant}")
    assert response.status_code == 200, response.content
    return Image.open(BytesIO(response.getvalue()))


def list_stored_files(settings):
    return list(settings.MEDIA_ROOT.rglob("*.jpg"))
