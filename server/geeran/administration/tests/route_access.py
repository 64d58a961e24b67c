from tests.access import PUBLIC, SIGNED_IN, STAFF

ROUTE_ACCESS = {
    "POST /auth/code": PUBLIC,
    "POST /auth/verify": PUBLIC,
    "POST /auth/sign-out": SIGNED_IN,
    "GET /me": SIGNED_IN,
    "PATCH /me": SIGNED_IN,
    "POST /users": STAFF,
    "GET /queue-counts": STAFF,
}
