"""Checks a code at the gate and records the entry or exit that follows."""

import math
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Subquery, TextField, Value
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404
from django.utils import timezone

from geeran.accounts.models import User
from geeran.common.errors import CommonReason, RefusalError
from geeran.common.jobs import enqueue_after_commit
from geeran.common.queries import find_one
from geeran.gate.models import (
    DenialReason,
    Direction,
    GateEvent,
    GatePass,
    PassKind,
    PassStatus,
    ScanMethod,
    TemporaryPassId,
)
from geeran.gate.payloads import is_payload_authentic, parse_payload
from geeran.gate.reasons import GateReason
from geeran.gate.tasks import dispatch_movement
from geeran.notifications.models import NotificationKind
from geeran.notifications.services import notify_users

RECORDING_TIMEOUT = timedelta(minutes=2)
TYPED_FAILURE_PERIOD = timedelta(minutes=5)
MAX_TYPED_FAILURE_COUNT = 10

# Most of a scan's time goes to building SQL, in proportion to the number of columns. So these two
# load only what the gate reads. The statement-count tests fail if a deferred column is touched.
UNIT_FIELDS = ["unit__building", "unit__number"]
SCANNED_PASSES = GatePass.objects.select_related("unit", "issuer").only(
    *["kind", "holder_name", "relation", "party_size", "valid_from", "valid_to", "multi_entry"],
    *["status", "secret", "last_entry_at", "is_inside", "issuer__status", "issuer__full_name", *UNIT_FIELDS],
)
# Locking the pass makes two gates take turns; locking the event does the same for a double tap.
LOCKED_SCANS = (
    GateEvent.objects.filter(gate_pass__isnull=False)
    .select_for_update(of=["self", "gate_pass"], no_key=True)
    .select_related("unit", "gate_pass__issuer")
    .only(
        *["created_at", "method", "reason", "direction", "holder_kind", "holder_name", "party_size", *UNIT_FIELDS],
        *["gate_pass__kind", "gate_pass__multi_entry", "gate_pass__status", "gate_pass__is_inside"],
        "gate_pass__issuer__status",
    )
)


def find_status_denial(gate_pass: GatePass) -> DenialReason | None:
    if gate_pass.is_revoked:
        return DenialReason.REVOKED
    if gate_pass.status == PassStatus.USED:
        return DenialReason.ALREADY_USED
    return None


def find_window_denial(gate_pass: GatePass, code_expires_at: datetime | None) -> DenialReason | None:
    now = timezone.now()
    if gate_pass.has_ended(now) or (code_expires_at is not None and code_expires_at <= now):
        return DenialReason.EXPIRED
    if now < gate_pass.valid_from:
        return DenialReason.NOT_YET_VALID
    return None


def get_current_pass(gate_pass: GatePass) -> GatePass:
    """The scan of a replaced pass belongs to its replacement, so that an exit or a revocation reaches the tenant."""
    if gate_pass.kind == PassKind.TENANT and gate_pass.status == PassStatus.REVOKED:
        return find_one(SCANNED_PASSES.filter(replaced_passes=gate_pass)) or gate_pass
    return gate_pass


def log_invalid_code(*, guard: User, method: ScanMethod) -> GateEvent:
    return GateEvent.objects.create(
        guard=guard, guard_name=guard.full_name, method=method, reason=DenialReason.INVALID_CODE
    )


def log_scan(*, guard: User, method: ScanMethod, gate_pass: GatePass, code_expires_at: datetime | None) -> GateEvent:
    return GateEvent.objects.create(
        guard=guard,
        guard_name=guard.full_name,
        method=method,
        reason=find_status_denial(gate_pass) or find_window_denial(gate_pass, code_expires_at),
        gate_pass=get_current_pass(gate_pass),
        unit=gate_pass.unit,
        holder_kind=gate_pass.kind,
        holder_name=gate_pass.issuer.full_name if gate_pass.kind == PassKind.OWNER else gate_pass.holder_name,
        party_size=gate_pass.party_size,
    )


def scan_payload(*, guard: User, payload: str) -> GateEvent:
    claims = parse_payload(payload)
    if claims is None:
        return log_invalid_code(guard=guard, method=ScanMethod.QR)
    gate_pass = find_one(SCANNED_PASSES.filter(id=claims.pass_id))
    if gate_pass is None or not is_payload_authentic(payload, gate_pass=gate_pass, expires_at=claims.expires_at):
        return log_invalid_code(guard=guard, method=ScanMethod.QR)
    return log_scan(guard=guard, method=ScanMethod.QR, gate_pass=gate_pass, code_expires_at=claims.expires_at)


