from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.models import User
from geeran.accounts.permissions import STAFF
from geeran.accounts.viewsets import ApiViewSet
from geeran.administration.serializers.queue_counts import QueueCountsSerializer
from geeran.feedback import selectors as feedback
from geeran.maintenance import selectors as maintenance
from geeran.rentals import selectors as rentals
from geeran.units.models import Registration, RegistrationStatus


class QueueCountsViewSet(ApiViewSet[User]):
    serializer_class = QueueCountsSerializer
    roles = {"retrieve": STAFF}

    def retrieve(self, request: Request) -> Response:
        counts = {
            "registrations": Registration.objects.filter(status=RegistrationStatus.PENDING).count(),
            "maintenance": maintenance.count_waiting_for_staff(),
            "feedback": feedback.count_waiting_for_staff(),
            "rentals": rentals.count_waiting_for_staff(),
        }
        return self.build_response(counts)
