from rest_framework.routers import SimpleRouter

from geeran.feedback.views import FeedbackViewSet

router = SimpleRouter(trailing_slash=False)
router.register("feedback", FeedbackViewSet)
urlpatterns = router.urls
