"""Pushes the outbox, at least once: a notification leaves it only after the gateway has answered."""

from collections import defaultdict
from datetime import timedelta

from django.db import transaction
from django.db.models import F, Value
from django.db.models.functions import Greatest, Least
from django.utils import timezone

from geeran.accounts.models import UserStatus
from geeran.notifications.live import get_user_group, send_live_event
from geeran.notifications.models import Device, Notification, NotificationKind
from geeran.notifications.push import MAX_BATCH_SIZE, PushMessage, PushSender, create_push_sender
from geeran.notifications.texts import render_text

CLAIM_SIZE = 500
MIN_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=15)
PUSH_LIFETIME = timedelta(days=1)


@transaction.atomic
def claim_due_notifications() -> list[Notification]:
    """Schedule the retry before sending, so that a worker that dies loses nothing and holds no lock."""
    now = timezone.now()
    # Newest first, so that a visitor's arrival overtakes a long alert fan-out.
    due_notifications = Notification.objects.filter(push_due_at__lte=now).order_by("-push_due_at")
    notifications = list(due_notifications.select_for_update(skip_locked=True)[:CLAIM_SIZE])
    # Waiting as long as the notification is old doubles the delay with each attempt.
    delay = Least(Greatest(Value(now) - F("created_at"), Value(MIN_RETRY_DELAY)), Value(MAX_RETRY_DELAY))
    Notification.objects.filter(id__in=[entry.id for entry in notifications]).update(push_due_at=Value(now) + delay)
    return notifications


def build_messages(notifications: list[Notification]) -> list[PushMessage]:
    devices = (
        Device.objects.filter(session__user__in={notification.user_id for notification in notifications})
        .exclude(session__user__status=UserStatus.DISABLED)
        .annotate(
            user_id=F("session__user"),
            language=F("session__user__language"),
            muted_kinds=F("session__user__notification_settings__muted_kinds"),
        )
    )
    devices_by_user = defaultdict(list)
    for device in devices:
        devices_by_user[device.user_id].append(device)

    oldest_time = timezone.now() - PUSH_LIFETIME
    return [
        PushMessage(str(entry.id), device.platform, device.push_handle, *render_text(entry, device.language))
        for entry in notifications
        for device in devices_by_user[entry.user_id]
        if entry.created_at > oldest_time and entry.kind not in (device.muted_kinds or ())
    ]


def send_messages(sender: PushSender, messages: list[PushMessage]) -> set[str]:
    """Return the IDs of the notifications that need another attempt."""
    failed_ids = set()
    for start in range(0, len(messages), MAX_BATCH_SIZE):
        batch = messages[start : start + MAX_BATCH_SIZE]
        result = sender.send_batch(batch)
        Device.objects.filter(push_handle__in=result.invalid_handles).delete()
        failed_ids |= {message.notification_id for message in batch if message.push_handle in result.failed_handles}
    return failed_ids


def refresh_inboxes(notifications: list[Notification]) -> None:
    # An alert's fan-out tells all owners with one event.
    user_ids = {entry.user_id for entry in notifications if entry.kind != NotificationKind.ALERT_PUBLISHED}
    if user_ids:
        send_live_event(["notifications"], map(get_user_group, user_ids))


def deliver_notifications() -> None:
    sender = create_push_sender()
    while notifications := claim_due_notifications():
        refresh_inboxes(notifications)
        failed_ids = send_messages(sender, build_messages(notifications)) if sender else set()
        finished_ids = [entry.id for entry in notifications if str(entry.id) not in failed_ids]
        Notification.objects.filter(id__in=finished_ids).update(push_due_at=None)
        if not finished_ids:
            # The gateway is failing. The periodic task continues, and this worker is free for live events.
            return
