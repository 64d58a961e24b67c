from django.db.models import QuerySet, Value
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.permissions import ALL_ROLES
from geeran.accounts.viewsets import ApiViewSet
from geeran.notifications.models import Device, Notification, NotificationSettings
from geeran.notifications.serializers import (
    DeviceSerializer,
    InboxQuerySerializer,
    NotificationSerializer,
    NotificationSettingsSerializer,
)
from geeran.notifications.services import register_device


class NotificationViewSet(ApiViewSet[Notification]):
    queryset = Notification.objects.none()
    serializer_class = NotificationSerializer
    roles = dict.fromkeys(["list", "read", "read_all"], ALL_ROLES)

    def get_queryset(self) -> QuerySet[Notification]:
        language = self.validate_query(InboxQuerySerializer).get("language", self.user.language)
        return self.user.notifications.annotate(language=Value(language))

    @extend_schema(parameters=[InboxQuerySerializer])
    def list(self, request: Request) -> Response:
        return self.build_page_response(self.get_queryset().order_by("-created_at"))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def read(self, request: Request, pk: str) -> Response:
        self.get_queryset().filter(id=pk).update(is_read=True)
        return self.build_response(self.get_object())

    @extend_schema(request=None, responses={204: None})
    @action(detail=False, methods=["post"], url_path="read-all")
    def read_all(self, request: Request) -> Response:
        self.get_queryset().filter(is_read=False).update(is_read=True)
        return Response(status=status.HTTP_204_NO_CONTENT)


class NotificationSettingsViewSet(ApiViewSet[NotificationSettings]):
    serializer_class = NotificationSettingsSerializer
    roles = dict.fromkeys(["retrieve", "update"], ALL_ROLES)

    def retrieve(self, request: Request) -> Response:
        return self.build_response(
            NotificationSettings.objects.filter(user=self.user).first() or NotificationSettings()
        )

    def update(self, request: Request) -> Response:
        body = self.validate_body(NotificationSettingsSerializer)
        return self.build_response(NotificationSettings.objects.update_or_create(user=self.user, defaults=body)[0])


class DeviceViewSet(ApiViewSet[Device]):
    serializer_class = DeviceSerializer
    roles = {"create": ALL_ROLES}
    # The decision on a registration is pushed.
    unapproved_actions = {"create"}

    def create(self, request: Request) -> Response:
        body = self.validate_body(DeviceSerializer)
        register_device(session=self.session, **body)
        return Response(self.get_serializer(body).data, status=status.HTTP_201_CREATED)
