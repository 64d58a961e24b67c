from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.permissions import OWNERS
from geeran.accounts.viewsets import ApiViewSet
from geeran.gate.models import Tenant
from geeran.gate.serializers.tenants import CreateTenantSerializer, TenantSerializer, UpdateTenantSerializer
from geeran.gate.services.tenants import create_tenant, remove_tenant, update_tenant
from geeran.units.selectors import filter_by_owner
from geeran.units.serializers import UnitQuerySerializer


class TenantViewSet(ApiViewSet[Tenant]):
    queryset = Tenant.objects.none()
    serializer_class = TenantSerializer
    roles = dict.fromkeys(["list", "create", "retrieve", "partial_update", "destroy"], OWNERS)

    def get_queryset(self) -> QuerySet[Tenant]:
        return filter_by_owner(Tenant.objects.select_related("gate_pass__unit", "gate_pass__issuer"), self.user)

    @extend_schema(parameters=[UnitQuerySerializer])
    def list(self, request: Request) -> Response:
        tenants = self.get_queryset().filter(**self.validate_query(UnitQuerySerializer))
        return self.build_page_response(tenants.order_by("-created_at"))

    @extend_schema(request=CreateTenantSerializer, responses={201: TenantSerializer})
    def create(self, request: Request) -> Response:
        body = self.validate_body(CreateTenantSerializer)
        return self.build_created_response(lambda: create_tenant(owner=self.user, **body))

    def retrieve(self, request: Request, pk: str) -> Response:
        return self.build_response(self.get_object())

    @extend_schema(request=UpdateTenantSerializer)
    def partial_update(self, request: Request, pk: str) -> Response:
        tenant = update_tenant(
            editor=self.user, tenant_id=self.get_object().id, changes=self.validate_body(UpdateTenantSerializer)
        )
        return self.build_response(tenant)

    def destroy(self, request: Request, pk: str) -> Response:
        remove_tenant(tenant=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)
