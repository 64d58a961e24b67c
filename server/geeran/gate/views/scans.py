from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.permissions import GUARDS
from geeran.accounts.viewsets import ApiViewSet
from geeran.gate.models import GateEvent
from geeran.gate.serializers.scans import (
    CreateScanSerializer,
    GateEventSerializer,
    RecordDirectionSerializer,
    ScanSerializer,
)
from geeran.gate.services.scans import record_direction, scan_payload, scan_typed_id


class ScanViewSet(ApiViewSet[GateEvent]):
    queryset = GateEvent.objects.none()
    serializer_class = ScanSerializer
    roles = {"create": GUARDS, "record": GUARDS}

    def get_queryset(self) -> QuerySet[GateEvent]:
        return self.user.gate_events.all()

    @extend_schema(request=CreateScanSerializer, responses={201: ScanSerializer})
    def create(self, request: Request) -> Response:
        """Logs the scan and returns its result. It does not consume the pass."""
        body = self.validate_body(CreateScanSerializer)
        if "payload" in body:
            return self.build_created_response(lambda: scan_payload(guard=self.user, **body))
        return self.build_created_response(lambda: scan_typed_id(guard=self.user, **body))

    @extend_schema(request=RecordDirectionSerializer)
    @action(detail=True, methods=["post"], serializer_class=GateEventSerializer)
    def record(self, request: Request, pk: str) -> Response:
        body = self.validate_body(RecordDirectionSerializer)
        return self.build_response(record_direction(guard=self.user, event_id=pk, **body))
