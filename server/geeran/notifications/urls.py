from django.urls import path
from rest_framework.routers import SimpleRouter

from geeran.notifications.views import DeviceViewSet, NotificationSettingsViewSet, NotificationViewSet

router = SimpleRouter(trailing_slash=False)
router.register("notifications", NotificationViewSet)
router.register("devices", DeviceViewSet, basename="device")

urlpatterns = [
    path("notification-settings", NotificationSettingsViewSet.as_view({"get": "retrieve", "put": "update"})),
    *router.urls,
]
