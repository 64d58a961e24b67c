from uuid import UUID

from django.db import transaction

from geeran.accounts.models import Role, User, UserStatus
from geeran.accounts.reasons import AccountReason
from geeran.common.errors import RefusalError


@transaction.atomic
def create_employee(*, email: str, full_name: str, role: Role, phone: str = "") -> User:
    """Create a guard or staff account. An account that never registered, or was rejected, is taken over."""
    user, _ = User.objects.select_for_update().get_or_create(email=email)
    has_never_registered = user.status == UserStatus.PENDING and not user.full_name
    if not (has_never_registered or user.status == UserStatus.REJECTED):
        raise RefusalError(AccountReason.EMAIL_TAKEN, field="email")
    user.full_name = full_name
    user.phone = phone
    user.role = role
    user.status = UserStatus.APPROVED
    user.save()
    return user


def update_profile(*, user: User, changes: dict[str, str]) -> None:
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes.keys())


def lock_user_for_deactivation(user_id: UUID) -> User:
    """Return the locked user, unless the compound would have no approved staff account without them."""
    users = User.objects.select_for_update(no_key=True)
    # Every staff row is locked, in one order, so that two staff cannot deactivate each other at once.
    staff_ids = [staff.id for staff in users.filter(role=Role.STAFF, status=UserStatus.APPROVED).order_by("id")]
    if staff_ids == [user_id]:
        raise RefusalError(AccountReason.LAST_STAFF)
    return users.get(id=user_id)
