from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from geeran.common.models import IdempotencyKey

IDEMPOTENCY_KEY_LIFETIME = timedelta(days=30)


@shared_task
def delete_old_idempotency_keys() -> None:
    IdempotencyKey.objects.filter(created_at__lt=timezone.now() - IDEMPOTENCY_KEY_LIFETIME).delete()
