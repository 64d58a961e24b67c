from geeran.common.errors import Reason


class MaintenanceReason(Reason):
    QUOTE_CHANGED = 409, "cost differs from the current quote."
    PREFERRED_DATE_PAST = 422, "preferredDate must be today or later."
    CANCELLATION_REASON_REQUIRED = 422, "Staff must give a reason to cancel a request."
