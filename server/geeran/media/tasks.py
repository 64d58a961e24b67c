from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from geeran.media.models import Photo
from geeran.media.services import delete_photos

UNATTACHED_LIFETIME = timedelta(days=7)


@shared_task
def delete_unattached_photos() -> None:
    expired_photos = Photo.objects.filter(is_attached=False, created_at__lt=timezone.now() - UNATTACHED_LIFETIME)
    with transaction.atomic():
        # The lock keeps a request from attaching a photo between this read and the delete.
        delete_photos(keys=expired_photos.select_for_update(skip_locked=True).values_list("id", flat=True))
