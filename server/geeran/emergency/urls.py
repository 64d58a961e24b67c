from rest_framework.routers import SimpleRouter

from geeran.emergency.views import EmergencyContactViewSet

router = SimpleRouter(trailing_slash=False)
router.register("emergency-contacts", EmergencyContactViewSet)
urlpatterns = router.urls
