from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from geeran.gate.models import TemporaryPassId

# For this long, an ID typed from a screenshot reads as expired rather than as unknown.
EXPIRED_ID_RETENTION = timedelta(days=1)


@shared_task
def delete_expired_temporary_ids() -> None:
    TemporaryPassId.objects.filter(expires_at__lt=timezone.now() - EXPIRED_ID_RETENTION).delete()
