from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.models import Role
from geeran.accounts.permissions import OWNERS, STAFF
from geeran.accounts.viewsets import ApiViewSet
from geeran.common.search import SearchKey, filter_by_search
from geeran.common.serializers import RejectionSerializer
from geeran.units import selectors, services
from geeran.units.models import Registration, RegistrationStatus
from geeran.units.serializers import CreateRegistrationSerializer, RegistrationQuerySerializer, RegistrationSerializer


class RegistrationViewSet(ApiViewSet[Registration]):
    queryset = Registration.objects.none()
    serializer_class = RegistrationSerializer
    roles = {"list": OWNERS | STAFF, "create": OWNERS, "approve": STAFF, "reject": STAFF}
    unapproved_actions = {"list", "create"}

    def get_queryset(self) -> QuerySet[Registration]:
        if self.user.role == Role.STAFF and self.user.is_approved:
            return selectors.list_registrations_for_review()
        return self.user.registrations.all()

    @extend_schema(parameters=[RegistrationQuerySerializer])
    def list(self, request: Request) -> Response:
        """Pending registrations are listed oldest first, as a queue; any other list is newest first."""
        query = self.validate_query(RegistrationQuerySerializer)
        registrations = self.get_queryset().alias(search_key=SearchKey("building", "unit_number"))
        registrations = filter_by_search(registrations, query["search"], "user")
        if "status" in query:
            registrations = registrations.filter(status=query["status"])
        is_queue = query.get("status") == RegistrationStatus.PENDING
        return self.build_page_response(registrations.order_by("created_at" if is_queue else "-created_at"))

    @extend_schema(request=CreateRegistrationSerializer, responses={201: RegistrationSerializer})
    def create(self, request: Request) -> Response:
        body = self.validate_body(CreateRegistrationSerializer)
        return self.build_created_response(lambda: services.create_registration(user_id=self.user.id, **body))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def approve(self, request: Request, pk: str) -> Response:
        services.approve_registration(registration_id=pk)
        return self.build_response(self.get_object())

    @extend_schema(request=RejectionSerializer)
    @action(detail=True, methods=["post"])
    def reject(self, request: Request, pk: str) -> Response:
        services.reject_registration(registration_id=pk, **self.validate_body(RejectionSerializer))
        return self.build_response(self.get_object())
