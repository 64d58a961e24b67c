from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.permissions import ALL_ROLES, STAFF
from geeran.accounts.viewsets import ApiViewSet
from geeran.common.pagination import ForwardCursorPagination
from geeran.emergency import services
from geeran.emergency.models import EmergencyContact
from geeran.emergency.serializers import EmergencyContactSerializer, SaveEmergencyContactSerializer


class SinglePagePagination(ForwardCursorPagination):
    """The whole list is one page, so that one request saves it for offline use."""

    page_size = services.MAX_CONTACT_COUNT


class EmergencyContactViewSet(ApiViewSet[EmergencyContact]):
    queryset = EmergencyContact.objects.order_by("order")
    serializer_class = EmergencyContactSerializer
    pagination_class = SinglePagePagination
    roles = {"list": ALL_ROLES, **dict.fromkeys(["create", "retrieve", "partial_update", "destroy"], STAFF)}

    def list(self, request: Request) -> Response:
        return self.build_page_response(self.get_queryset())

    @extend_schema(request=SaveEmergencyContactSerializer, responses={201: EmergencyContactSerializer})
    def create(self, request: Request) -> Response:
        body = self.validate_body(SaveEmergencyContactSerializer)
        return self.build_created_response(lambda: services.create_contact(**body))

    def retrieve(self, request: Request, pk: str) -> Response:
        return self.build_response(self.get_object())

    @extend_schema(request=SaveEmergencyContactSerializer)
    def partial_update(self, request: Request, pk: str) -> Response:
        changes = self.validate_body(SaveEmergencyContactSerializer)
        return self.build_response(services.update_contact(contact_id=pk, **changes))

    def destroy(self, request: Request, pk: str) -> Response:
        services.delete_contact(contact_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)
