from django.db import models

from geeran.accounts.models import User
from geeran.common.models import Record


class AnnouncementType(models.TextChoices):
    NEWS = "news"
    EVENT = "event"
    ALERT = "alert"


class Announcement(Record):
    type = models.TextField(choices=AnnouncementType)
    title = models.TextField()
    body = models.TextField()
    event_at = models.DateTimeField(null=True)
    place = models.TextField(null=True)
    pinned = models.BooleanField(default=False)
    # The creation time, moved far ahead while pinned. A cursor can follow only one column.
    sort_key = models.DateTimeField(db_index=True)
    # True until the worker has written the alert to every owner's inbox.
    is_fan_out_pending = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["id"], condition=models.Q(is_fan_out_pending=True), name="pending_alerts")]


class ReadMark(models.Model):
    user = models.ForeignKey(User, models.CASCADE, related_name="read_marks", db_index=False)
    announcement = models.ForeignKey(Announcement, models.CASCADE, related_name="read_marks")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "announcement"], name="read_mark_unique")]
