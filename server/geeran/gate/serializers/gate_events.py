from typing import Any

from rest_framework import serializers

from geeran.common import fields
from geeran.common.errors import RefusalError
from geeran.common.serializers import SearchQuerySerializer, Serializer
from geeran.gate.models import Direction, PassStatus, ScanResult
from geeran.gate.reasons import GateReason
from geeran.gate.serializers.scans import GateEventSerializer


class PassStateSerializer(Serializer):
    """The current state of an event's pass, without its ID."""

    status = serializers.ChoiceField(PassStatus.choices, source="current_status")
    validTo = fields.InstantField(source="valid_to", allow_null=True)
    isInside = serializers.BooleanField(source="is_inside")
    isOverstaying = serializers.BooleanField(source="is_overstaying")


class GuardLogEntrySerializer(GateEventSerializer):
    manualReason = serializers.CharField(source="manual_reason", required=False, allow_null=True)
    isInsideWithoutPass = serializers.BooleanField(
        source="is_inside_without_pass", required=False, help_text="True for a manual entry that awaits its exit."
    )


class GateLogEntrySerializer(GuardLogEntrySerializer):
    """A gate event. Only staff receive guardName and gatePass."""

    guardName = serializers.CharField(source="guard_name", required=False)
    gatePass = PassStateSerializer(source="gate_pass", required=False, allow_null=True)


class GateLogQuerySerializer(SearchQuerySerializer):
    dateFrom = fields.DateField(source="date_from", required=False)
    dateTo = fields.DateField(source="date_to", required=False)
    unitId = serializers.UUIDField(source="unit_id", required=False)
    guardId = serializers.UUIDField(source="guard_id", required=False)
    direction = serializers.ChoiceField(Direction.choices, required=False)
    result = serializers.ChoiceField(ScanResult.choices, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "date_from" in attrs and "date_to" in attrs and attrs["date_to"] < attrs["date_from"]:
            raise RefusalError(GateReason.DATES_REVERSED, field="dateTo")
        return attrs


class CreateManualEntrySerializer(Serializer):
    holderName = fields.FullNameField(source="holder_name")
    building = fields.UnitLabelField()
    unitNumber = fields.UnitLabelField(source="unit_number")
    manualReason = fields.LineField(source="manual_reason", max_length=200)
