from rest_framework import serializers

from geeran.common import fields
from geeran.common.serializers import Serializer
from geeran.gate.models import (
    Direction,
    GatePass,
    PassKind,
    PassStatus,
    Relation,
)
from geeran.gate.payloads import build_payload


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


class MovementSerializer(Serializer):
    """A recorded entry or exit, as the unit's owners see it."""

    id = serializers.UUIDField()
    at = fields.InstantField(source="created_at")
    direction = serializers.ChoiceField(Direction.choices, allow_null=True)
