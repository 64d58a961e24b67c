from rest_framework.routers import SimpleRouter

from geeran.facilities.views import BookingViewSet, FacilityViewSet

router = SimpleRouter(trailing_slash=False)
router.register("facilities", FacilityViewSet)
router.register("bookings", BookingViewSet)
urlpatterns = router.urls
