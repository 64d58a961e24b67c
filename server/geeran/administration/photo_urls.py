from rest_framework.routers import SimpleRouter

from geeran.administration.views.photos import PhotoFileViewSet

router = SimpleRouter(trailing_slash=False)
router.register("media", PhotoFileViewSet)
urlpatterns = router.urls
