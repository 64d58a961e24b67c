from geeran.common.compound_time import get_compound_today
from geeran.maintenance.models import MaintenanceRequest

ACTION_BODIES = {
    "assign": {"assigneeName": "Hany"},
    "reassign": {"assigneeName": "Sayed"},
    "quote": {"cost": "350.00"},
    "accept": {"cost": "350.00"},
    "cancel": {"reason": "Fixed by the neighbour."},
    "notes": {"text": "Parts are ordered."},
}


def build_request_body(unit, **overrides):
    return {
        "unitId": str(unit.id),
        "category": "plumbing",
        "description": "The kitchen sink leaks.",
        "preferredDate": get_compound_today().isoformat(),
        **overrides,
    }


def post_request(client, unit, **overrides):
    return client.post("/maintenance-requests", build_request_body(unit, **overrides))


def create_request(client, unit, status="submitted", **overrides):
    """Return the ID of a new request in `status`. Any status past assigned has a cost of 350.00."""
    response = post_request(client, unit, **overrides)
    assert response.status_code == 201, response.content
    request_id = response.json()["id"]
    cost = None if status in ("submitted", "assigned") else "350.00"
    MaintenanceRequest.objects.filter(id=request_id).update(status=status, cost=cost)
    return request_id


def post_action(client, request_id, action, **overrides):
    return client.post(f"/maintenance-requests/{request_id}/{action}", {**ACTION_BODIES.get(action, {}), **overrides})
