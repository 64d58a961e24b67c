from datetime import datetime, timedelta

from django.db import models

from geeran.accounts.models import User
from geeran.common.models import Record
from geeran.units.models import Unit

BOOKING_HORIZON = timedelta(days=14)
CANCELLATION_NOTICE = timedelta(hours=2)
WEEKLY_BOOKING_LIMIT = 2


class FacilityKind(models.TextChoices):
    """Chooses the facility's icon."""

    POOL = "pool"
    COURT = "court"
    PITCH = "pitch"
    GYM = "gym"
    HALL = "hall"
    GARDEN = "garden"
    OTHER = "other"


class Facility(Record):
    name = models.TextField()
    kind = models.TextField(choices=FacilityKind, default=FacilityKind.OTHER)
    capacity_per_slot = models.PositiveIntegerField()
    slot_minutes = models.PositiveIntegerField()
    open_time = models.TimeField()
    # At or before open_time, it means the next day.
    close_time = models.TimeField()
    active = models.BooleanField(default=True)


class FacilityClosure(Record):
    """Closes the opening dates from `start_date` to `end_date`, both included."""

    facility = models.ForeignKey(Facility, models.CASCADE, related_name="closures")
    start_date = models.DateField()
    end_date = models.DateField()


class BookingStatus(models.TextChoices):
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


class Booking(Record):
    facility = models.ForeignKey(Facility, models.PROTECT, related_name="bookings", db_index=False)
    unit = models.ForeignKey(Unit, models.CASCADE, related_name="bookings", db_index=False)
    owner = models.ForeignKey(User, models.SET_NULL, null=True, related_name="bookings")
    # The opening date. A slot after midnight starts on the next calendar day.
    date = models.DateField()
    slot_start = models.TimeField()
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()
    guests = models.PositiveIntegerField()
    status = models.TextField(choices=BookingStatus, default=BookingStatus.CONFIRMED)
    is_cancelled_by_staff = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["facility", "date", "slot_start"], name="booking_slot"),
            models.Index(fields=["unit", "starts_at"], name="booking_unit"),
            models.Index(fields=["starts_at"], name="booking_start"),
        ]

    @property
    def cancellable_until(self) -> datetime:
        return self.starts_at - CANCELLATION_NOTICE
