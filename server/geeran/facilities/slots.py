"""Lays a facility's slots on the compound's clock."""

from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple

from django.conf import settings

from geeran.facilities.models import Facility

SATURDAY = 5


class Slot(NamedTuple):
    slot_start: time
    starts_at: datetime
    ends_at: datetime


def compute_opening_duration(facility: Facility) -> timedelta:
    """Return the clock time from opening to closing. Equal times mean 24 hours."""
    duration = datetime.combine(date.min, facility.close_time) - datetime.combine(date.min, facility.open_time)
    return duration if duration > timedelta() else duration + timedelta(days=1)


def is_skipped_by_dst(clock_time: datetime) -> bool:
    return clock_time.astimezone(UTC).astimezone(clock_time.tzinfo).time() != clock_time.time()


def convert_to_instant(clock_time: datetime) -> datetime:
    """Return the first instant at which the clock reads `clock_time` or later, in UTC."""
    while is_skipped_by_dst(clock_time):
        clock_time += timedelta(minutes=1)
    return clock_time.astimezone(UTC)


def compute_slots(facility: Facility, day: date) -> list[Slot]:
    """Return the slots of the opening date `day`, without a trailing partial slot or a start that DST skips."""
    # Adding to a datetime of the compound's zone moves the clock reading, so slots keep their times on a DST day.
    opening = datetime.combine(day, facility.open_time, settings.COMPOUND_TIME_ZONE)
    length = timedelta(minutes=facility.slot_minutes)
    starts = (opening + index * length for index in range(compute_opening_duration(facility) // length))
    return [
        Slot(start.time(), convert_to_instant(start), convert_to_instant(start + length))
        for start in starts
        if not is_skipped_by_dst(start)
    ]


def compute_week(day: date) -> tuple[date, date]:
    """Return the Saturday and the Friday of the week of `day`."""
    saturday = day - timedelta(days=(day.weekday() - SATURDAY) % 7)
    return saturday, saturday + timedelta(days=6)
