from collections.abc import Collection
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from geeran.accounts.models import Role, User, UserStatus
from geeran.common.compound_time import get_compound_today
from geeran.common.errors import CommonReason, RefusalError
from geeran.maintenance.models import (
    OPEN_STATUSES,
    UNAPPROVED_STATUSES,
    MaintenanceCategory,
    MaintenanceRequest,
    MaintenanceStatus,
    StaffNote,
    StatusChange,
)
from geeran.maintenance.reasons import MaintenanceReason
from geeran.maintenance.selectors import list_reader_ids
from geeran.media.services import attach_photos, delete_photos
from geeran.notifications.models import NotificationKind
from geeran.notifications.services import notify_users, publish_change
from geeran.units.selectors import lock_owned_unit

FREE_OF_CHARGE = Decimal("0.00")


def lock_request(request_id: UUID, allowed_statuses: Collection[MaintenanceStatus]) -> MaintenanceRequest:
    request = get_object_or_404(MaintenanceRequest.objects.select_for_update(no_key=True), id=request_id)
    if request.status not in allowed_statuses:
        raise RefusalError(CommonReason.INVALID_TRANSITION)
    return request


def save_status(
    request: MaintenanceRequest, status: MaintenanceStatus, *, actor: User | None, comment: str = ""
) -> None:
    """Save `request` with `status`, extend its timeline, and notify its owners other than `actor`."""
    request.status = status
    request.updated_at = timezone.now()
    request.save()
    request.timeline.create(status=status, actor=actor, cost=request.cost, comment=comment)
    follower_ids = list_reader_ids(request)
    if status != MaintenanceStatus.SUBMITTED:
        cost = "" if request.cost is None else f"{request.cost:,}"
        notify_users(
            user_ids=[user_id for user_id in follower_ids if actor is None or user_id != actor.id],
            kind=NotificationKind.MAINTENANCE_UPDATED,
            record_id=request.id,
            parameters={"category": request.category, "unit": request.unit.label, "status": status, "cost": cost},
        )
    publish_change("maintenance-requests", "queue-counts", user_ids=follower_ids, roles=[Role.STAFF])


@transaction.atomic
def create_request(
    *,
    owner: User,
    unit_id: UUID,
    category: MaintenanceCategory,
    description: str,
    photo_keys: list[UUID],
    preferred_date: date,
) -> MaintenanceRequest:
    unit = lock_owned_unit(user=owner, unit_id=unit_id)
    if preferred_date < get_compound_today():
        raise RefusalError(MaintenanceReason.PREFERRED_DATE_PAST, field="preferredDate")
    attach_photos(user=owner, keys=photo_keys)
    request = MaintenanceRequest(
        unit=unit,
        owner=owner,
        category=category,
        description=description,
        photo_keys=photo_keys,
        preferred_date=preferred_date,
    )
    save_status(request, MaintenanceStatus.SUBMITTED, actor=owner)
    return request


@transaction.atomic
def assign_request(*, request_id: UUID, actor: User, assignee_name: str) -> None:
    request = lock_request(request_id, [MaintenanceStatus.SUBMITTED])
    request.assignee_name = assignee_name
    save_status(request, MaintenanceStatus.ASSIGNED, actor=actor)


@transaction.atomic
def reassign_request(*, request_id: UUID, assignee_name: str) -> None:
    """Change the technician, and keep the status."""
    request = lock_request(request_id, set(OPEN_STATUSES) - {MaintenanceStatus.SUBMITTED})
    request.assignee_name = assignee_name
    request.updated_at = timezone.now()
    request.save(update_fields=["assignee_name", "updated_at"])
    publish_change("maintenance-requests", user_ids=list_reader_ids(request), roles=[Role.STAFF])


@transaction.atomic
def quote_request(*, request_id: UUID, actor: User, cost: Decimal, comment: str = "") -> None:
    request = lock_request(request_id, [MaintenanceStatus.ASSIGNED, MaintenanceStatus.QUOTED])
    request.cost = cost
    save_status(request, MaintenanceStatus.QUOTED, actor=actor, comment=comment)


