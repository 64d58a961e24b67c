import logging
from collections.abc import Iterable
from functools import partial
from uuid import UUID

from django.db import transaction
from kombu.exceptions import OperationalError

from geeran.accounts.models import Role
from geeran.notifications.live import get_role_group, get_user_group
from geeran.notifications.models import Notification, NotificationKind
from geeran.notifications.tasks import dispatch_change

logger = logging.getLogger(__name__)


def notify_users(
    *, user_ids: Iterable[UUID], kind: NotificationKind, record_id: UUID | str, parameters: dict[str, str]
) -> None:
    """Write the inbox entries in the caller's transaction. The publish_change that follows gets them pushed."""
    Notification.objects.bulk_create(
        Notification(user_id=user_id, kind=kind, record_id=str(record_id), parameters=parameters)
        for user_id in user_ids
    )


def enqueue_change(resources: list[str], groups: list[str]) -> None:
    try:
        dispatch_change.delay(resources, groups)
    except OperationalError:
        logger.warning("Redis is unavailable; pending notifications wait for the periodic delivery.")


def publish_change(*resources: str, user_ids: Iterable[UUID] = (), roles: Iterable[Role] = ()) -> None:
    """After the commit, tell the open apps of `user_ids` and `roles` to refetch `resources`.

    A resource is the first segment of its route, such as "passes". Each call costs one Redis round trip.
    """
    groups = [*map(get_user_group, user_ids), *map(get_role_group, roles)]
    transaction.on_commit(partial(enqueue_change, list(resources), groups))
