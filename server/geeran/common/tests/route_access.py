from tests.access import PUBLIC

ROUTE_ACCESS = {"GET /health": PUBLIC}
