from tests.access import APPROVED, SIGNED_IN

ROUTE_ACCESS = {
    "GET /notifications": APPROVED,
    "POST /notifications/{id}/read": APPROVED,
    "POST /notifications/read-all": APPROVED,
    "GET /notification-settings": APPROVED,
    "PUT /notification-settings": APPROVED,
    "POST /devices": SIGNED_IN,
}
