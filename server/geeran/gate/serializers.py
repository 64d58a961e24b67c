from typing import Any

from rest_framework import serializers

from geeran.common import fields
from geeran.common.serializers import Serializer
from geeran.gate.models import (
    DenialReason,
    Direction,
    GatePass,
    PassKind,
    PassStatus,
    Relation,
    ScanMethod,
    ScanResult,
)
from geeran.gate.payloads import PASS_ID_LENGTH, build_payload


class OwnerCodeQuerySerializer(Serializer):
    unitId = serializers.UUIDField(source="unit_id")


class OwnerCodeSerializer(Serializer):
    payload = serializers.CharField()
    temporaryId = serializers.CharField(source="temporary_id")
    expiresInSeconds = serializers.IntegerField(source="expires_in_seconds")


class GatePassSerializer(Serializer):
    """A visitor permit or a tenant pass."""

    id = serializers.CharField()
    kind = serializers.ChoiceField(PassKind.choices)
    unitId = serializers.UUIDField(source="unit_id")
    unitLabel = serializers.CharField(source="unit.label")
    issuerId = serializers.UUIDField(source="issuer_id")
    holderName = serializers.CharField(source="holder_name")
    relation = serializers.ChoiceField(Relation.choices, allow_null=True)
    partySize = serializers.IntegerField(source="party_size")
    validFrom = fields.InstantField(source="valid_from")
    validTo = fields.InstantField(source="valid_to")
    multiEntry = serializers.BooleanField(source="multi_entry")
    status = serializers.ChoiceField(PassStatus.choices, source="current_status")
    lastEntryAt = fields.InstantField(source="last_entry_at", allow_null=True)
    isInside = serializers.BooleanField(source="is_inside")
    payload = serializers.SerializerMethodField()

    def get_payload(self, gate_pass: GatePass) -> str:
        assert gate_pass.valid_to is not None
        return build_payload(gate_pass, gate_pass.valid_to)


class CreatePermitSerializer(Serializer):
    unitId = serializers.UUIDField(source="unit_id")
    holderName = fields.FullNameField(source="holder_name")
    relation = serializers.ChoiceField(Relation.choices)
    partySize = fields.IntegerField(source="party_size", min_value=1, max_value=10)
    validFrom = fields.InstantField(source="valid_from")
    validTo = fields.InstantField(source="valid_to")
    multiEntry = serializers.BooleanField(source="multi_entry")


class TenantSerializer(Serializer):
    id = serializers.UUIDField()
    unitId = serializers.UUIDField(source="unit_id")
    name = serializers.CharField()
    phone = serializers.CharField()
    leaseStart = fields.DateField(source="lease_start")
    leaseEnd = fields.DateField(source="lease_end")
    passId = serializers.CharField(source="gate_pass_id")
    gatePass = GatePassSerializer(source="gate_pass")


class UpdateTenantSerializer(Serializer):
    name = fields.FullNameField()
    phone = fields.PhoneField()
    leaseStart = fields.DateField(source="lease_start")
    leaseEnd = fields.DateField(source="lease_end")


class CreateTenantSerializer(UpdateTenantSerializer):
    unitId = serializers.UUIDField(source="unit_id")


class MovementSerializer(Serializer):
    """A recorded entry or exit, as the unit's owners see it."""

    id = serializers.UUIDField()
    at = fields.InstantField(source="created_at")
    direction = serializers.ChoiceField(Direction.choices, allow_null=True)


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
