from tests.access import OWNER, STAFF

ROUTE_ACCESS = {
    "GET /feedback": OWNER | STAFF,
    "POST /feedback": OWNER,
    "GET /feedback/{id}": OWNER | STAFF,
    "POST /feedback/{id}/replies": OWNER | STAFF,
    "POST /feedback/{id}/close": STAFF,
}
