"""Manual entries and exits, and what staff can do to a pass. Staff name a pass by a gate event, never by its ID."""

from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from geeran.accounts.models import Role, User
from geeran.common.errors import RefusalError
from geeran.gate.models import Direction, GateEvent, GatePass, PassKind, PassStatus, ScanMethod, Tenant
from geeran.gate.reasons import GateReason
from geeran.gate.services.passes import publish_pass_change, revoke_pass
from geeran.notifications.models import NotificationKind
from geeran.notifications.services import notify_users, publish_change
from geeran.units.models import Unit
from geeran.units.reasons import UnitReason
from geeran.units.selectors import list_owner_ids

# After this time, a manual entry whose exit nobody recorded no longer counts as inside.
MANUAL_VISIT_TIMEOUT = timedelta(hours=24)


def get_unit_by_address(*, building: str, unit_number: str) -> Unit:
    building_units = Unit.objects.filter(building=building)
    if unit := building_units.filter(number=unit_number).first():
        return unit
    if building_units.exists():
        raise RefusalError(UnitReason.UNKNOWN_UNIT, field="unitNumber")
    raise RefusalError(UnitReason.UNKNOWN_BUILDING, field="building")


@transaction.atomic
def create_manual_entry(
    *, guard: User, holder_name: str, building: str, unit_number: str, manual_reason: str
) -> GateEvent:
    unit = get_unit_by_address(building=building, unit_number=unit_number)
    event = GateEvent.objects.create(
        guard=guard,
        guard_name=guard.full_name,
        method=ScanMethod.MANUAL,
        direction=Direction.IN,
        unit=unit,
        holder_kind=PassKind.VISITOR,
        holder_name=holder_name,
        party_size=1,
        manual_reason=manual_reason,
        inside_until=timezone.now() + MANUAL_VISIT_TIMEOUT,
    )
    owner_ids = list_owner_ids(unit.id)
    notify_users(
        user_ids=owner_ids,
        kind=NotificationKind.MANUAL_ENTRY,
        record_id=event.id,
        parameters={"name": holder_name, "unit": unit.label},
    )
    publish_change("gate-events", user_ids=owner_ids, roles=[Role.STAFF, Role.GUARD])
    return event


def end_manual_visit(entry: GateEvent) -> None:
    # The condition is in the UPDATE, so of two concurrent calls only one succeeds.
    if not GateEvent.objects.filter(id=entry.id, inside_until__gt=timezone.now()).update(inside_until=None):
        raise RefusalError(GateReason.NOT_INSIDE)
    entry.inside_until = None
    publish_change("gate-events", roles=[Role.STAFF, Role.GUARD])


@transaction.atomic
def record_manual_exit(*, guard: User, entry: GateEvent) -> None:
    """Log the exit that follows a manual `entry`. `guard` need not be the one who recorded the entry."""
    end_manual_visit(entry)
    GateEvent.objects.create(
        guard=guard,
        guard_name=guard.full_name,
        method=ScanMethod.MANUAL,
        direction=Direction.OUT,
        unit_id=entry.unit_id,
        holder_kind=entry.holder_kind,
        holder_name=entry.holder_name,
        party_size=entry.party_size,
        manual_reason=entry.manual_reason,
    )


def get_shared_pass(event: GateEvent) -> GatePass:
    # A revoked owner pass would be replaced at its next refresh; disabling the account is what stops an owner.
    if event.gate_pass is None or event.gate_pass.kind == PassKind.OWNER:
        raise RefusalError(GateReason.NO_SHARED_PASS)
    return event.gate_pass


def notify_revocation(gate_pass: GatePass) -> None:
    tenant = Tenant.objects.filter(gate_pass=gate_pass).first()
    notify_users(
        # An issuer who has sold the unit can no longer open the pass.
        user_ids={gate_pass.issuer_id} & set(list_owner_ids(gate_pass.unit_id)),
        kind=NotificationKind.TENANT_PASS_REVOKED if tenant else NotificationKind.PERMIT_REVOKED,
        record_id=tenant.id if tenant else gate_pass.id,
        parameters={"name": gate_pass.holder_name},
    )


@transaction.atomic
def revoke_event_pass(*, event: GateEvent) -> None:
    """Revoke the pass and notify its issuer. Repeating the call changes nothing."""
    gate_pass = GatePass.objects.select_for_update(no_key=True).get(id=get_shared_pass(event).id)
    if gate_pass.status != PassStatus.REVOKED:
        notify_revocation(gate_pass)
        revoke_pass(gate_pass=gate_pass)


def end_visit(*, event: GateEvent) -> None:
    """Take a visitor who left unrecorded off the list of those inside. The log gains no exit, as no guard saw one."""
    if event.method == ScanMethod.MANUAL:
        end_manual_visit(event)
        return
    gate_pass = get_shared_pass(event)
    gate_pass.is_inside = False
    gate_pass.save(update_fields=["is_inside"])
    publish_pass_change(gate_pass.unit_id)
