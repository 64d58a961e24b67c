from tests.access import OWNER, STAFF, UNAPPROVED

ROUTE_ACCESS = {
    "GET /registrations": OWNER | STAFF | UNAPPROVED,
    "POST /registrations": OWNER | UNAPPROVED,
    "POST /registrations/{id}/approve": STAFF,
    "POST /registrations/{id}/reject": STAFF,
}
