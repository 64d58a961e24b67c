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


class OwnershipEffectsSerializer(Serializer):
    """What ending an ownership would revoke, remove and cancel."""

    ownerName = serializers.CharField(source="ownership.user.full_name")
    unitLabel = serializers.CharField(source="ownership.unit.label")
    successorName = serializers.CharField(
        source="successor.full_name", allow_null=True, help_text="The remaining owner who takes over the tenants."
    )
    permitCount = serializers.IntegerField(source="permits.count")
    listingCount = serializers.IntegerField(source="listings.count")
    tenantCount = serializers.IntegerField(source="current_tenants.count")
    bookingCount = serializers.IntegerField(source="bookings.count")
    requestCount = serializers.IntegerField(source="requests.count")
    hasContact = serializers.BooleanField(source="has_contact")
