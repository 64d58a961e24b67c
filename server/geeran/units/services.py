from uuid import UUID

from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from geeran.accounts.models import Role, User, UserStatus
from geeran.common.errors import CommonReason, RefusalError
from geeran.notifications.models import NotificationKind
from geeran.notifications.services import notify_users, publish_change
from geeran.units.models import Ownership, Registration, RegistrationStatus, Unit
from geeran.units.reasons import UnitReason
from geeran.units.selectors import list_owner_ids

MAX_PENDING_REGISTRATION_COUNT = 10
RESOURCES_WITH_UNIT_LABEL = [
    "me",
    "users",
    "units",
    "registrations",
    "passes",
    "tenants",
    "gate-events",
    "maintenance-requests",
    "bookings",
    "listings",
]


def publish_registration_change(user_id: UUID) -> None:
    publish_change("registrations", "me", "queue-counts", "units", "users", user_ids=[user_id], roles=[Role.STAFF])


def create_unit(*, building: str, number: str) -> Unit:
    unit, is_new = Unit.objects.get_or_create(building=building, number=number)
    if not is_new:
        raise RefusalError(UnitReason.UNIT_EXISTS, field="number")
    publish_change("units", "registrations", roles=[Role.STAFF])
    return unit


@transaction.atomic
def update_unit(*, unit_id: UUID | str, changes: dict[str, str]) -> None:
    """Apply `changes`. Approved registrations follow a new address; the others keep what the applicant typed."""
    unit = get_object_or_404(Unit.objects.select_for_update(no_key=True), id=unit_id)
    registrations = Registration.objects.filter(
        building=unit.building, unit_number=unit.number, status=RegistrationStatus.APPROVED
    )
    for field_name, value in changes.items():
        setattr(unit, field_name, value)
    try:
        unit.save(update_fields=changes)
    except IntegrityError as error:
        raise RefusalError(UnitReason.UNIT_EXISTS, field="number") from error
    registrations.update(building=unit.building, unit_number=unit.number)
    publish_change(*RESOURCES_WITH_UNIT_LABEL, user_ids=list_owner_ids(unit.id), roles=[Role.STAFF])


@transaction.atomic
def create_registration(*, user_id: UUID, full_name: str, phone: str, building: str, unit_number: str) -> Registration:
    user = User.objects.select_for_update(no_key=True).get(id=user_id)
    if user.status == UserStatus.DISABLED:
        raise RefusalError(CommonReason.PENDING)
    if user.ownerships.filter(unit__building=building, unit__number=unit_number).exists():
        raise RefusalError(UnitReason.ALREADY_OWNER, field="unitNumber")

    pending_registrations = user.registrations.filter(status=RegistrationStatus.PENDING)
    if not user.is_approved:
        # Before the first approval, a new registration corrects the earlier one.
        pending_registrations.delete()
        user.status = UserStatus.PENDING
    elif pending_registrations.filter(building=building, unit_number=unit_number).exists():
        raise RefusalError(UnitReason.REGISTRATION_PENDING, field="unitNumber")
    elif pending_registrations.count() >= MAX_PENDING_REGISTRATION_COUNT:
        raise RefusalError(UnitReason.TOO_MANY_REGISTRATIONS)

    user.full_name = full_name
    user.phone = phone
    user.save(update_fields=["full_name", "phone", "status"])
    publish_registration_change(user.id)
    return Registration.objects.create(user=user, building=building, unit_number=unit_number)


def lock_pending_registration(registration_id: UUID | str) -> Registration:
    # The user is locked first, as in create_registration, so the two cannot deadlock.
    user = get_object_or_404(User.objects.select_for_update(of=["self"], no_key=True), registrations=registration_id)
    registration = get_object_or_404(user.registrations, id=registration_id)
    if registration.status != RegistrationStatus.PENDING:
        raise RefusalError(CommonReason.INVALID_TRANSITION)
    return registration


def add_owner(*, unit: Unit, user: User) -> None:
    existing_owner_ids = list_owner_ids(unit.id)
    # Staff can have corrected the address of the user's unit to the one that the user then registered.
    if user.id in existing_owner_ids:
        return
    if not existing_owner_ids:
        unit.owned_since = timezone.now()
        unit.save(update_fields=["owned_since"])
    Ownership.objects.create(unit=unit, user=user)
    notify_users(
        user_ids=existing_owner_ids,
        kind=NotificationKind.CO_OWNER_ADDED,
        record_id=user.id,
        parameters={"name": user.full_name, "unit": unit.label},
    )


@transaction.atomic
def approve_registration(*, registration_id: UUID | str) -> None:
    registration = lock_pending_registration(registration_id)
    unit, _ = Unit.objects.select_for_update(no_key=True).get_or_create(
        building=registration.building, number=registration.unit_number
    )
    add_owner(unit=unit, user=registration.user)
    registration.status = RegistrationStatus.APPROVED
    registration.save(update_fields=["status"])
    User.objects.filter(id=registration.user_id, status=UserStatus.PENDING).update(status=UserStatus.APPROVED)
    notify_users(
        user_ids=[registration.user_id],
        kind=NotificationKind.REGISTRATION_APPROVED,
        record_id=registration.id,
        parameters={"unit": unit.label},
    )
    publish_registration_change(registration.user_id)


@transaction.atomic
def reject_registration(*, registration_id: UUID | str, rejection_reason: str) -> None:
    registration = lock_pending_registration(registration_id)
    registration.status = RegistrationStatus.REJECTED
    registration.rejection_reason = rejection_reason
    registration.save(update_fields=["status", "rejection_reason"])
    # An approved owner keeps access when a further unit is rejected.
    User.objects.filter(id=registration.user_id, status=UserStatus.PENDING).update(status=UserStatus.REJECTED)
    notify_users(
        user_ids=[registration.user_id],
        kind=NotificationKind.REGISTRATION_REJECTED,
        record_id=registration.id,
        parameters={"unit": registration.unit_label},
    )
    publish_registration_change(registration.user_id)
