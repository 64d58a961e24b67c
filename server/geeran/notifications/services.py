from collections.abc import Iterable
from uuid import UUID

from django.db import transaction

from geeran.accounts.models import Role, Session
from geeran.common.jobs import enqueue_after_commit
from geeran.notifications.live import get_role_group, get_user_group
from geeran.notifications.models import Device, Notification, NotificationKind
from geeran.notifications.tasks import dispatch_change


def notify_users(
    *, user_ids: Iterable[UUID], kind: NotificationKind, record_id: UUID | str, parameters: dict[str, str]
) -> None:
    """Write the inbox entries in the caller's transaction. The publish_change that follows gets them pushed."""
    Notification.objects.bulk_create(
        Notification(user_id=user_id, kind=kind, record_id=str(record_id), parameters=parameters)
        for user_id in user_ids
    )


def publish_change(*resources: str, user_ids: Iterable[UUID] = (), roles: Iterable[Role] = ()) -> None:
    """After the commit, tell the open apps of `user_ids` and `roles` to refetch `resources`.

    A resource is the first segment of its route, such as "passes". Each call costs one Redis round trip.
    """
    groups = [*map(get_user_group, user_ids), *map(get_role_group, roles)]
    enqueue_after_commit(dispatch_change, list(resources), groups)


@transaction.atomic
def register_device(*, session: Session, platform: str, push_handle: str) -> None:
    """The handle moves to `session` from any earlier one, so a phone gets only its current account's pushes."""
    session.devices.exclude(push_handle=push_handle).delete()
    Device.objects.update_or_create(push_handle=push_handle, defaults={"session": session, "platform": platform})
