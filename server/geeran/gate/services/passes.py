"""Issues and revokes owner passes and visitor permits."""

import secrets
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from geeran.accounts.models import Role, User
from geeran.common.compound_time import get_compound_today, get_day_start
from geeran.common.errors import RefusalError
from geeran.gate.models import GatePass, PassKind, PassStatus, Relation, TemporaryPassId
from geeran.gate.payloads import PASS_ID_LENGTH, build_payload
from geeran.gate.reasons import GateReason
from geeran.notifications.services import publish_change
from geeran.units.selectors import list_owner_ids, lock_owned_unit

OWNER_CODE_LIFETIME = timedelta(seconds=90)
MAX_PERMIT_DURATION = timedelta(hours=72)
MAX_PERMIT_LEAD_DAYS = 30


class OwnerCode(NamedTuple):
    payload: str
    temporary_id: str
    expires_in_seconds: int


def generate_pass_id() -> str:
    """Return an ID that no pass and no temporary ID has, because a guard types both into one field."""
    while True:
        pass_id = f"{secrets.randbelow(10**PASS_ID_LENGTH):0{PASS_ID_LENGTH}}"
        passes = GatePass.objects.filter(id=pass_id).values("id")
        if not passes.union(TemporaryPassId.objects.filter(id=pass_id).values("id")).exists():
            return pass_id


def generate_pass_secret() -> str:
    return secrets.token_urlsafe(32)


def publish_pass_change(unit_id: UUID) -> None:
    publish_change("passes", "tenants", "units", "gate-events", user_ids=list_owner_ids(unit_id), roles=[Role.STAFF])


def invalidate_owner_codes(*, owner: User) -> None:
    """Make every QR code and temporary ID that was issued to `owner` invalid."""
    for gate_pass in owner.issued_passes.filter(kind=PassKind.OWNER, status=PassStatus.ACTIVE):
        gate_pass.secret = generate_pass_secret()
        gate_pass.save(update_fields=["secret"])
        gate_pass.temporary_ids.all().delete()


@transaction.atomic
def issue_owner_code(*, owner: User, unit_id: UUID) -> OwnerCode:
    now = timezone.now()
    gate_pass, _ = GatePass.objects.get_or_create(
        kind=PassKind.OWNER,
        status=PassStatus.ACTIVE,
        issuer=owner,
        unit=lock_owned_unit(user=owner, unit_id=unit_id),
        defaults={"id": generate_pass_id(), "secret": generate_pass_secret(), "valid_from": now},
    )
    expires_at = (now + OWNER_CODE_LIFETIME).replace(microsecond=0)
    temporary_id = TemporaryPassId.objects.create(id=generate_pass_id(), gate_pass=gate_pass, expires_at=expires_at)
    return OwnerCode(build_payload(gate_pass, expires_at), temporary_id.id, int((expires_at - now).total_seconds()))


def check_permit_window(*, valid_from: datetime, valid_to: datetime) -> None:
    today = get_compound_today()
    if valid_to <= valid_from:
        raise RefusalError(GateReason.WINDOW_REVERSED, field="validTo")
    if valid_to - valid_from > MAX_PERMIT_DURATION:
        raise RefusalError(GateReason.WINDOW_TOO_LONG, field="validTo")
    if valid_to <= timezone.now():
        raise RefusalError(GateReason.WINDOW_ENDED, field="validTo")
    if valid_from < get_day_start(today):
        raise RefusalError(GateReason.WINDOW_STARTS_TOO_EARLY, field="validFrom")
    if valid_from >= get_day_start(today + timedelta(days=MAX_PERMIT_LEAD_DAYS + 1)):
        raise RefusalError(GateReason.WINDOW_STARTS_TOO_LATE, field="validFrom")


@transaction.atomic
def create_permit(
    *,
    issuer: User,
    unit_id: UUID,
    holder_name: str,
    relation: Relation,
    party_size: int,
    valid_from: datetime,
    valid_to: datetime,
    multi_entry: bool,
) -> GatePass:
    # The payload carries whole seconds.
    valid_from, valid_to = valid_from.replace(microsecond=0), valid_to.replace(microsecond=0)
    check_permit_window(valid_from=valid_from, valid_to=valid_to)
    publish_pass_change(unit_id)
    return GatePass.objects.create(
        id=generate_pass_id(),
        secret=generate_pass_secret(),
        kind=PassKind.VISITOR,
        issuer=issuer,
        unit=lock_owned_unit(user=issuer, unit_id=unit_id),
        holder_name=holder_name,
        relation=relation,
        party_size=party_size,
        valid_from=valid_from,
        valid_to=valid_to,
        multi_entry=multi_entry,
    )


def revoke_pass(*, gate_pass: GatePass) -> None:
    gate_pass.status = PassStatus.REVOKED
    gate_pass.save(update_fields=["status"])
    publish_pass_change(gate_pass.unit_id)