def check_typed_failure_limit(guard: User) -> None:
    period_start = timezone.now() - TYPED_FAILURE_PERIOD
    failures = guard.gate_events.filter(
        method=ScanMethod.TYPED, reason=DenialReason.INVALID_CODE, created_at__gt=period_start
    )
    failure_times = list(failures.order_by("created_at").values_list("created_at", flat=True))
    if len(failure_times) >= MAX_TYPED_FAILURE_COUNT:
        wait_seconds = math.ceil((failure_times[0] - period_start).total_seconds())
        raise RefusalError(CommonReason.RATE_LIMITED, retry_after_seconds=wait_seconds)


def scan_typed_id(*, guard: User, typed_id: str) -> GateEvent:
    """`typed_id` is the ID of a visitor or tenant pass, or an owner's temporary ID."""
    check_typed_failure_limit(guard)
    temporary_ids = TemporaryPassId.objects.filter(id=typed_id)
    pass_id = Coalesce(Subquery(temporary_ids.values("gate_pass_id")), Value(typed_id), output_field=TextField())
    code_expires_at = Subquery(temporary_ids.values("expires_at"))
    gate_pass = find_one(SCANNED_PASSES.filter(id=pass_id).annotate(code_expires_at=code_expires_at))
    # An owner's permanent ID can be read from any old screenshot of the QR code.
    if gate_pass is None or (gate_pass.kind == PassKind.OWNER and gate_pass.id == typed_id):
        return log_invalid_code(guard=guard, method=ScanMethod.TYPED)
    return log_scan(
        guard=guard,
        method=ScanMethod.TYPED,
        gate_pass=gate_pass,
        code_expires_at=gate_pass.code_expires_at,  # type: ignore[attr-defined]
    )


def admit_holder(gate_pass: GatePass, holder_name: str) -> None:
    gate_pass.last_entry_at = timezone.now()
    gate_pass.is_inside = gate_pass.kind != PassKind.OWNER
    if not gate_pass.multi_entry:
        gate_pass.status = PassStatus.USED
    gate_pass.save(update_fields=["last_entry_at", "is_inside", "status"])
    if gate_pass.kind == PassKind.VISITOR:
        notify_users(
            user_ids=[gate_pass.issuer_id],
            kind=NotificationKind.PERMIT_USED,
            record_id=gate_pass.id,
            parameters={"name": holder_name},
        )


def record_entry(event: GateEvent, gate_pass: GatePass) -> None:
    """Leaves `event.direction` empty if the entry is denied. The QR code's own expiry is not checked again."""
    event.reason = event.reason or find_status_denial(gate_pass)
    if event.reason is None:
        event.direction = Direction.IN
        admit_holder(gate_pass, event.holder_name or "")
    event.save(update_fields=["reason", "direction"])


def record_exit(event: GateEvent, gate_pass: GatePass) -> None:
    if event.can_record_exit:
        event.direction = Direction.OUT
        event.save(update_fields=["direction"])
        gate_pass.is_inside = False
        gate_pass.save(update_fields=["is_inside"])


def record_direction(*, guard: User, event_id: UUID | str, direction: Direction) -> GateEvent:
    """Record `direction` on a scan of `guard`. Repeating the call returns the first result."""
    with transaction.atomic():
        event = find_one(LOCKED_SCANS.filter(id=event_id, guard=guard))
        if event is None or event.gate_pass is None:
            get_object_or_404(guard.gate_events, id=event_id)
            raise RefusalError(GateReason.INVALID_CODE)
        if event.direction is not None:
            return event
        if timezone.now() - event.created_at > RECORDING_TIMEOUT:
            raise RefusalError(GateReason.SCAN_EXPIRED)
        if direction == Direction.IN:
            record_entry(event, event.gate_pass)
        else:
            record_exit(event, event.gate_pass)
    if event.direction is None:
        # Raised after the commit, so that the log keeps the denial.
        raise RefusalError(GateReason[str(event.reason).upper()])
    enqueue_after_commit(dispatch_movement, str(event.unit_id))
    return event
