from geeran.common.errors import Reason


class EmergencyReason(Reason):
    TOO_MANY_CONTACTS = 409, "The list already has 50 emergency contacts."
