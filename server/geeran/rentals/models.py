from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models

from geeran.accounts.models import User
from geeran.common.models import Record
from geeran.units.models import Unit

FIRST_VERSION = 1


class RentalPeriod(models.TextChoices):
    MONTH = "month"
    DAY = "day"


class ListingStatus(models.TextChoices):
    PENDING = "pending"
    LIVE = "live"
    PAUSED = "paused"
    REJECTED = "rejected"


class RentalListing(Record):
    """Delete it with services.delete_listing, which removes its photos too."""

    unit = models.ForeignKey(Unit, models.CASCADE, related_name="listings")
    owner = models.ForeignKey(User, models.CASCADE, related_name="listings")
    # 0 is a studio.
    bedrooms = models.PositiveSmallIntegerField()
    price = models.DecimalField(max_digits=12, decimal_places=2)
    period = models.TextField(choices=RentalPeriod)
    description = models.TextField()
    photo_keys = ArrayField(models.UUIDField(), default=list)
    status = models.TextField(choices=ListingStatus, default=ListingStatus.PENDING)
    rejection_reason = models.TextField(default="")
    # Grows with each edit. An approval names the version that staff saw.
    version = models.PositiveIntegerField(default=FIRST_VERSION)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["unit"], condition=models.Q(status="live"), name="one_live_listing")
        ]
        indexes = [
            models.Index(fields=["status", "created_at"], name="listing_status"),
            GinIndex(fields=["photo_keys"], name="listing_photos"),
        ]
