from rest_framework.routers import SimpleRouter

from geeran.rentals.views import ListingViewSet

router = SimpleRouter(trailing_slash=False)
router.register("listings", ListingViewSet)
urlpatterns = router.urls
