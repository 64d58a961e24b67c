from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from geeran.accounts.models import Role
from geeran.gate.models import TemporaryPassId
from geeran.notifications.live import get_role_group, get_user_group
from geeran.notifications.tasks import dispatch_change
from geeran.units.selectors import list_owner_ids

# For this long, an ID typed from a screenshot reads as expired rather than as unknown.
EXPIRED_ID_RETENTION = timedelta(days=1)


@shared_task
def dispatch_movement(unit_id: str) -> None:
    """Publish a recorded entry or exit. The owners are read here, which keeps that query out of the guard's request."""
    owner_groups = map(get_user_group, list_owner_ids(UUID(unit_id)))
    role_groups = map(get_role_group, [Role.STAFF, Role.GUARD])
    dispatch_change(["passes", "tenants", "gate-events"], [*owner_groups, *role_groups])


@shared_task
def delete_expired_temporary_ids() -> None:
    TemporaryPassId.objects.filter(expires_at__lt=timezone.now() - EXPIRED_ID_RETENTION).delete()
