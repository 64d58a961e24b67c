import re
from typing import Any

from rest_framework import serializers

from geeran.common import fields
from geeran.common.normalization import normalize_numeric_code
from geeran.common.serializers import Serializer

SHORT_CODE = re.compile("[0-9]{3,5}")


class DialableNumberField(fields.PhoneField):
    """A phone number, or a short code of 3 to 5 digits."""

    def to_internal_value(self, data: Any) -> str:
        code = normalize_numeric_code(str(data))
        return code if SHORT_CODE.fullmatch(code) else super().to_internal_value(data)


class EmergencyContactSerializer(Serializer):
    id = serializers.UUIDField()
    label = serializers.CharField()  # type: ignore[assignment]
    number = serializers.CharField()
    order = serializers.IntegerField()
    isManagement = serializers.BooleanField(source="is_management")


class SaveEmergencyContactSerializer(Serializer):
    label = fields.LineField(min_length=2, max_length=60)  # type: ignore[assignment]
    number = DialableNumberField()
    order = fields.IntegerField(
        min_value=0, max_value=1000, required=False, help_text="The index to move to. A new contact goes last."
    )
    isManagement = serializers.BooleanField(source="is_management", required=False)
