from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.permissions import STAFF
from geeran.accounts.viewsets import ApiViewSet
from geeran.administration.serializers.units import OwnershipEffectsSerializer
from geeran.administration.services.ownerships import end_ownership, find_ownership_effects
from geeran.units.models import Ownership


class OwnershipViewSet(ApiViewSet[Ownership]):
    queryset = Ownership.objects.none()
    serializer_class = OwnershipEffectsSerializer
    roles = {"retrieve": STAFF, "destroy": STAFF}

    def get_queryset(self) -> QuerySet[Ownership]:
        return Ownership.objects.select_related("unit", "user")

    def get_object(self) -> Ownership:
        return get_object_or_404(self.get_queryset(), unit_id=self.kwargs["id"], user_id=self.kwargs["userId"])

    def retrieve(self, request: Request, **path_parameters: object) -> Response:
        """Previews what ending this ownership would do."""
        return self.build_response(find_ownership_effects(self.get_object()))

    def destroy(self, request: Request, **path_parameters: object) -> Response:
        end_ownership(ownership=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)
