from django.db.models import QuerySet
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.permissions import GUARDS
from geeran.accounts.viewsets import ApiViewSet
from geeran.common.compound_time import get_compound_today, get_day_start
from geeran.gate.models import GateEvent
from geeran.gate.serializers.scans import GateEventSerializer


class GateEventViewSet(ApiViewSet[GateEvent]):
    queryset = GateEvent.objects.none()
    serializer_class = GateEventSerializer
    roles = {"list": GUARDS}

    def get_queryset(self) -> QuerySet[GateEvent]:
        return GateEvent.objects.select_related("unit").filter(created_at__gte=get_day_start(get_compound_today()))

    def list(self, request: Request) -> Response:
        """Today's scans at every gate, newest first."""
        return self.build_page_response(self.get_queryset().order_by("-created_at"))
