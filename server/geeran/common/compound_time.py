"""Converts between the compound's calendar and UTC instants."""

from datetime import UTC, date, datetime, time

from django.conf import settings
from django.utils import timezone


def get_compound_now() -> datetime:
    return timezone.localtime(timezone=settings.COMPOUND_TIME_ZONE)


def get_compound_today() -> date:
    return get_compound_now().date()


def get_day_start(day: date) -> datetime:
    """Return the first instant of the compound's `day`, in UTC."""
    return datetime.combine(day, time.min, settings.COMPOUND_TIME_ZONE).astimezone(UTC)
