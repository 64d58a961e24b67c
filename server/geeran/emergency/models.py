from django.db import models

from geeran.common.models import Record


class EmergencyContact(Record):
    """A number that staff keep. The national numbers ship in the app."""

    label = models.TextField()
    # A short code such as 19123, or E.164.
    number = models.TextField()
    # The index in the list, from 0.
    order = models.PositiveSmallIntegerField(default=0)
    # The number that a guard calls when a pass cannot be verified.
    is_management = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["is_management"], condition=models.Q(is_management=True), name="one_management_number"
            )
        ]
