from django.db import models
from django.utils import timezone

from geeran.accounts.models import User
from geeran.common.models import Record
from geeran.common.search import build_search_index, build_search_key_field


class FeedbackType(models.TextChoices):
    COMPLAINT = "complaint"
    SUGGESTION = "suggestion"


class FeedbackStatus(models.TextChoices):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class Feedback(Record):
    """A complaint or a suggestion. It is personal: co-owners do not see it."""

    owner = models.ForeignKey(User, models.CASCADE, related_name="feedback", db_index=False)
    type = models.TextField(choices=FeedbackType)
    subject = models.TextField()
    search_key = build_search_key_field("subject")
    body = models.TextField()
    photo_key = models.UUIDField(null=True, unique=True)
    status = models.TextField(choices=FeedbackStatus, default=FeedbackStatus.OPEN)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["owner", "-created_at"], name="feedback_by_owner"),
            models.Index(fields=["status", "created_at"], name="feedback_by_status"),
            models.Index(fields=["created_at"], name="feedback_by_age"),
            build_search_index("feedback_search"),
        ]


class Reply(Record):
    feedback = models.ForeignKey(Feedback, models.CASCADE, related_name="replies")
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    text = models.TextField()
