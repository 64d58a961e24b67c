from rest_framework.routers import SimpleRouter

from geeran.announcements.views import AnnouncementViewSet

router = SimpleRouter(trailing_slash=False)
router.register("announcements", AnnouncementViewSet)
urlpatterns = router.urls
