import uuid

from django.db import models
from django.utils import timezone


class Record(models.Model):
    """A row with an unguessable ID and a creation time."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


class IdempotencyKey(models.Model):
    """Points to the record that a create made, so that no copy of the record's personal data is kept."""

    user_id = models.UUIDField()
    route = models.TextField()
    key = models.TextField()
    body_hash = models.TextField()
    record_id = models.TextField()
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user_id", "route", "key"], name="idempotency_key_unique")]
