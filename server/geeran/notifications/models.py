from django.db import models

from geeran.accounts.models import User
from geeran.common.models import Record


class NotificationKind(models.TextChoices):
    REGISTRATION_APPROVED = "registration_approved"
    REGISTRATION_REJECTED = "registration_rejected"
    CO_OWNER_ADDED = "co_owner_added"
    PERMIT_USED = "permit_used"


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
