from rest_framework import serializers

from geeran.common import fields
from geeran.common.serializers import Serializer
from geeran.notifications.models import Notification, NotificationKind, Platform
from geeran.notifications.texts import render_text


class NotificationSerializer(Serializer):
    """The title and body are in the account's language."""

    id = serializers.UUIDField()
    kind = serializers.ChoiceField(NotificationKind.choices)
    recordId = serializers.CharField(source="record_id")
    title = serializers.SerializerMethodField()
    body = serializers.SerializerMethodField()
    isRead = serializers.BooleanField(source="is_read")
    createdAt = fields.InstantField(source="created_at")

    def get_title(self, notification: Notification) -> str:
        return render_text(notification, notification.user.language).title

    def get_body(self, notification: Notification) -> str:
        return render_text(notification, notification.user.language).body


class NotificationSettingsSerializer(Serializer):
    mutedKinds = serializers.ListField(
        source="muted_kinds", child=serializers.ChoiceField(NotificationKind.choices), max_length=len(NotificationKind)
    )


class DeviceSerializer(Serializer):
    platform = serializers.ChoiceField(Platform.choices)
    pushHandle = serializers.RegexField(r"^[!-~]+$", source="push_handle", max_length=1024)
