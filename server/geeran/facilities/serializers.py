from datetime import time
from typing import Any

from rest_framework import serializers

from geeran.common import fields
from geeran.common.normalization import normalize_digits
from geeran.common.serializers import Serializer
from geeran.facilities.models import BookingStatus, FacilityKind
from geeran.facilities.selectors import SlotAvailability
from geeran.units.serializers import UnitQuerySerializer

MAX_CAPACITY = 10_000
SLOT_MINUTES_LIMITS: dict[str, Any] = {"min_value": 15, "max_value": 24 * 60}


class ClockField(serializers.TimeField):
    """HH:MM in compound time."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"], **kwargs)

    def to_internal_value(self, value: Any) -> time:
        return super().to_internal_value(fields.normalize_string(value, normalize_digits))


class ClosureSerializer(Serializer):
    id = serializers.UUIDField()
    startDate = fields.DateField(source="start_date")
    endDate = fields.DateField(source="end_date")


class CreateFacilitySerializer(Serializer):
    name = fields.LineField(min_length=2, max_length=60)
    kind = serializers.ChoiceField(FacilityKind.choices, required=False)
    capacityPerSlot = fields.IntegerField(source="capacity_per_slot", min_value=1, max_value=MAX_CAPACITY)
    slotMinutes = fields.IntegerField(source="slot_minutes", **SLOT_MINUTES_LIMITS)
    openTime = ClockField(source="open_time")
    closeTime = ClockField(source="close_time", help_text="At or before openTime, it means the next day.")
    active = serializers.BooleanField(required=False)


class FacilitySerializer(CreateFacilitySerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(FacilityKind.choices)
    active = serializers.BooleanField()
    closures = ClosureSerializer(many=True, help_text="The closures that have not ended.")


class CancellationConsentSerializer(Serializer):
    confirmedCancellationCount = fields.IntegerField(
        source="confirmed_cancellation_count",
        min_value=0,
        required=False,
        help_text="How many future bookings this change may cancel; see GET /facilities/{id}/affected-bookings.",
    )


class UpdateFacilitySerializer(CreateFacilitySerializer, CancellationConsentSerializer):
    pass


class CreateClosureSerializer(CancellationConsentSerializer):
    startDate = fields.DateField(source="start_date")
    endDate = fields.DateField(source="end_date")


class AffectedBookingsQuerySerializer(Serializer):
    slotMinutes = fields.IntegerField(source="slot_minutes", required=False, **SLOT_MINUTES_LIMITS)
    openTime = ClockField(source="open_time", required=False)
    closeTime = ClockField(source="close_time", required=False)
    active = serializers.BooleanField(required=False)
    startDate = fields.DateField(source="start_date", required=False)
    endDate = fields.DateField(source="end_date", required=False)


class AffectedBookingsSerializer(Serializer):
    count = serializers.IntegerField()


class SlotQuerySerializer(UnitQuerySerializer):
    date = fields.DateField()


class SlotSerializer(Serializer):
    slotStart = ClockField(source="slot.slot_start")
    startsAt = fields.InstantField(source="slot.starts_at")
    endsAt = fields.InstantField(source="slot.ends_at")
    cancellableUntil = fields.InstantField(source="cancellable_until")
    bookedGuests = serializers.IntegerField(source="booked_guests")
    freeCapacity = serializers.IntegerField(source="free_capacity")
    availability = serializers.ChoiceField(SlotAvailability.choices)


class DaySlotsSerializer(Serializer):
    results = SlotSerializer(many=True)
    weeklyBookingLimit = serializers.IntegerField(source="weekly_booking_limit")
    weeklyBookingCount = serializers.IntegerField(
        source="weekly_booking_count", help_text="The bookings of unitId in the week of date; 0 without unitId."
    )


class CreateBookingSerializer(Serializer):
    facilityId = serializers.UUIDField(source="facility_id")
    unitId = serializers.UUIDField(source="unit_id")
    date = fields.DateField()
    slotStart = ClockField(source="slot_start")
    guests = fields.IntegerField(min_value=1, max_value=MAX_CAPACITY, help_text="Everyone, the owner included.")


class BookingSerializer(CreateBookingSerializer):
    id = serializers.UUIDField()
    facilityName = serializers.CharField(source="facility.name")
    facilityKind = serializers.ChoiceField(FacilityKind.choices, source="facility.kind")
    unitLabel = serializers.CharField(source="unit.label")
    ownerName = serializers.CharField(source="owner.full_name", allow_null=True)
    startsAt = fields.InstantField(source="starts_at")
    endsAt = fields.InstantField(source="ends_at")
    cancellableUntil = fields.InstantField(source="cancellable_until")
    status = serializers.ChoiceField(BookingStatus.choices)
    isCancelledByStaff = serializers.BooleanField(source="is_cancelled_by_staff")


class BookingQuerySerializer(UnitQuerySerializer):
    facilityId = serializers.UUIDField(source="facility_id", required=False)
    date = fields.DateField(required=False)
    slotStart = ClockField(source="slot_start", required=False)
    status = serializers.ChoiceField(BookingStatus.choices, required=False)
    period = serializers.ChoiceField(["upcoming", "past"], required=False, help_text="By the end of the slot.")
