from rest_framework.routers import SimpleRouter

from geeran.gate.views.gate_events import GateEventViewSet
from geeran.gate.views.passes import PassViewSet
from geeran.gate.views.scans import ScanViewSet
from geeran.gate.views.tenants import TenantViewSet

router = SimpleRouter(trailing_slash=False)
router.register("scans", ScanViewSet, basename="scan")
router.register("passes", PassViewSet)
router.register("tenants", TenantViewSet)
router.register("gate-events", GateEventViewSet)
urlpatterns = router.urls
