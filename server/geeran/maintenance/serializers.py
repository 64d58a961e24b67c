from decimal import Decimal

from rest_framework import serializers

from geeran.common import fields
from geeran.common.serializers import SearchQuerySerializer, Serializer
from geeran.maintenance.models import MaintenanceCategory, MaintenanceStatus
from geeran.media.serializers import PhotoKeysField
from geeran.units.serializers import UnitQuerySerializer

CURRENCY = "EGP"


class StatusChangeSerializer(Serializer):
    status = serializers.ChoiceField(MaintenanceStatus.choices)
    at = fields.InstantField(source="created_at")
    actorName = serializers.CharField(source="actor.full_name", allow_null=True)
    cost = fields.MoneyField(allow_null=True)
    comment = serializers.CharField(help_text="What a quote covers, or why the request was cancelled.")


class StaffNoteSerializer(Serializer):
    id = serializers.UUIDField()
    authorId = serializers.UUIDField(source="author_id", allow_null=True)
    authorName = serializers.CharField(source="author.full_name", allow_null=True)
    text = serializers.CharField()
    at = fields.InstantField(source="created_at")


class MaintenanceRequestSerializer(Serializer):
    id = serializers.UUIDField()
    unitId = serializers.UUIDField(source="unit_id")
    unitLabel = serializers.CharField(source="unit.label")
    ownerId = serializers.UUIDField(source="owner_id", allow_null=True)
    ownerName = serializers.CharField(source="owner_name", required=False, allow_null=True, help_text="Staff only.")
    ownerPhone = serializers.CharField(source="owner_phone", required=False, allow_null=True, help_text="Staff only.")
    category = serializers.ChoiceField(MaintenanceCategory.choices)
    description = serializers.CharField()
    photoKeys = PhotoKeysField(source="photo_keys")
    preferredDate = fields.DateField(source="preferred_date")
    status = serializers.ChoiceField(MaintenanceStatus.choices)
    assigneeName = serializers.CharField(source="assignee_name")
    cost = fields.MoneyField(allow_null=True)
    currency = serializers.CharField(default=CURRENCY)
    timeline = StatusChangeSerializer(many=True)
    staffNotes = StaffNoteSerializer(source="staff_notes", many=True)
    createdAt = fields.InstantField(source="created_at")
    updatedAt = fields.InstantField(source="updated_at")


class MaintenanceQuerySerializer(SearchQuerySerializer, UnitQuerySerializer):
    status = serializers.ChoiceField(
        [*MaintenanceStatus.values, "open"], required=False, help_text="open means any status that can still change."
    )


class CreateMaintenanceSerializer(Serializer):
    unitId = serializers.UUIDField(source="unit_id")
    category = serializers.ChoiceField(MaintenanceCategory.choices)
    description = fields.TextField(min_length=10, max_length=1000)
    photoKeys = PhotoKeysField(source="photo_keys", max_length=5, default=list)
    preferredDate = fields.DateField(source="preferred_date")


class AssignmentSerializer(Serializer):
    assigneeName = fields.FullNameField(source="assignee_name")


class QuoteSerializer(Serializer):
    cost = fields.MoneyField(min_value=Decimal("0.01"))
    comment = fields.TextField(max_length=500, allow_blank=True, default="")


class QuoteAcceptanceSerializer(Serializer):
    cost = fields.MoneyField(help_text="The cost that the owner saw.")


class MaintenanceCancellationSerializer(Serializer):
    reason = fields.TextField(max_length=500, allow_blank=True, default="", help_text="Required of staff.")


class CreateStaffNoteSerializer(Serializer):
    text = fields.TextField(max_length=1000)
