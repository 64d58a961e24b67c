from tests.access import OWNER, STAFF

ROUTE_ACCESS = {
    "GET /announcements": OWNER | STAFF,
    "POST /announcements": STAFF,
    "GET /announcements/{id}": OWNER | STAFF,
    "PATCH /announcements/{id}": STAFF,
    "DELETE /announcements/{id}": STAFF,
    "POST /announcements/{id}/read": OWNER | STAFF,
}
