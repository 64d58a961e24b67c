from django.db.models import QuerySet
from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.models import Language, Role
from geeran.accounts.permissions import GUARDS, STAFF
from geeran.accounts.viewsets import ApiViewSet
from geeran.common.compound_time import get_compound_today, get_day_start
from geeran.common.serializers import Serializer
from geeran.gate.export import build_file_name, stream_gate_log
from geeran.gate.models import GateEvent, ScanMethod
from geeran.gate.selectors import filter_gate_events, filter_visitors_inside
from geeran.gate.serializers.gate_events import (
    CreateManualEntrySerializer,
    GateLogEntrySerializer,
    GateLogQuerySerializer,
    GuardLogEntrySerializer,
)
from geeran.gate.services.gate_events import create_manual_entry, end_visit, record_manual_exit, revoke_event_pass


@extend_schema(responses=GateLogEntrySerializer)
class GateEventViewSet(ApiViewSet[GateEvent]):
    queryset = GateEvent.objects.none()
    roles = {
        **dict.fromkeys(["list", "inside"], GUARDS | STAFF),
        **dict.fromkeys(["create", "record_exit"], GUARDS),
        **dict.fromkeys(["export", "revoke_pass", "end_visit"], STAFF),
    }

    def get_queryset(self) -> QuerySet[GateEvent]:
        events = GateEvent.objects.select_related("unit")
        if self.user.role == Role.STAFF:
            return events.select_related("gate_pass__issuer")
        if self.action in ("inside", "record_exit"):
            # Not limited to today, because a visit can span midnight.
            return events.filter(method=ScanMethod.MANUAL)
        return events.filter(created_at__gte=get_day_start(get_compound_today()))

    def get_serializer_class(self) -> type[Serializer]:
        return GateLogEntrySerializer if self.user.role == Role.STAFF else GuardLogEntrySerializer

    @extend_schema(parameters=[GateLogQuerySerializer])
    def list(self, request: Request) -> Response:
        """Events of every gate, newest first. A guard sees only today's. `search` matches the holder's name."""
        query = self.validate_query(GateLogQuerySerializer)
        return self.build_page_response(filter_gate_events(self.get_queryset(), **query))

    @extend_schema(request=CreateManualEntrySerializer, responses={201: GateLogEntrySerializer})
    def create(self, request: Request) -> Response:
        """Records the entry of someone who has no pass, and notifies the unit's owners."""
        body = self.validate_body(CreateManualEntrySerializer)
        return self.build_created_response(lambda: create_manual_entry(guard=self.user, **body))

    @extend_schema(parameters=[GateLogQuerySerializer], responses={(200, "text/csv"): OpenApiTypes.STR})
    @action(detail=False)
    def export(self, request: Request) -> StreamingHttpResponse:
        """The filtered log as CSV, in the caller's language."""
        query = self.validate_query(GateLogQuerySerializer)
        file_name = build_file_name(date_from=query.get("date_from"), date_to=query.get("date_to"))
        return StreamingHttpResponse(
            stream_gate_log(filter_gate_events(self.get_queryset(), **query), language=Language(self.user.language)),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": f'attachment; filename="{file_name}"', "Cache-Control": "no-store"},
        )

    @extend_schema(responses=GateLogEntrySerializer(many=True))
    @action(detail=False)
    def inside(self, request: Request) -> Response:
        """The entry of each visitor who has not left, overstays first. A guard sees only manual entries."""
        return self.build_page_response(filter_visitors_inside(self.get_queryset()))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="record-exit")
    def record_exit(self, request: Request, pk: str) -> Response:
        """Logs the exit that follows a manual entry, and returns that entry."""
        entry = self.get_object()
        record_manual_exit(guard=self.user, entry=entry)
        return self.build_response(entry)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="revoke-pass")
    def revoke_pass(self, request: Request, pk: str) -> Response:
        """Revokes the visitor permit or tenant pass of the event, and notifies its issuer."""
        revoke_event_pass(event=self.get_object())
        return self.build_response(self.get_object())

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="end-visit")
    def end_visit(self, request: Request, pk: str) -> Response:
        """Marks the holder as having left, when no guard recorded the exit."""
        event = self.get_object()
        end_visit(event=event)
        return self.build_response(event)