@transaction.atomic
def accept_quote(*, request_id: UUID, actor: User, cost: Decimal) -> None:
    """`cost` is the amount that the owner saw."""
    request = lock_request(request_id, [MaintenanceStatus.QUOTED])
    if cost != request.cost:
        raise RefusalError(MaintenanceReason.QUOTE_CHANGED)
    save_status(request, MaintenanceStatus.APPROVED, actor=actor)


@transaction.atomic
def reject_quote(*, request_id: UUID, actor: User) -> None:
    save_status(lock_request(request_id, [MaintenanceStatus.QUOTED]), MaintenanceStatus.REJECTED, actor=actor)


@transaction.atomic
def start_work(*, request_id: UUID, actor: User) -> None:
    request = lock_request(request_id, [MaintenanceStatus.ASSIGNED, MaintenanceStatus.APPROVED])
    if request.status == MaintenanceStatus.ASSIGNED:
        request.cost = FREE_OF_CHARGE
    save_status(request, MaintenanceStatus.IN_PROGRESS, actor=actor)


@transaction.atomic
def complete_work(*, request_id: UUID, actor: User) -> None:
    save_status(lock_request(request_id, [MaintenanceStatus.IN_PROGRESS]), MaintenanceStatus.COMPLETED, actor=actor)


@transaction.atomic
def cancel_request(*, request_id: UUID, actor: User, reason: str = "") -> None:
    is_staff = actor.role == Role.STAFF
    request = lock_request(request_id, OPEN_STATUSES if is_staff else UNAPPROVED_STATUSES)
    if is_staff and not reason:
        raise RefusalError(MaintenanceReason.CANCELLATION_REASON_REQUIRED, field="reason")
    save_status(request, MaintenanceStatus.CANCELLED, actor=actor, comment=reason)


@transaction.atomic
def add_note(*, request_id: UUID, actor: User, text: str) -> None:
    request = lock_request(request_id, set(MaintenanceStatus) - {MaintenanceStatus.COMPLETED})
    note = request.staff_notes.create(author=actor, text=text)
    request.updated_at = note.created_at
    request.save(update_fields=["updated_at"])
    follower_ids = list_reader_ids(request)
    notify_users(
        user_ids=follower_ids,
        kind=NotificationKind.MAINTENANCE_NOTE_ADDED,
        record_id=request.id,
        parameters={"unit": request.unit.label},
    )
    publish_change("maintenance-requests", user_ids=follower_ids, roles=[Role.STAFF])


@transaction.atomic
def cancel_unapproved_requests(*, requests: QuerySet[MaintenanceRequest]) -> None:
    """Approved and running work stays in the queue."""
    for request in requests.filter(status__in=UNAPPROVED_STATUSES).select_for_update(no_key=True):
        save_status(request, MaintenanceStatus.CANCELLED, actor=None)


@transaction.atomic
def anonymize_requests(*, requests: QuerySet[MaintenanceRequest]) -> None:
    """Erase the owner, photos and free text of `requests`. Unit, category, cost and dates stay."""
    photo_keys_by_id = dict(requests.select_for_update(no_key=True).values_list("id", "photo_keys"))
    delete_photos(keys=[key for photo_keys in photo_keys_by_id.values() for key in photo_keys])
    StaffNote.objects.filter(request__in=photo_keys_by_id).delete()
    StatusChange.objects.filter(request__in=photo_keys_by_id).update(comment="")
    MaintenanceRequest.objects.filter(id__in=photo_keys_by_id).update(owner=None, description="", photo_keys=[])


def transfer_open_requests(*, request_ids: Collection[UUID]) -> None:
    """Give each open request to an approved owner of its unit, so that staff have someone to call."""
    for request in MaintenanceRequest.objects.filter(id__in=request_ids, status__in=OPEN_STATUSES):
        request.owner = User.objects.filter(id__in=list_reader_ids(request), status=UserStatus.APPROVED).first()
        request.save(update_fields=["owner"])
