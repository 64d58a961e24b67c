from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from geeran.accounts.models import Session, User
from geeran.common.models import Record


class NotificationKind(models.TextChoices):
    """The comment beside each kind names its record and its parameters."""

    REGISTRATION_APPROVED = "registration_approved"  # registration; unit
    REGISTRATION_REJECTED = "registration_rejected"  # registration; unit
    CO_OWNER_ADDED = "co_owner_added"  # the new owner; name, unit
    OWNERSHIP_ENDED = "ownership_ended"  # unit; unit
    PERMIT_USED = "permit_used"  # pass; name
    PERMIT_REVOKED = "permit_revoked"  # pass; name
    TENANT_PASS_REVOKED = "tenant_pass_revoked"  # tenant; name
    MANUAL_ENTRY = "manual_entry"  # gate event; name, unit
    MAINTENANCE_UPDATED = "maintenance_updated"  # request; category, unit, status, cost (empty before a quote)
    MAINTENANCE_NOTE_ADDED = "maintenance_note_added"  # request; unit
    FEEDBACK_REPLIED = "feedback_replied"  # feedback; subject
    ALERT_PUBLISHED = "alert_published"  # announcement; title
    LISTING_APPROVED = "listing_approved"  # listing; unit
    LISTING_REJECTED = "listing_rejected"  # listing; unit
    BOOKING_CANCELLED = "booking_cancelled"  # booking; facility, date, time


class Notification(Record):
    """An inbox entry. While `push_due_at` is set it is also an outbox entry."""

    user = models.ForeignKey(User, models.CASCADE, related_name="notifications", db_index=False)
    kind = models.TextField(choices=NotificationKind)
    record_id = models.TextField()
    parameters = models.JSONField(default=dict)
    is_read = models.BooleanField(default=False)
    push_due_at = models.DateTimeField(null=True, default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at"], name="notification_inbox"),
            # Deleting an account removes the notifications of these kinds that name it.
            models.Index(
                fields=["record_id"],
                condition=models.Q(kind__in=["co_owner_added", "manual_entry"]),
                name="notification_by_record",
            ),
            models.Index(
                fields=["-push_due_at"], condition=models.Q(push_due_at__isnull=False), name="notification_outbox"
            ),
        ]


class NotificationSettings(models.Model):
    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="notification_settings")
    # These kinds reach the inbox and are not pushed.
    muted_kinds = ArrayField(models.TextField(choices=NotificationKind), default=list)


class Platform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class Device(models.Model):
    """Belongs to a session, so that signing out stops the pushes."""

    push_handle = models.TextField(primary_key=True)
    platform = models.TextField(choices=Platform)
    session = models.ForeignKey(Session, models.CASCADE, related_name="devices")
