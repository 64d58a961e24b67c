from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.models import Role
from geeran.accounts.permissions import OWNERS, STAFF
from geeran.accounts.viewsets import ApiViewSet
from geeran.common.search import filter_by_search
from geeran.maintenance import selectors, serializers, services
from geeran.maintenance.models import OPEN_STATUSES, MaintenanceRequest


class MaintenanceRequestViewSet(ApiViewSet[MaintenanceRequest]):
    queryset = MaintenanceRequest.objects.none()
    serializer_class = serializers.MaintenanceRequestSerializer
    roles = {
        **dict.fromkeys(["list", "retrieve", "cancel"], OWNERS | STAFF),
        **dict.fromkeys(["create", "accept", "reject"], OWNERS),
        **dict.fromkeys(["assign", "reassign", "quote", "start", "complete", "notes"], STAFF),
    }

    def get_queryset(self) -> QuerySet[MaintenanceRequest]:
        return selectors.load_details(selectors.list_visible_requests(self.user))

    def get_request_id(self) -> UUID:
        return get_object_or_404(selectors.list_visible_requests(self.user), pk=self.kwargs["pk"]).id

    def run_transition(self, transition: Callable[..., None], **body: Any) -> Response:
        transition(request_id=self.get_request_id(), actor=self.user, **body)
        return self.build_response(self.get_object())

    @extend_schema(parameters=[serializers.MaintenanceQuerySerializer])
    def list(self, request: Request) -> Response:
        """Staff get a queue, oldest first, unless they filter by a final status. Any other list is newest first."""
        query = self.validate_query(serializers.MaintenanceQuerySerializer)
        # An owner could otherwise test guesses of the unit's imported contact.
        relations = ["unit", "owner"] if self.user.role == Role.STAFF else []
        requests = filter_by_search(self.get_queryset(), query["search"], *relations)
        status = query.get("status")
        if status:
            requests = requests.filter(status__in=OPEN_STATUSES if status == "open" else [status])
        if "unit_id" in query:
            requests = requests.filter(unit_id=query["unit_id"])
        is_queue = self.user.role == Role.STAFF and status in (None, "open", *OPEN_STATUSES)
        return self.build_page_response(requests.order_by("created_at" if is_queue else "-created_at"))

    @extend_schema(request=serializers.CreateMaintenanceSerializer, responses={201: serializer_class})
    def create(self, request: Request) -> Response:
        body = self.validate_body(serializers.CreateMaintenanceSerializer)
        return self.build_created_response(lambda: services.create_request(owner=self.user, **body))

    def retrieve(self, request: Request, pk: str) -> Response:
        return self.build_response(self.get_object())

    @extend_schema(request=serializers.AssignmentSerializer)
    @action(detail=True, methods=["post"])
    def assign(self, request: Request, pk: str) -> Response:
        return self.run_transition(services.assign_request, **self.validate_body(serializers.AssignmentSerializer))

    @extend_schema(request=serializers.AssignmentSerializer)
    @action(detail=True, methods=["post"])
    def reassign(self, request: Request, pk: str) -> Response:
        body = self.validate_body(serializers.AssignmentSerializer)
        services.reassign_request(request_id=self.get_request_id(), **body)
        return self.build_response(self.get_object())

    @extend_schema(request=serializers.QuoteSerializer)
    @action(detail=True, methods=["post"])
    def quote(self, request: Request, pk: str) -> Response:
        return self.run_transition(services.quote_request, **self.validate_body(serializers.QuoteSerializer))

    @extend_schema(request=serializers.QuoteAcceptanceSerializer)
    @action(detail=True, methods=["post"])
    def accept(self, request: Request, pk: str) -> Response:
        return self.run_transition(services.accept_quote, **self.validate_body(serializers.QuoteAcceptanceSerializer))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def reject(self, request: Request, pk: str) -> Response:
        return self.run_transition(services.reject_quote)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def start(self, request: Request, pk: str) -> Response:
        """Starting an assigned request, which has no quote, sets its cost to 0.00."""
        return self.run_transition(services.start_work)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def complete(self, request: Request, pk: str) -> Response:
        return self.run_transition(services.complete_work)

    @extend_schema(request=serializers.MaintenanceCancellationSerializer)
    @action(detail=True, methods=["post"])
    def cancel(self, request: Request, pk: str) -> Response:
        body = self.validate_body(serializers.MaintenanceCancellationSerializer)
        return self.run_transition(services.cancel_request, **body)

    @extend_schema(request=serializers.CreateStaffNoteSerializer, responses={201: serializer_class})
    @action(detail=True, methods=["post"])
    def notes(self, request: Request, pk: str) -> Response:
        body = self.validate_body(serializers.CreateStaffNoteSerializer)

        def add_note() -> MaintenanceRequest:
            services.add_note(request_id=self.get_request_id(), actor=self.user, **body)
            return self.get_object()

        return self.build_created_response(add_note)
