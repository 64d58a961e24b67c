from geeran.common.errors import Reason


class GateReason(Reason):
    INVALID_CODE = 409, "The scanned code does not belong to a pass."
    REVOKED = 409, "The pass is revoked."
    ALREADY_USED = 409, "The single-entry pass is already used."
    EXPIRED = 409, "The pass or its QR code has expired."
    NOT_YET_VALID = 409, "The pass's validFrom is in the future."
    SCAN_EXPIRED = 409, "The scan is more than 2 minutes old."
    WINDOW_REVERSED = 422, "validTo must be after validFrom."
    WINDOW_TOO_LONG = 422, "validTo must be at most 72 hours after validFrom."
    WINDOW_ENDED = 422, "validTo must be in the future."
    WINDOW_STARTS_TOO_EARLY = 422, "validFrom must be today or later."
    WINDOW_STARTS_TOO_LATE = 422, "validFrom must be at most 30 days ahead."
    LEASE_REVERSED = 422, "leaseEnd must not be before leaseStart."
    LEASE_ENDED = 422, "leaseEnd must be today or later."
    DATES_REVERSED = 422, "dateTo must not be before dateFrom."
    NO_SHARED_PASS = 409, "The gate event has no visitor permit or tenant pass."
    NOT_INSIDE = 409, "The gate event is not a manual entry whose holder is still inside."
