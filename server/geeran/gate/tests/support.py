from datetime import timedelta

from django.utils import timezone

from geeran.common.compound_time import get_compound_today


def format_instant(**offset):
    return (timezone.now() + timedelta(**offset)).isoformat()


def format_date(days):
    return (get_compound_today() + timedelta(days=days)).isoformat()


def build_permit_body(unit, **overrides):
    return {
        "unitId": str(unit.id),
        "holderName": "Karim Fathy",
        "relation": "guest",
        "partySize": 2,
        "validFrom": format_instant(),
        "validTo": format_instant(hours=4),
        "multiEntry": False,
    } | overrides


def build_tenant_body(unit, **overrides):
    return {
        "unitId": str(unit.id),
        "name": "Yasmin Raouf",
        "phone": "01225550109",
        "leaseStart": format_date(0),
        "leaseEnd": format_date(30),
    } | overrides


def create_permit(client, unit, **overrides):
    response = client.post("/passes", build_permit_body(unit, **overrides))
    assert response.status_code == 201, response.content
    return response.json()


def create_tenant(client, unit, **overrides):
    response = client.post("/tenants", build_tenant_body(unit, **overrides))
    assert response.status_code == 201, response.content
    return response.json()


def get_owner_code(client, unit):
    return client.get("/passes/owner", {"unitId": unit.id}).json()


def scan_pass(client, gate_pass):
    return client.post("/scans", {"payload": gate_pass["payload"]}).json()


def record_scan(client, scan, direction="in"):
    return client.post(f"/scans/{scan['id']}/record", {"direction": direction})


def scan_and_record(client, gate_pass, direction="in"):
    return record_scan(client, scan_pass(client, gate_pass), direction)


def send_manual_entry(client, unit, **overrides):
    body = {"holderName": "Courier", "building": unit.building, "unitNumber": unit.number, "manualReason": "Parcel"}
    return client.post("/gate-events", body | overrides)
