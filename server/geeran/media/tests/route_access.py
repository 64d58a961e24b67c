from tests.access import OWNER, STAFF

ROUTE_ACCESS = {
    "POST /media": OWNER,
    "GET /media/{key}": OWNER | STAFF,
}
