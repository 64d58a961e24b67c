from django.db.models import Exists, OuterRef, QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.permissions import OWNERS, STAFF
from geeran.accounts.viewsets import ApiViewSet
from geeran.announcements import services
from geeran.announcements.models import Announcement, ReadMark
from geeran.announcements.serializers import (
    AnnouncementSerializer,
    CreateAnnouncementSerializer,
    UpdateAnnouncementSerializer,
)


class AnnouncementViewSet(ApiViewSet[Announcement]):
    queryset = Announcement.objects.none()
    serializer_class = AnnouncementSerializer
    roles = {
        **dict.fromkeys(["list", "retrieve", "read"], OWNERS | STAFF),
        **dict.fromkeys(["create", "partial_update", "destroy"], STAFF),
    }

    def get_queryset(self) -> QuerySet[Announcement]:
        read_marks = ReadMark.objects.filter(user=self.user, announcement=OuterRef("id"))
        return Announcement.objects.annotate(is_read=Exists(read_marks))

    def list(self, request: Request) -> Response:
        """Pinned first, then newest first."""
        return self.build_page_response(self.get_queryset().order_by("-sort_key"))

    @extend_schema(request=CreateAnnouncementSerializer, responses={201: AnnouncementSerializer})
    def create(self, request: Request) -> Response:
        body = self.validate_body(CreateAnnouncementSerializer)
        return self.build_created_response(lambda: services.publish_announcement(**body))

    def retrieve(self, request: Request, pk: str) -> Response:
        return self.build_response(self.get_object())

    @extend_schema(request=UpdateAnnouncementSerializer)
    def partial_update(self, request: Request, pk: str) -> Response:
        services.update_announcement(announcement_id=pk, changes=self.validate_body(UpdateAnnouncementSerializer))
        return self.build_response(self.get_object())

    def destroy(self, request: Request, pk: str) -> Response:
        services.withdraw_announcement(announcement_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def read(self, request: Request, pk: str) -> Response:
        services.mark_read(user=self.user, announcement=self.get_object())
        return self.build_response(self.get_object())
