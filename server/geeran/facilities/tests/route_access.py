from tests.access import OWNER, STAFF

ROUTE_ACCESS = {
    "GET /facilities": OWNER | STAFF,
    "POST /facilities": STAFF,
    "GET /facilities/{id}": OWNER | STAFF,
    "PATCH /facilities/{id}": STAFF,
    "GET /facilities/{id}/slots": OWNER | STAFF,
    "GET /facilities/{id}/affected-bookings": STAFF,
    "POST /facilities/{id}/closures": STAFF,
    "DELETE /facilities/{id}/closures/{closure_id}": STAFF,
    "GET /bookings": OWNER | STAFF,
    "POST /bookings": OWNER,
    "GET /bookings/{id}": OWNER | STAFF,
    "POST /bookings/{id}/cancel": OWNER | STAFF,
}
