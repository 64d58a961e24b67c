from django.db import models

from geeran.accounts.models import User
from geeran.common.models import Record
from geeran.common.search import build_search_index, build_search_key_field


def format_unit_label(building: str, number: str) -> str:
    return f"{building} · {number}"


class AddressSortKey(models.Func):
    """Building and number with each run of digits padded to 10, so that B2 sorts before B12."""

    arg_joiner = " || ' ' || "
    template = (
        r"regexp_replace(regexp_replace(%(expressions)s, '[0-9]+', '000000000\&', 'g'), '0*([0-9]{10})', '\1', 'g')"
    )
    output_field = models.TextField()


class Unit(Record):
    building = models.TextField()
    number = models.TextField()
    # When the unit last went from no owner to one. Its owners see no record from before.
    owned_since = models.DateTimeField(null=True)
    # The owner according to management's records. Registrations are compared with it.
    contact_name = models.TextField(default="")
    contact_phone = models.TextField(default="")
    search_key = build_search_key_field("building", "number", "contact_name")
    sort_key = models.GeneratedField(
        expression=AddressSortKey("building", "number"),
        output_field=models.TextField(db_collation="C"),
        db_persist=True,
    )

    class Meta:
        indexes = [
            models.Index(fields=["sort_key"], name="unit_by_address"),
            models.Index(fields=["contact_phone"], name="unit_by_contact_phone"),
            build_search_index("unit_search"),
        ]
        constraints = [models.UniqueConstraint(fields=["building", "number"], name="unit_address_unique")]

    @property
    def label(self) -> str:
        return format_unit_label(self.building, self.number)


class Ownership(Record):
    unit = models.ForeignKey(Unit, models.CASCADE, related_name="ownerships", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="ownerships")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["unit", "user"], name="ownership_unique")]


class RegistrationStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Registration(Record):
    """A claim to own a unit. It grants nothing until staff approve it."""

    user = models.ForeignKey(User, models.CASCADE, related_name="registrations")
    building = models.TextField()
    unit_number = models.TextField()
    status = models.TextField(choices=RegistrationStatus, default=RegistrationStatus.PENDING)
    rejection_reason = models.TextField(default="")

    class Meta:
        indexes = [models.Index(fields=["status", "created_at"], name="registration_queue")]

    @property
    def unit_label(self) -> str:
        return format_unit_label(self.building, self.unit_number)
