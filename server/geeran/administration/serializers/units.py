from rest_framework import serializers

from geeran.accounts.models import UserStatus
from geeran.common import fields
from geeran.common.serializers import Serializer
from geeran.units.serializers import UnitSerializer


class UnitOwnerSerializer(Serializer):
    id = serializers.UUIDField(source="user.id")
    fullName = serializers.CharField(source="user.full_name")
    phone = serializers.CharField(source="user.phone")
    status = serializers.ChoiceField(UserStatus.choices, source="user.status")
    since = fields.InstantField(source="created_at")


class UnitTenantSerializer(Serializer):
    """Has no pass ID, because a pass ID opens the gate."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    phone = serializers.CharField()
    leaseStart = fields.DateField(source="lease_start")
    leaseEnd = fields.DateField(source="lease_end")


class ManagedUnitSerializer(UnitSerializer):
    contactName = serializers.CharField(source="contact_name")
    contactPhone = serializers.CharField(source="contact_phone")
    owners = UnitOwnerSerializer(source="ownerships", many=True)
    tenants = UnitTenantSerializer(many=True)
