from geeran.common.errors import Reason


class RentalReason(Reason):
    UNIT_ALREADY_LISTED = 409, "The unit already has a live listing."
    LISTING_CHANGED = 409, "The listing was edited after the given version, which is 1 by default."
    LISTING_EDIT_CONFLICT = 409, "Another edit was saved after the version that this edit started from."
