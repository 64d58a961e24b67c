from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.models import User
from geeran.accounts.permissions import STAFF
from geeran.accounts.serializers import CreateEmployeeSerializer, UserSerializer
from geeran.accounts.services import create_employee
from geeran.accounts.viewsets import ApiViewSet


class UserViewSet(ApiViewSet[User]):
    queryset = User.objects.all()
    serializer_class = UserSerializer
    roles = {"create": STAFF}

    @extend_schema(request=CreateEmployeeSerializer, responses={201: UserSerializer})
    def create(self, request: Request) -> Response:
        body = self.validate_body(CreateEmployeeSerializer)
        return self.build_created_response(lambda: create_employee(**body))
