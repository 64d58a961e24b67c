from geeran.common.errors import Reason


class AnnouncementReason(Reason):
    EVENT_DETAILS_MISSING = 422, "An announcement of type event needs eventAt and place."
