from collections.abc import Iterable
from uuid import UUID

from geeran.notifications.models import Notification, NotificationKind


def notify_users(
    *, user_ids: Iterable[UUID], kind: NotificationKind, record_id: UUID | str, parameters: dict[str, str]
) -> None:
    """Call this inside the transaction that makes the change, so that both commit or neither does."""
    Notification.objects.bulk_create(
        Notification(user_id=user_id, kind=kind, record_id=str(record_id), parameters=parameters)
        for user_id in user_ids
    )
