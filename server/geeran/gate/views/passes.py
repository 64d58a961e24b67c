from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.permissions import OWNERS
from geeran.accounts.viewsets import ApiViewSet
from geeran.gate.models import GatePass, PassKind
from geeran.gate.payloads import PASS_ID_LENGTH
from geeran.gate.selectors import order_current_first
from geeran.gate.serializers.passes import (
    CreatePermitSerializer,
    GatePassSerializer,
    MovementSerializer,
    OwnerCodeQuerySerializer,
    OwnerCodeSerializer,
)
from geeran.gate.services.passes import create_permit, issue_owner_code, revoke_pass
from geeran.units.selectors import filter_by_owner
from geeran.units.serializers import UnitQuerySerializer


class PassViewSet(ApiViewSet[GatePass]):
    queryset = GatePass.objects.none()
    serializer_class = GatePassSerializer
    lookup_value_regex = f"[0-9]{{{PASS_ID_LENGTH}}}"
    roles = dict.fromkeys(["list", "create", "retrieve", "revoke", "movements", "owner"], OWNERS)

    def get_queryset(self) -> QuerySet[GatePass]:
        return filter_by_owner(GatePass.objects.exclude(kind=PassKind.OWNER), self.user).select_related(
            "unit", "issuer"
        )

    @extend_schema(parameters=[UnitQuerySerializer])
    def list(self, request: Request) -> Response:
        """Visitor permits, active or inside first, then newest first. Tenant passes come with their tenants."""
        permits = self.get_queryset().filter(kind=PassKind.VISITOR, **self.validate_query(UnitQuerySerializer))
        return self.build_page_response(order_current_first(permits))

    @extend_schema(request=CreatePermitSerializer, responses={201: GatePassSerializer})
    def create(self, request: Request) -> Response:
        body = self.validate_body(CreatePermitSerializer)
        return self.build_created_response(lambda: create_permit(issuer=self.user, **body))

    def retrieve(self, request: Request, pk: str) -> Response:
        return self.build_response(self.get_object())

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def revoke(self, request: Request, pk: str) -> Response:
        gate_pass = self.get_object()
        revoke_pass(gate_pass=gate_pass)
        return self.build_response(gate_pass)

    @extend_schema(responses=MovementSerializer(many=True))
    @action(detail=True, serializer_class=MovementSerializer)
    def movements(self, request: Request, pk: str) -> Response:
        return self.build_page_response(self.get_object().events.exclude(direction=None).order_by("-created_at"))

    @extend_schema(parameters=[OwnerCodeQuerySerializer])
    @action(detail=False, serializer_class=OwnerCodeSerializer)
    def owner(self, request: Request) -> Response:
        """Issues a new QR code for the caller's own pass."""
        return self.build_response(issue_owner_code(owner=self.user, **self.validate_query(OwnerCodeQuerySerializer)))
