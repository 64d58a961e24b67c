from geeran.common.errors import Reason


class UnitReason(Reason):
    ALREADY_OWNER = 409, "The user already owns this unit."
    REGISTRATION_PENDING = 409, "The user already has a pending registration for this unit."
    TOO_MANY_REGISTRATIONS = 409, "The user already has 10 pending registrations."
    UNIT_NOT_OWNED = 404, "unitId does not name a unit of the caller."
