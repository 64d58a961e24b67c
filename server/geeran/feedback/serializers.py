from rest_framework import serializers

from geeran.common import fields
from geeran.common.serializers import SearchQuerySerializer, Serializer
from geeran.feedback.models import Feedback, FeedbackStatus, FeedbackType

MAX_TEXT_LENGTH = 2000


class ReplySerializer(Serializer):
    id = serializers.UUIDField()
    authorId = serializers.UUIDField(source="author_id", allow_null=True)
    authorName = serializers.CharField(source="author.full_name", allow_null=True)
    text = serializers.CharField()
    at = fields.InstantField(source="created_at")


class FeedbackSerializer(Serializer):
    id = serializers.UUIDField()
    ownerId = serializers.UUIDField(source="owner_id")
    ownerName = serializers.CharField(source="owner.full_name")
    ownerPhone = serializers.CharField(source="owner.phone")
    unitLabels = serializers.SerializerMethodField("get_unit_labels")
    type = serializers.ChoiceField(FeedbackType.choices)
    subject = serializers.CharField()
    body = serializers.CharField()
    photoKey = serializers.UUIDField(source="photo_key", allow_null=True)
    status = serializers.ChoiceField(FeedbackStatus.choices)
    replies = ReplySerializer(many=True)
    createdAt = fields.InstantField(source="created_at")
    updatedAt = fields.InstantField(source="updated_at")

    def get_unit_labels(self, feedback: Feedback) -> list[str]:
        return [ownership.unit.label for ownership in feedback.owner.ownerships.all()]


class FeedbackQuerySerializer(SearchQuerySerializer):
    status = serializers.ChoiceField(FeedbackStatus.choices, required=False)


class CreateFeedbackSerializer(Serializer):
    type = serializers.ChoiceField(FeedbackType.choices, source="feedback_type")
    subject = fields.LineField(max_length=120)
    body = fields.TextField(max_length=MAX_TEXT_LENGTH)
    photoKey = serializers.UUIDField(source="photo_key", allow_null=True, required=False)


class CreateReplySerializer(Serializer):
    text = fields.TextField(max_length=MAX_TEXT_LENGTH)
