from uuid import UUID

from django.db import transaction

from geeran.accounts.models import Role, Session, User, UserStatus
from geeran.accounts.services import lock_user_for_deactivation
from geeran.common.errors import CommonReason, RefusalError
from geeran.gate.services.passes import invalidate_owner_codes
from geeran.notifications.services import publish_change


def set_access_status(user: User, status: UserStatus) -> None:
    # Only a registration approves a pending or rejected account, and a deleted account has no name.
    if user.status not in (UserStatus.APPROVED, UserStatus.DISABLED) or not user.full_name:
        raise RefusalError(CommonReason.INVALID_TRANSITION)
    user.status = status
    user.save(update_fields=["status"])
    publish_change("me", "users", "units", "queue-counts", user_ids=[user.id], roles=[Role.STAFF])
    publish_change("listings", roles=[Role.OWNER, Role.STAFF])


@transaction.atomic
def disable_user(*, user_id: UUID) -> None:
    """Passes and listings read their owner's status when they are used, so enable_user restores them."""
    set_access_status(lock_user_for_deactivation(user_id), UserStatus.DISABLED)


@transaction.atomic
def enable_user(*, user_id: UUID) -> None:
    set_access_status(User.objects.select_for_update(no_key=True).get(id=user_id), UserStatus.APPROVED)


@transaction.atomic
def revoke_other_sessions(*, session: Session) -> None:
    session.user.sessions.exclude(id=session.id).delete()
    invalidate_owner_codes(owner=session.user)
    publish_change("me", "passes", user_ids=[session.user_id])
