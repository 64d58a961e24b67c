from typing import Any

from rest_framework import serializers

from geeran.common import fields
from geeran.common.serializers import Serializer
from geeran.gate.models import (
    DenialReason,
    Direction,
    PassKind,
    Relation,
    ScanMethod,
    ScanResult,
)
from geeran.gate.payloads import PASS_ID_LENGTH
from geeran.gate.serializers.passes import MovementSerializer


class GateEventSerializer(MovementSerializer):
    """Has no pass ID, because a pass ID opens the gate. The holder's fields are null for an invalid code."""

    method = serializers.ChoiceField(ScanMethod.choices)
    result = serializers.ChoiceField(ScanResult.choices)
    reason = serializers.ChoiceField(DenialReason.choices, allow_null=True)
    holderName = serializers.CharField(source="holder_name", allow_null=True)
    holderKind = serializers.ChoiceField(PassKind.choices, source="holder_kind", allow_null=True)
    partySize = serializers.IntegerField(source="party_size", allow_null=True)
    unitLabel = serializers.CharField(source="unit.label", allow_null=True)


class ScanSerializer(GateEventSerializer):
    relation = serializers.ChoiceField(Relation.choices, source="gate_pass.relation", allow_null=True)
    validFrom = fields.InstantField(source="gate_pass.valid_from", allow_null=True)
    validTo = fields.InstantField(source="gate_pass.valid_to", allow_null=True)
    multiEntry = serializers.BooleanField(source="gate_pass.multi_entry", allow_null=True)
    lastEntryAt = fields.InstantField(source="gate_pass.last_entry_at", allow_null=True)
    isInside = serializers.BooleanField(
        source="gate_pass.is_inside", allow_null=True, help_text="True for a visitor or tenant who awaits an exit."
    )
    canRecordEntry = serializers.BooleanField(source="can_record_entry")
    canRecordExit = serializers.BooleanField(source="can_record_exit")


class CreateScanSerializer(Serializer):
    # The limit is the capacity of a QR code: any code that a camera reads gets a red result, not an error.
    payload = serializers.CharField(required=False, max_length=7089)
    passId = fields.NumericCodeField(source="typed_id", length=PASS_ID_LENGTH, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs) != 1:
            raise serializers.ValidationError({"payload": "Send exactly one of payload and passId."})
        return attrs


class RecordDirectionSerializer(Serializer):
    direction = serializers.ChoiceField(Direction.choices)
