from rest_framework import serializers

from geeran.common import fields
from geeran.common.serializers import Serializer
from geeran.gate.serializers.passes import GatePassSerializer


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
