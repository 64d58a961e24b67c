from django.db import models

from geeran.accounts.models import User
from geeran.common.models import Record


class NotificationKind(models.TextChoices):
    """The comment beside each kind names its record and its parameters."""

    REGISTRATION_APPROVED = "registration_approved"  # registration; unit
    REGISTRATION_REJECTED = "registration_rejected"  # registration; unit
    CO_OWNER_ADDED = "co_owner_added"  # the new owner; name, unit
    PERMIT_USED = "permit_used"  # pass; name
    MANUAL_ENTRY = "manual_entry"  # gate event; name, unit
    MAINTENANCE_UPDATED = "maintenance_updated"  # request; category, status, cost (empty before a quote)
    FEEDBACK_REPLIED = "feedback_replied"  # feedback; subject
    ALERT_PUBLISHED = "alert_published"  # announcement; title
    LISTING_APPROVED = "listing_approved"  # listing; unit
    LISTING_REJECTED = "listing_rejected"  # listing; unit
    BOOKING_CANCELLED = "booking_cancelled"  # booking; facility, date, time


class Notification(Record):
    """An inbox entry. While `delivered_at` is null it is also an outbox entry for push."""

    user = models.ForeignKey(User, models.CASCADE, db_index=False)
    kind = models.TextField(choices=NotificationKind)
    record_id = models.TextField()
    parameters = models.JSONField(default=dict)
    read_at = models.DateTimeField(null=True)
    delivered_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at"], name="notification_inbox")]
