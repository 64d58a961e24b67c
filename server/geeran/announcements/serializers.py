from rest_framework import serializers

from geeran.announcements.models import AnnouncementType
from geeran.common import fields
from geeran.common.serializers import Serializer


class AnnouncementSerializer(Serializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(AnnouncementType.choices)
    title = serializers.CharField()
    body = serializers.CharField()
    eventAt = fields.InstantField(source="event_at", allow_null=True)
    place = serializers.CharField(allow_null=True)
    pinned = serializers.BooleanField()
    publishedAt = fields.InstantField(source="created_at")
    isRead = serializers.SerializerMethodField("get_is_read")

    def get_is_read(self, announcement: object) -> bool:
        # A new announcement has no annotation, and no reader yet.
        return getattr(announcement, "is_read", False)


class UpdateAnnouncementSerializer(Serializer):
    """The type is fixed, because an alert is pushed only when it is published."""

    title = fields.LineField(max_length=120)
    body = fields.TextField(max_length=4000)
    eventAt = fields.InstantField(source="event_at", required=False, allow_null=True)
    place = fields.LineField(max_length=120, required=False, allow_null=True, allow_blank=True)
    pinned = serializers.BooleanField(required=False)


class CreateAnnouncementSerializer(UpdateAnnouncementSerializer):
    type = serializers.ChoiceField(AnnouncementType.choices)
