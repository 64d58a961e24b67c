from uuid import UUID

from django.db import models

from geeran.accounts.models import User
from geeran.common.models import Record


class PhotoVariant(models.TextChoices):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def get_photo_path(key: UUID, variant: PhotoVariant) -> str:
    return f"photos/{key.hex[:2]}/{key}-{variant}.jpg"


class Photo(Record):
    """An upload. Its ID is the key that records store. Delete it with delete_photos, which removes its files too."""

    uploader = models.ForeignKey(User, models.SET_NULL, null=True, related_name="photos")
    is_attached = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["created_at"], condition=models.Q(is_attached=False), name="photo_unattached")]
