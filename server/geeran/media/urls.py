from rest_framework.routers import SimpleRouter

from geeran.media.views import PhotoUploadViewSet

router = SimpleRouter(trailing_slash=False)
router.register("media", PhotoUploadViewSet)
urlpatterns = router.urls
