from collections import defaultdict
from datetime import date, time
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from geeran.accounts.models import Role, User
from geeran.common.errors import CommonReason, RefusalError
from geeran.facilities.models import WEEKLY_BOOKING_LIMIT, Booking, BookingStatus, Facility
from geeran.facilities.reasons import FacilityReason
from geeran.facilities.selectors import SlotAvailability, SlotState, count_weekly_bookings, list_slot_states
from geeran.notifications.models import NotificationKind
from geeran.notifications.services import notify_users, publish_change
from geeran.units.models import Ownership
from geeran.units.selectors import list_owner_ids, lock_owned_unit

REASON_BY_AVAILABILITY = {
    SlotAvailability.PAST: FacilityReason.SLOT_IN_PAST,
    SlotAvailability.TOO_FAR: FacilityReason.SLOT_TOO_FAR,
    SlotAvailability.CLOSED: FacilityReason.FACILITY_CLOSED,
}


def lock_facility(facility_id: UUID | str) -> Facility:
    """The lock serializes a facility's bookings and schedule changes, which keeps capacity and the weekly limit."""
    return get_object_or_404(Facility.objects.select_for_update(no_key=True), id=facility_id)


def publish_booking_change(unit_id: UUID) -> None:
    publish_change("bookings", "facilities", user_ids=list_owner_ids(unit_id), roles=[Role.STAFF])


def get_bookable_slot(facility: Facility, day: date, slot_start: time) -> SlotState:
    state = next((state for state in list_slot_states(facility, day) if state.slot.slot_start == slot_start), None)
    if state is None:
        raise RefusalError(FacilityReason.SLOT_OFF_GRID, field="slotStart")
    if state.availability in REASON_BY_AVAILABILITY:
        raise RefusalError(REASON_BY_AVAILABILITY[state.availability], field="slotStart")
    return state


@transaction.atomic
def create_booking(
    *, owner: User, facility_id: UUID, unit_id: UUID, date: date, slot_start: time, guests: int
) -> Booking:
    unit = lock_owned_unit(user=owner, unit_id=unit_id)
    facility = lock_facility(facility_id)
    state = get_bookable_slot(facility, date, slot_start)
    if count_weekly_bookings(facility=facility, unit_id=unit.id, day=date) >= WEEKLY_BOOKING_LIMIT:
        raise RefusalError(FacilityReason.WEEKLY_LIMIT_EXCEEDED)
    if guests > state.free_capacity:
        raise RefusalError(FacilityReason.SLOT_FULL, field="guests")

    booking = Booking.objects.create(
        facility=facility, unit=unit, owner=owner, date=date, guests=guests, **state.slot._asdict()
    )
    publish_booking_change(unit.id)
    return booking


def cancel_bookings_as_staff(facility: Facility, bookings: list[Booking]) -> None:
    """Cancel `bookings` of `facility` and notify their units' owners. The caller publishes the change."""
    Booking.objects.filter(id__in=[booking.id for booking in bookings]).update(
        status=BookingStatus.CANCELLED, is_cancelled_by_staff=True
    )
    owner_ids_by_unit = defaultdict(list)
    for ownership in Ownership.objects.filter(unit_id__in={booking.unit_id for booking in bookings}):
        owner_ids_by_unit[ownership.unit_id].append(ownership.user_id)
    for booking in bookings:
        start = booking.starts_at.astimezone(settings.COMPOUND_TIME_ZONE)
        notify_users(
            user_ids=owner_ids_by_unit[booking.unit_id],
            kind=NotificationKind.BOOKING_CANCELLED,
            record_id=booking.id,
            parameters={"facility": facility.name, "date": f"{start:%Y-%m-%d}", "time": f"{start:%H:%M}"},
        )


@transaction.atomic
def cancel_booking(*, actor: User, booking: Booking) -> None:
    """An owner cancels up to 2 hours before the slot, and staff until it ends."""
    facility = lock_facility(booking.facility_id)
    booking.refresh_from_db(fields=["status"])
    if booking.status != BookingStatus.CONFIRMED:
        raise RefusalError(CommonReason.INVALID_TRANSITION)

    if actor.role == Role.STAFF:
        if timezone.now() >= booking.ends_at:
            raise RefusalError(CommonReason.INVALID_TRANSITION)
        cancel_bookings_as_staff(facility, [booking])
    else:
        if timezone.now() > booking.cancellable_until:
            raise RefusalError(FacilityReason.CANCELLATION_TOO_LATE)
        booking.status = BookingStatus.CANCELLED
        booking.save(update_fields=["status"])
    publish_booking_change(booking.unit_id)
