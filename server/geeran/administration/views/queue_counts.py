from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.models import User
from geeran.accounts.permissions import STAFF
from geeran.accounts.viewsets import ApiViewSet
from geeran.administration.serializers.queue_counts import QueueCountsSerializer
from geeran.units.models import Registration, RegistrationStatus


class QueueCountsViewSet(ApiViewSet[User]):
    serializer_class = QueueCountsSerializer
    roles = {"retrieve": STAFF}

    def retrieve(self, request: Request) -> Response:
        counts = {"registrations": Registration.objects.filter(status=RegistrationStatus.PENDING).count()}
        return self.build_response(counts)
