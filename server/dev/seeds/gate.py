from datetime import timedelta

from django.db.models import F
from django.utils import timezone

from dev.seeds.people import SamplePeople, get_first_unit
from geeran.accounts.models import User
from geeran.common.compound_time import get_compound_today
from geeran.gate.models import Direction, GatePass, Relation
from geeran.gate.payloads import build_payload
from geeran.gate.services.gate_events import create_manual_entry
from geeran.gate.services.passes import create_permit, revoke_pass
from geeran.gate.services.scans import record_direction, scan_payload, scan_typed_id
from geeran.gate.services.tenants import create_tenant


def invite_visitor(issuer: User, name: str, *, party_size: int = 1, relation: Relation = Relation.GUEST) -> GatePass:
    start = timezone.now().replace(minute=0, second=0)
    return create_permit(
        issuer=issuer,
        unit_id=get_first_unit(issuer).id,
        holder_name=name,
        relation=relation,
        party_size=party_size,
        valid_from=start,
        valid_to=start + timedelta(hours=6),
        multi_entry=relation == Relation.RELATIVE,
    )


def scan_and_record(guard: User, permit: GatePass, *directions: Direction) -> None:
    assert permit.valid_to is not None
    for direction in directions:
        event = scan_payload(guard=guard, payload=build_payload(permit, permit.valid_to))
        record_direction(guard=guard, event_id=event.id, direction=direction)


def move_to_yesterday(permit: GatePass) -> None:
    day = timedelta(days=1)
    fields = ["created_at", "valid_from", "valid_to", "last_entry_at"]
    GatePass.objects.filter(id=permit.id).update(**{field: F(field) - day for field in fields})
    permit.events.update(created_at=F("created_at") - day)


def seed_gate(people: SamplePeople) -> None:
    finished_visit = invite_visitor(people.owner, "Salma Nour")
    scan_and_record(people.guard, finished_visit, Direction.IN, Direction.OUT)
    move_to_yesterday(finished_visit)

    overstay = invite_visitor(people.neighbours[1], "Hossam Badr")
    scan_and_record(people.guard, overstay, Direction.IN)
    move_to_yesterday(overstay)

    revoked_permit = invite_visitor(people.owner, "Furniture delivery", party_size=2)
    revoke_pass(gate_pass=revoked_permit)
    scan_typed_id(guard=people.guard, typed_id=revoked_permit.id)

    relative = invite_visitor(people.neighbours[0], "أحمد مصطفى", party_size=4, relation=Relation.RELATIVE)
    scan_and_record(people.guard, relative, Direction.IN, Direction.OUT, Direction.IN)
    invite_visitor(people.owner, "Karim Fathy", party_size=2)
    create_manual_entry(
        guard=people.guard,
        holder_name="Mahmoud Fawzy",
        building="B7",
        unit_number="3",
        manual_reason="Pharmacy delivery",
    )

    today = get_compound_today()
    create_tenant(
        owner=people.owner,
        unit_id=get_first_unit(people.owner).id,
        name="Yasmin Raouf",
        phone="+201225550109",
        lease_start=today - timedelta(days=40),
        lease_end=today + timedelta(days=325),
    )
