from django.urls import path
from rest_framework.routers import SimpleRouter

from geeran.administration.views.account import AccountViewSet, SignInViewSet
from geeran.administration.views.ownerships import OwnershipViewSet
from geeran.administration.views.queue_counts import QueueCountsViewSet
from geeran.administration.views.units import UnitViewSet
from geeran.administration.views.users import UserViewSet

router = SimpleRouter(trailing_slash=False)
router.register("auth", SignInViewSet, basename="auth")
router.register("users", UserViewSet)
router.register("units", UnitViewSet)

urlpatterns = [
    path("me", AccountViewSet.as_view({"get": "retrieve", "patch": "partial_update", "delete": "destroy"})),
    path("auth/sign-out", AccountViewSet.as_view({"post": "sign_out"})),
    path("auth/sign-out-others", AccountViewSet.as_view({"post": "sign_out_others"})),
    path("queue-counts", QueueCountsViewSet.as_view({"get": "retrieve"})),
    path("units/<uuid:id>/owners/<uuid:userId>", OwnershipViewSet.as_view({"get": "retrieve", "delete": "destroy"})),
    *router.urls,
]
