from rest_framework import serializers

from geeran.common import fields
from geeran.common.serializers import SearchQuerySerializer, Serializer
from geeran.units.models import RegistrationStatus


class UnitSerializer(Serializer):
    id = serializers.UUIDField()
    building = serializers.CharField()
    number = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]


class UnitQuerySerializer(Serializer):
    unitId = serializers.UUIDField(source="unit_id", required=False)


class ClaimedUnitSerializer(Serializer):
    id = serializers.UUIDField()
    contactName = serializers.CharField(source="contact_name")
    contactPhone = serializers.CharField(source="contact_phone")


class RegistrationSerializer(Serializer):
    id = serializers.UUIDField()
    fullName = serializers.CharField(source="user.full_name")
    phone = serializers.CharField(source="user.phone")
    building = serializers.CharField()
    unitNumber = serializers.CharField(source="unit_number")
    unitLabel = serializers.CharField(source="unit_label")
    status = serializers.ChoiceField(RegistrationStatus.choices)
    rejectionReason = serializers.CharField(source="rejection_reason")
    createdAt = fields.InstantField(source="created_at")
    isUnitOnRecord = serializers.BooleanField(source="is_unit_on_record", required=False, help_text="Staff only.")
    isPhoneMatching = serializers.BooleanField(source="is_phone_matching", required=False, help_text="Staff only.")
    unit = ClaimedUnitSerializer(
        required=False, allow_null=True, help_text="Null unless the caller is staff and the unit is on record."
    )
    ownerNames = serializers.ListField(
        source="owner_names", child=serializers.CharField(), required=False, help_text="Staff only."
    )


class RegistrationQuerySerializer(SearchQuerySerializer):
    status = serializers.ChoiceField(RegistrationStatus.choices, required=False)


class CreateRegistrationSerializer(Serializer):
    fullName = fields.FullNameField(source="full_name")
    phone = fields.PhoneField()
    building = fields.UnitLabelField()
    unitNumber = fields.UnitLabelField(source="unit_number")


class CreateUnitSerializer(Serializer):
    building = fields.UnitLabelField()
    number = fields.UnitLabelField()


class UpdateUnitSerializer(CreateUnitSerializer):
    contactName = fields.LineField(source="contact_name", max_length=100, allow_blank=True)
    contactPhone = fields.PhoneField(source="contact_phone", allow_blank=True)
