from geeran.common.errors import Reason


class FacilityReason(Reason):
    SLOT_FULL = 409, "guests exceeds the slot's free capacity."
    WEEKLY_LIMIT_EXCEEDED = 409, "The unit already has 2 bookings of this facility in the week of date."
    FACILITY_CLOSED = 409, "The facility is inactive or closed on date."
    CANCELLATION_TOO_LATE = 409, "The slot starts in less than 2 hours."
    BOOKINGS_AFFECTED = 409, "The change cancels more bookings than confirmedCancellationCount."
    SLOT_IN_PAST = 422, "The slot must start in the future."
    SLOT_TOO_FAR = 422, "The slot must start within 14 days."
    SLOT_OFF_GRID = 422, "slotStart is not the start of a slot on date."
    SLOT_EXCEEDS_HOURS = 422, "slotMinutes must not exceed the time from openTime to closeTime."
    CLOSURE_REVERSED = 422, "endDate must not be before startDate."
    CLOSURE_ENDED = 422, "endDate must be today or later."
