from tests.access import APPROVED, PUBLIC, SIGNED_IN, STAFF

ROUTE_ACCESS = {
    "POST /auth/code": PUBLIC,
    "POST /auth/verify": PUBLIC,
    "POST /auth/sign-out": SIGNED_IN,
    "POST /auth/sign-out-others": APPROVED,
    "GET /me": SIGNED_IN,
    "PATCH /me": SIGNED_IN,
    "DELETE /me": SIGNED_IN,
    "GET /users": STAFF,
    "POST /users": STAFF,
    "POST /users/{id}/disable": STAFF,
    "POST /users/{id}/enable": STAFF,
    "GET /units": STAFF,
    "POST /units": STAFF,
    "POST /units/import": STAFF,
    "GET /units/{id}": STAFF,
    "PATCH /units/{id}": STAFF,
    "GET /units/{id}/owners/{userId}": STAFF,
    "DELETE /units/{id}/owners/{userId}": STAFF,
    "GET /queue-counts": STAFF,
}
