from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.utils import timezone

from geeran.accounts.models import User
from geeran.common.models import Record
from geeran.common.search import build_search_index, build_search_key_field
from geeran.units.models import Unit


class MaintenanceCategory(models.TextChoices):
    PLUMBING = "plumbing"
    ELECTRICITY = "electricity"
    CLEANING = "cleaning"
    IRRIGATION = "irrigation"
    OTHER = "other"


class MaintenanceStatus(models.TextChoices):
    SUBMITTED = "submitted"
    ASSIGNED = "assigned"
    QUOTED = "quoted"
    APPROVED = "approved"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    REJECTED = "rejected"


UNAPPROVED_STATUSES = [MaintenanceStatus.SUBMITTED, MaintenanceStatus.ASSIGNED, MaintenanceStatus.QUOTED]
OPEN_STATUSES = [*UNAPPROVED_STATUSES, MaintenanceStatus.APPROVED, MaintenanceStatus.IN_PROGRESS]


class MaintenanceRequest(Record):
    unit = models.ForeignKey(Unit, models.PROTECT, related_name="maintenance_requests", db_index=False)
    # Null once the owner's account is deleted.
    owner = models.ForeignKey(User, models.SET_NULL, null=True, related_name="maintenance_requests")
    category = models.TextField(choices=MaintenanceCategory)
    description = models.TextField()
    search_key = build_search_key_field("description")
    photo_keys = ArrayField(models.UUIDField(), default=list)
    preferred_date = models.DateField()
    status = models.TextField(choices=MaintenanceStatus, default=MaintenanceStatus.SUBMITTED)
    assignee_name = models.TextField(default="")
    cost = models.DecimalField(max_digits=12, decimal_places=2, null=True)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["unit", "-created_at"], name="maintenance_by_unit"),
            models.Index(fields=["status", "created_at"], name="maintenance_by_status"),
            models.Index(fields=["created_at"], name="maintenance_by_age"),
            models.Index(fields=["created_at"], condition=models.Q(status__in=OPEN_STATUSES), name="maintenance_queue"),
            GinIndex(fields=["photo_keys"], name="maintenance_by_photo"),
            build_search_index("maintenance_search"),
        ]


class StatusChange(Record):
    """A step of a request's timeline."""

    request = models.ForeignKey(MaintenanceRequest, models.CASCADE, related_name="timeline")
    actor = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    status = models.TextField(choices=MaintenanceStatus)
    cost = models.DecimalField(max_digits=12, decimal_places=2, null=True)
    # What a quote covers, or why the request was cancelled.
    comment = models.TextField(default="")


class StaffNote(Record):
    request = models.ForeignKey(MaintenanceRequest, models.CASCADE, related_name="staff_notes")
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    text = models.TextField()
