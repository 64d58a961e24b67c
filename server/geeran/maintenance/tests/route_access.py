from tests.access import OWNER, STAFF

ROUTE_ACCESS = {
    "GET /maintenance-requests": OWNER | STAFF,
    "POST /maintenance-requests": OWNER,
    "GET /maintenance-requests/{id}": OWNER | STAFF,
    "POST /maintenance-requests/{id}/assign": STAFF,
    "POST /maintenance-requests/{id}/reassign": STAFF,
    "POST /maintenance-requests/{id}/quote": STAFF,
    "POST /maintenance-requests/{id}/accept": OWNER,
    "POST /maintenance-requests/{id}/reject": OWNER,
    "POST /maintenance-requests/{id}/start": STAFF,
    "POST /maintenance-requests/{id}/complete": STAFF,
    "POST /maintenance-requests/{id}/cancel": OWNER | STAFF,
    "POST /maintenance-requests/{id}/notes": STAFF,
}
