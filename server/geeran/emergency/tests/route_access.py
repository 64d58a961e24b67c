from tests.access import APPROVED, STAFF

ROUTE_ACCESS = {
    "GET /emergency-contacts": APPROVED,
    "POST /emergency-contacts": STAFF,
    "GET /emergency-contacts/{id}": STAFF,
    "PATCH /emergency-contacts/{id}": STAFF,
    "DELETE /emergency-contacts/{id}": STAFF,
}
