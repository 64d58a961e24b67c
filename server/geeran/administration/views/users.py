from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.models import Role, User
from geeran.accounts.permissions import STAFF
from geeran.accounts.serializers import CreateEmployeeSerializer, UserSerializer
from geeran.accounts.services import create_employee
from geeran.accounts.viewsets import ApiViewSet
from geeran.administration.selectors import list_people, search_people
from geeran.administration.serializers.users import PersonQuerySerializer, PersonSerializer
from geeran.administration.services.users import disable_user, enable_user
from geeran.notifications.services import publish_change


class UserViewSet(ApiViewSet[User]):
    queryset = User.objects.none()
    serializer_class = PersonSerializer
    roles = dict.fromkeys(["list", "create", "disable", "enable"], STAFF)

    def get_queryset(self) -> QuerySet[User]:
        return list_people()

    @extend_schema(parameters=[PersonQuerySerializer])
    def list(self, request: Request) -> Response:
        """By name. `search` matches the name, phone and e-mail address."""
        query = self.validate_query(PersonQuerySerializer)
        people = search_people(query.pop("search"))
        return self.build_page_response(people.filter(**query))

    @extend_schema(request=CreateEmployeeSerializer, responses={201: UserSerializer})
    def create(self, request: Request) -> Response:
        body = self.validate_body(CreateEmployeeSerializer)
        response = self.build_created_response(lambda: create_employee(**body))
        publish_change("users", roles=[Role.STAFF])
        return response

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def disable(self, request: Request, pk: str) -> Response:
        disable_user(user_id=self.get_object().id)
        return self.build_response(self.get_object())

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def enable(self, request: Request, pk: str) -> Response:
        enable_user(user_id=self.get_object().id)
        return self.build_response(self.get_object())
