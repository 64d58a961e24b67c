from rest_framework.routers import SimpleRouter

from geeran.units.views import RegistrationViewSet

router = SimpleRouter(trailing_slash=False)
router.register("registrations", RegistrationViewSet)
urlpatterns = router.urls
