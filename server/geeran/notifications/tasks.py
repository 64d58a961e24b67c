from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from geeran.notifications.delivery import deliver_notifications
from geeran.notifications.live import send_live_event
from geeran.notifications.models import Notification

INBOX_RETENTION = timedelta(days=180)


@shared_task
def dispatch_change(resources: list[str], groups: list[str]) -> None:
    send_live_event(resources, groups)
    deliver_notifications()


@shared_task
def deliver_due_pushes() -> None:
    deliver_notifications()


@shared_task
def delete_old_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - INBOX_RETENTION).delete()
