from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from geeran.accounts.models import Role
from geeran.common.compound_time import get_compound_today
from geeran.common.errors import RefusalError
from geeran.facilities.models import Booking, Facility, FacilityClosure
from geeran.facilities.reasons import FacilityReason
from geeran.facilities.selectors import list_affected_bookings
from geeran.facilities.services.bookings import cancel_bookings_as_staff, lock_facility
from geeran.facilities.slots import compute_opening_duration
from geeran.notifications.services import publish_change


def publish_facility_change() -> None:
    publish_change("facilities", "bookings", roles=[Role.OWNER, Role.STAFF])


def validate_slot_length(facility: Facility) -> None:
    if timedelta(minutes=facility.slot_minutes) > compute_opening_duration(facility):
        raise RefusalError(FacilityReason.SLOT_EXCEEDS_HOURS, field="slotMinutes")


def cancel_affected_bookings(facility: Facility, bookings: list[Booking], confirmed_count: int) -> None:
    # A booking made after staff saw the count needs a new confirmation.
    if len(bookings) > confirmed_count:
        raise RefusalError(FacilityReason.BOOKINGS_AFFECTED)
    cancel_bookings_as_staff(facility, bookings)


def create_facility(**attributes: Any) -> Facility:
    facility = Facility(**attributes)
    validate_slot_length(facility)
    facility.save()
    publish_facility_change()
    return facility


@transaction.atomic
def update_facility(*, facility_id: UUID | str, confirmed_cancellation_count: int = 0, **changes: Any) -> None:
    facility = lock_facility(facility_id)
    for field_name, value in changes.items():
        setattr(facility, field_name, value)
    validate_slot_length(facility)
    cancel_affected_bookings(facility, list_affected_bookings(facility), confirmed_cancellation_count)
    facility.save()
    publish_facility_change()


@transaction.atomic
def close_facility(
    *, facility_id: UUID | str, start_date: date, end_date: date, confirmed_cancellation_count: int = 0
) -> None:
    if end_date < start_date:
        raise RefusalError(FacilityReason.CLOSURE_REVERSED, field="endDate")
    if end_date < get_compound_today():
        raise RefusalError(FacilityReason.CLOSURE_ENDED, field="endDate")
    facility = lock_facility(facility_id)
    bookings = list_affected_bookings(facility, start_date=start_date, end_date=end_date)
    cancel_affected_bookings(facility, bookings, confirmed_cancellation_count)
    FacilityClosure.objects.create(facility=facility, start_date=start_date, end_date=end_date)
    publish_facility_change()


def remove_closure(*, facility_id: UUID | str, closure_id: UUID | str) -> None:
    get_object_or_404(FacilityClosure, facility_id=facility_id, id=closure_id).delete()
    publish_facility_change()
