from rest_framework.routers import SimpleRouter

from geeran.maintenance.views import MaintenanceRequestViewSet

router = SimpleRouter(trailing_slash=False)
router.register("maintenance-requests", MaintenanceRequestViewSet)
urlpatterns = router.urls
