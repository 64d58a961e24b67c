from dataclasses import dataclass
from datetime import date, datetime, time
from typing import Any
from uuid import UUID

from django.db.models import Case, F, Prefetch, QuerySet, Sum, TextChoices, When
from django.utils import timezone

from geeran.common.compound_time import get_compound_today
from geeran.facilities.models import (
    BOOKING_HORIZON,
    CANCELLATION_NOTICE,
    Booking,
    BookingStatus,
    Facility,
    FacilityClosure,
)
from geeran.facilities.slots import Slot, compute_slots, compute_week

# Sorts a cancelled booking after the latest slot that can be booked.
CANCELLED_SORT_OFFSET = 2 * BOOKING_HORIZON


class SlotAvailability(TextChoices):
    OPEN = "open"
    FULL = "full"
    PAST = "past"
    TOO_FAR = "too_far"
    CLOSED = "closed"


@dataclass(frozen=True)
class SlotState:
    slot: Slot
    booked_guests: int
    free_capacity: int
    availability: SlotAvailability

    @property
    def cancellable_until(self) -> datetime:
        return self.slot.starts_at - CANCELLATION_NOTICE


def list_facilities() -> QuerySet[Facility]:
    """Facilities with the closures that have not ended."""
    closures = FacilityClosure.objects.filter(end_date__gte=get_compound_today()).order_by("start_date")
    return Facility.objects.prefetch_related(Prefetch("closures", closures))


def list_confirmed_bookings(facility: Facility) -> QuerySet[Booking]:
    return Booking.objects.filter(facility=facility, status=BookingStatus.CONFIRMED)


def list_upcoming_bookings(bookings: QuerySet[Booking]) -> QuerySet[Booking]:
    """Confirmed before cancelled, and then soonest first. One key holds both, because a cursor follows one field."""
    sort_key = Case(
        When(status=BookingStatus.CANCELLED, then=F("starts_at") + CANCELLED_SORT_OFFSET), default=F("starts_at")
    )
    return bookings.filter(ends_at__gt=timezone.now()).annotate(sort_key=sort_key).order_by("sort_key", "id")


def get_availability(slot: Slot, *, is_closed: bool, free_capacity: int) -> SlotAvailability:
    now = timezone.now()
    if slot.starts_at <= now:
        return SlotAvailability.PAST
    if slot.starts_at > now + BOOKING_HORIZON:
        return SlotAvailability.TOO_FAR
    if is_closed:
        return SlotAvailability.CLOSED
    return SlotAvailability.OPEN if free_capacity > 0 else SlotAvailability.FULL


def list_slot_states(facility: Facility, day: date) -> list[SlotState]:
    closures = FacilityClosure.objects.filter(facility=facility, start_date__lte=day, end_date__gte=day)
    is_closed = not facility.active or closures.exists()
    guests_by_start: dict[time, int] = dict(
        list_confirmed_bookings(facility).filter(date=day).values_list("slot_start").annotate(Sum("guests"))
    )
    states = []
    for slot in compute_slots(facility, day):
        booked_guests = guests_by_start.get(slot.slot_start, 0)
        # Lowering the capacity keeps the bookings, so they can exceed it.
        free_capacity = max(0, facility.capacity_per_slot - booked_guests)
        availability = get_availability(slot, is_closed=is_closed, free_capacity=free_capacity)
        states.append(SlotState(slot, booked_guests, free_capacity, availability))
    return states


def count_weekly_bookings(*, facility: Facility, unit_id: UUID, day: date) -> int:
    """Count the unit's confirmed bookings in the week of `day`. Those from before a sale do not count."""
    return (
        list_confirmed_bookings(facility)
        .filter(unit_id=unit_id, date__range=compute_week(day), created_at__gte=F("unit__owned_since"))
        .count()
    )


def list_affected_bookings(
    facility: Facility, *, start_date: date | None = None, end_date: date | None = None
) -> list[Booking]:
    """Return the future bookings that `facility`, as it is in memory, and a closure of the given dates exclude."""
    bookings = list(list_confirmed_bookings(facility).filter(starts_at__gt=timezone.now()))
    open_dates = {
        booking.date
        for booking in bookings
        if facility.active and not (start_date and end_date and start_date <= booking.date <= end_date)
    }
    open_slots = {(day, slot.starts_at, slot.ends_at) for day in open_dates for slot in compute_slots(facility, day)}
    return [booking for booking in bookings if (booking.date, booking.starts_at, booking.ends_at) not in open_slots]


def count_affected_bookings(
    facility: Facility, *, start_date: date | None = None, end_date: date | None = None, **changes: Any
) -> int:
    """Count what a closure or `changes` would cancel. The changes are applied to `facility` but not saved."""
    for field_name, value in changes.items():
        setattr(facility, field_name, value)
    return len(list_affected_bookings(facility, start_date=start_date, end_date=end_date))
