from celery import shared_task
from django.db import transaction

from geeran.accounts.models import Role, User, UserStatus
from geeran.announcements.models import Announcement
from geeran.notifications.models import NotificationKind
from geeran.notifications.services import notify_users, publish_change

READER_ROLES = (Role.OWNER, Role.STAFF)


@shared_task
@transaction.atomic
def fan_out_alerts() -> None:
    """One transaction, so a worker that dies leaves the alert pending and no owner is notified twice."""
    for alert in Announcement.objects.filter(is_fan_out_pending=True).select_for_update(skip_locked=True, no_key=True):
        notify_users(
            user_ids=User.objects.filter(role=Role.OWNER, status=UserStatus.APPROVED).values_list("id", flat=True),
            kind=NotificationKind.ALERT_PUBLISHED,
            record_id=alert.id,
            parameters={"title": alert.title},
        )
        alert.is_fan_out_pending = False
        alert.save(update_fields=["is_fan_out_pending"])
        publish_change("announcements", "notifications", roles=READER_ROLES)
