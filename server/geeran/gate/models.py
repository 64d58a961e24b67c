from datetime import datetime

from django.db import models
from django.utils import timezone

from geeran.accounts.models import User
from geeran.common.models import Record
from geeran.common.search import SearchKey, build_search_index
from geeran.units.models import Unit


class PassKind(models.TextChoices):
    OWNER = "owner"
    VISITOR = "visitor"
    TENANT = "tenant"


class PassStatus(models.TextChoices):
    ACTIVE = "active"
    USED = "used"
    EXPIRED = "expired"
    REVOKED = "revoked"


class Relation(models.TextChoices):
    RELATIVE = "relative"
    GUEST = "guest"


class GatePass(models.Model):
    id = models.TextField(primary_key=True)
    kind = models.TextField(choices=PassKind)
    unit = models.ForeignKey(Unit, models.PROTECT, related_name="passes", db_index=False)
    issuer = models.ForeignKey(User, models.PROTECT, related_name="issued_passes")
    # Empty on an owner pass, whose holder is the issuer.
    holder_name = models.TextField(default="")
    relation = models.TextField(choices=Relation, null=True)
    party_size = models.PositiveSmallIntegerField(default=1)
    valid_from = models.DateTimeField()
    # Null on an owner pass, where each QR code has its own expiry.
    valid_to = models.DateTimeField(null=True)
    multi_entry = models.BooleanField(default=True)
    # Never stores EXPIRED; current_status derives it.
    status = models.TextField(choices=PassStatus, default=PassStatus.ACTIVE)
    secret = models.TextField()
    last_entry_at = models.DateTimeField(null=True)
    is_inside = models.BooleanField(default=False)
    # The tenant's current pass, once new lease dates have replaced this one.
    replaced_by = models.ForeignKey("self", models.PROTECT, null=True, related_name="replaced_passes", db_index=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["unit", "kind", "-created_at"], name="pass_by_unit"),
            models.Index(fields=["kind"], condition=models.Q(is_inside=True), name="pass_inside"),
            models.Index(fields=["replaced_by"], condition=models.Q(replaced_by__isnull=False), name="pass_replaced"),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["issuer", "unit"],
                condition=models.Q(kind="owner", status="active"),
                name="one_active_owner_pass",
            )
        ]

    def has_ended(self, now: datetime) -> bool:
        return self.valid_to is not None and self.valid_to <= now

    @property
    def is_revoked(self) -> bool:
        """The issuer's status is read at each use, so enabling them again restores their passes."""
        return self.status == PassStatus.REVOKED or not self.issuer.is_approved

    @property
    def current_status(self) -> str:
        if self.is_revoked:
            return PassStatus.REVOKED
        is_expired = self.status == PassStatus.ACTIVE and self.has_ended(timezone.now())
        return PassStatus.EXPIRED if is_expired else self.status

    @property
    def is_overstaying(self) -> bool:
        return self.is_inside and self.has_ended(timezone.now())


class TemporaryPassId(models.Model):
    """The ID that a guard can type for an owner. It expires with the QR code that it was issued with."""

    id = models.TextField(primary_key=True)
    gate_pass = models.ForeignKey(GatePass, models.CASCADE, related_name="temporary_ids")
    expires_at = models.DateTimeField()


class Tenant(Record):
    unit = models.ForeignKey(Unit, models.PROTECT, related_name="tenants")
    name = models.TextField()
    phone = models.TextField()
    lease_start = models.DateField()
    lease_end = models.DateField()
    gate_pass = models.OneToOneField(GatePass, models.PROTECT, related_name="tenant")


class Direction(models.TextChoices):
    IN = "in"
    OUT = "out"


class ScanMethod(models.TextChoices):
    QR = "qr"
    TYPED = "typed"
    MANUAL = "manual"


class ScanResult(models.TextChoices):
    OK = "ok"
    DENIED = "denied"


class DenialReason(models.TextChoices):
    INVALID_CODE = "invalid_code"
    REVOKED = "revoked"
    ALREADY_USED = "already_used"
    EXPIRED = "expired"
    NOT_YET_VALID = "not_yet_valid"


class GateEvent(Record):
    """One scan, and the direction if the guard recorded one. It keeps both names as they were at that time."""

    guard = models.ForeignKey(User, models.PROTECT, related_name="gate_events", db_index=False)
    # Empty once the guard's account is deleted.
    guard_name = models.TextField(default="", db_default="")
    method = models.TextField(choices=ScanMethod)
    reason = models.TextField(choices=DenialReason, null=True)
    direction = models.TextField(choices=Direction, null=True)
    gate_pass = models.ForeignKey(GatePass, models.PROTECT, null=True, related_name="events")
    unit = models.ForeignKey(Unit, models.PROTECT, null=True, related_name="gate_events", db_index=False)
    holder_kind = models.TextField(choices=PassKind, null=True)
    holder_name = models.TextField(null=True)
    party_size = models.PositiveSmallIntegerField(null=True)
    # Why the guard admitted someone who had no pass.
    manual_reason = models.TextField(null=True)
    # Set on a manual entry, which has no pass to mark as inside, and cleared when the visit ends.
    inside_until = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["-created_at"], name="gate_event_by_time"),
            models.Index(fields=["guard", "-created_at"], name="gate_event_by_guard"),
            models.Index(fields=["unit", "-created_at"], name="gate_event_by_unit"),
            models.Index(
                fields=["inside_until"], condition=models.Q(inside_until__isnull=False), name="gate_event_inside"
            ),
            build_search_index("gate_event_search", SearchKey("holder_name")),
        ]

    @property
    def result(self) -> ScanResult:
        return ScanResult.DENIED if self.reason else ScanResult.OK

    @property
    def is_inside_without_pass(self) -> bool:
        return self.inside_until is not None and self.inside_until > timezone.now()

    @property
    def can_record_entry(self) -> bool:
        return self.direction is None and self.reason is None

    @property
    def can_record_exit(self) -> bool:
        """A visitor or tenant who is inside can leave on a pass that no longer admits them."""
        if self.direction is not None or self.gate_pass is None:
            return False
        return self.reason is None or self.gate_pass.is_inside
