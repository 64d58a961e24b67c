from tests.access import GUARD, OWNER, STAFF

ROUTE_ACCESS = {
    "GET /passes": OWNER,
    "POST /passes": OWNER,
    "GET /passes/owner": OWNER,
    "GET /passes/{id}": OWNER,
    "GET /passes/{id}/movements": OWNER,
    "POST /passes/{id}/revoke": OWNER,
    "GET /tenants": OWNER,
    "POST /tenants": OWNER,
    "GET /tenants/{id}": OWNER,
    "PATCH /tenants/{id}": OWNER,
    "DELETE /tenants/{id}": OWNER,
    "POST /scans": GUARD,
    "POST /scans/{id}/record": GUARD,
    "GET /gate-events": GUARD | STAFF,
    "POST /gate-events": GUARD,
    "GET /gate-events/export": STAFF,
    "GET /gate-events/inside": GUARD | STAFF,
    "POST /gate-events/{id}/record-exit": GUARD,
    "POST /gate-events/{id}/revoke-pass": STAFF,
    "POST /gate-events/{id}/end-visit": STAFF,
}
