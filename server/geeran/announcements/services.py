from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from geeran.accounts.models import User
from geeran.announcements.models import Announcement, AnnouncementType, ReadMark
from geeran.announcements.reasons import AnnouncementReason
from geeran.announcements.tasks import READER_ROLES, fan_out_alerts
from geeran.common.errors import RefusalError
from geeran.common.jobs import enqueue_after_commit
from geeran.notifications.models import Notification, NotificationKind
from geeran.notifications.services import publish_change

PIN_OFFSET = timedelta(days=100 * 365)


def save_announcement(announcement: Announcement) -> None:
    if announcement.type != AnnouncementType.EVENT:
        announcement.event_at = announcement.place = None
    elif not (announcement.event_at and announcement.place):
        field = "place" if announcement.event_at else "eventAt"
        raise RefusalError(AnnouncementReason.EVENT_DETAILS_MISSING, field=field)
    announcement.sort_key = announcement.created_at + (PIN_OFFSET if announcement.pinned else timedelta())
    announcement.save()


def lock_announcement(announcement_id: UUID | str) -> Announcement:
    return get_object_or_404(Announcement.objects.select_for_update(), id=announcement_id)


def publish_announcement(**fields: Any) -> Announcement:
    """The worker fans an alert out, so the request takes no longer than for news."""
    announcement = Announcement(**fields, is_fan_out_pending=fields["type"] == AnnouncementType.ALERT)
    save_announcement(announcement)
    if announcement.is_fan_out_pending:
        enqueue_after_commit(fan_out_alerts)
    else:
        publish_change("announcements", roles=READER_ROLES)
    return announcement


@transaction.atomic
def update_announcement(*, announcement_id: UUID | str, changes: dict[str, Any]) -> None:
    announcement = lock_announcement(announcement_id)
    for field_name, value in changes.items():
        setattr(announcement, field_name, value)
    save_announcement(announcement)
    publish_change("announcements", roles=READER_ROLES)


@transaction.atomic
def withdraw_announcement(*, announcement_id: UUID | str) -> None:
    """Also takes an alert out of the inboxes, which stops the pushes that have not gone yet."""
    announcement = lock_announcement(announcement_id)
    if announcement.type == AnnouncementType.ALERT:
        Notification.objects.filter(kind=NotificationKind.ALERT_PUBLISHED, record_id=str(announcement.id)).delete()
    announcement.delete()
    publish_change("announcements", "notifications", roles=READER_ROLES)


def mark_read(*, user: User, announcement: Announcement) -> None:
    ReadMark.objects.get_or_create(user=user, announcement=announcement)
