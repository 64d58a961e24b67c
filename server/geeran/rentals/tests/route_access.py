from tests.access import OWNER, STAFF

ROUTE_ACCESS = {
    "GET /listings": OWNER | STAFF,
    "POST /listings": OWNER,
    "GET /listings/{id}": OWNER | STAFF,
    "PATCH /listings/{id}": OWNER,
    "DELETE /listings/{id}": OWNER,
    "POST /listings/{id}/pause": OWNER,
    "POST /listings/{id}/resume": OWNER,
    "POST /listings/{id}/approve": STAFF,
    "POST /listings/{id}/reject": STAFF,
}
