from typing import Any

from rest_framework import serializers

from geeran.accounts.models import Language
from geeran.common import fields
from geeran.common.serializers import Serializer
from geeran.notifications.models import NotificationKind, Platform
from geeran.notifications.texts import render_text


class InboxQuerySerializer(Serializer):
    language = serializers.ChoiceField(Language.choices, required=False, help_text="The account's language by default.")


class NotificationSerializer(Serializer):
    """The title and body are in the requested language."""

    id = serializers.UUIDField()
    kind = serializers.ChoiceField(NotificationKind.choices)
    recordId = serializers.CharField(source="record_id")
    title = serializers.SerializerMethodField()
    body = serializers.SerializerMethodField()
    isRead = serializers.BooleanField(source="is_read")
    createdAt = fields.InstantField(source="created_at")

    def get_title(self, notification: Any) -> str:
        return render_text(notification, notification.language).title

    def get_body(self, notification: Any) -> str:
        return render_text(notification, notification.language).body


class NotificationSettingsSerializer(Serializer):
    mutedKinds = serializers.ListField(
        source="muted_kinds", child=serializers.ChoiceField(NotificationKind.choices), max_length=len(NotificationKind)
    )


class DeviceSerializer(Serializer):
    platform = serializers.ChoiceField(Platform.choices)
    pushHandle = serializers.RegexField(r"^[!-~]+$", source="push_handle", max_length=1024)
