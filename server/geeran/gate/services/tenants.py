from datetime import date, datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from geeran.accounts.models import User
from geeran.common.compound_time import get_compound_today, get_day_start
from geeran.common.errors import RefusalError
from geeran.gate.models import GatePass, PassKind, PassStatus, Tenant
from geeran.gate.reasons import GateReason
from geeran.gate.services.passes import generate_pass_id, generate_pass_secret, publish_pass_change, revoke_pass
from geeran.units.selectors import lock_owned_unit


def compute_lease_window(*, lease_start: date, lease_end: date) -> tuple[datetime, datetime]:
    """Return the pass's (valid_from, valid_to), which covers the whole of `lease_end`."""
    if lease_end < lease_start:
        raise RefusalError(GateReason.LEASE_REVERSED, field="leaseEnd")
    if lease_end < get_compound_today():
        raise RefusalError(GateReason.LEASE_ENDED, field="leaseEnd")
    return get_day_start(lease_start), get_day_start(lease_end + timedelta(days=1))


@transaction.atomic
def create_tenant(*, owner: User, unit_id: UUID, name: str, phone: str, lease_start: date, lease_end: date) -> Tenant:
    valid_from, valid_to = compute_lease_window(lease_start=lease_start, lease_end=lease_end)
    unit = lock_owned_unit(user=owner, unit_id=unit_id)
    gate_pass = GatePass.objects.create(
        id=generate_pass_id(),
        secret=generate_pass_secret(),
        kind=PassKind.TENANT,
        issuer=owner,
        unit=unit,
        holder_name=name,
        valid_from=valid_from,
        valid_to=valid_to,
    )
    publish_pass_change(unit_id)
    return Tenant.objects.create(
        unit=unit, name=name, phone=phone, lease_start=lease_start, lease_end=lease_end, gate_pass=gate_pass
    )


def reissue_pass(gate_pass: GatePass) -> GatePass:
    """Return a copy of `gate_pass` with a new ID and secret, which takes over its events. Revoke the original."""
    new_pass = GatePass.objects.create(
        id=generate_pass_id(),
        secret=generate_pass_secret(),
        kind=gate_pass.kind,
        issuer_id=gate_pass.issuer_id,
        unit_id=gate_pass.unit_id,
        holder_name=gate_pass.holder_name,
        valid_from=gate_pass.valid_from,
        valid_to=gate_pass.valid_to,
        status=gate_pass.status,
        last_entry_at=gate_pass.last_entry_at,
        is_inside=gate_pass.is_inside,
    )
    gate_pass.events.update(gate_pass=new_pass)
    gate_pass.replaced_passes.update(replaced_by=new_pass)
    GatePass.objects.filter(id=gate_pass.id).update(status=PassStatus.REVOKED, is_inside=False, replaced_by=new_pass)
    return new_pass


@transaction.atomic
def update_tenant(*, editor: User, tenant_id: UUID, changes: dict[str, str | date]) -> Tenant:
    """Apply `changes`. New lease dates replace the pass, so the earlier QR code and typed ID both stop working."""
    tenants = Tenant.objects.select_related("gate_pass").select_for_update(no_key=True)
    tenant = get_object_or_404(tenants, id=tenant_id)
    earlier_lease = (tenant.lease_start, tenant.lease_end)
    for field_name, value in changes.items():
        setattr(tenant, field_name, value)

    if (tenant.lease_start, tenant.lease_end) != earlier_lease:
        window = compute_lease_window(lease_start=tenant.lease_start, lease_end=tenant.lease_end)
        tenant.gate_pass = reissue_pass(tenant.gate_pass)
        tenant.gate_pass.valid_from, tenant.gate_pass.valid_to = window
    tenant.gate_pass.holder_name = tenant.name
    # So a co-owner can take over the tenant of an owner who was disabled.
    tenant.gate_pass.issuer = editor
    tenant.gate_pass.save()
    tenant.save()
    publish_pass_change(tenant.unit_id)
    return tenant


@transaction.atomic
def remove_tenant(*, tenant: Tenant) -> None:
    gate_pass = tenant.gate_pass
    tenant.delete()
    revoke_pass(gate_pass=gate_pass)
