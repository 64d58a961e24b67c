"""The callers that an app's tests/route_access.py can allow on a route."""

OWNER = {"owner"}
GUARD = {"guard"}
STAFF = {"staff"}
APPROVED = OWNER | GUARD | STAFF
UNAPPROVED = {"pending", "rejected", "disabled"}
SIGNED_IN = APPROVED | UNAPPROVED
PUBLIC = SIGNED_IN | {"anonymous"}
