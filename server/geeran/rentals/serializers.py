from decimal import Decimal

from rest_framework import serializers

from geeran.common import fields
from geeran.common.serializers import Serializer
from geeran.media.serializers import PhotoKeysField
from geeran.rentals.models import ListingStatus, RentalPeriod

MAX_BEDROOM_COUNT = 20
MAX_PHOTO_COUNT = 8


class BedroomsField(fields.IntegerField):
    def __init__(self, *, required: bool = True, source: str | None = None) -> None:
        super().__init__(min_value=0, max_value=MAX_BEDROOM_COUNT, required=required, source=source)


class ListingSerializer(Serializer):
    id = serializers.UUIDField()
    unitId = serializers.UUIDField(source="unit_id")
    unitLabel = serializers.CharField(source="unit.label")
    ownerId = serializers.UUIDField(source="owner_id")
    ownerName = serializers.CharField(source="owner.full_name")
    ownerPhone = serializers.CharField(source="owner.phone")
    bedrooms = serializers.IntegerField(help_text="0 is a studio.")
    price = fields.MoneyField()
    period = serializers.ChoiceField(RentalPeriod.choices)
    description = serializers.CharField()
    photoKeys = PhotoKeysField(source="photo_keys")
    status = serializers.ChoiceField(ListingStatus.choices)
    rejectionReason = serializers.CharField(source="rejection_reason")
    version = serializers.IntegerField()
    createdAt = fields.InstantField(source="created_at")
    liveListingId = serializers.UUIDField(
        source="live_listing_id",
        required=False,
        allow_null=True,
        help_text="Another listing of the unit that is live. Only routes with a listing's ID look it up.",
    )


class ListingDetailsSerializer(Serializer):
    bedrooms = BedroomsField()
    price = fields.MoneyField(min_value=Decimal("0.01"))
    period = serializers.ChoiceField(RentalPeriod.choices)
    description = fields.TextField(max_length=2000)
    photoKeys = PhotoKeysField(source="photo_keys", max_length=MAX_PHOTO_COUNT, required=False)


class UpdateListingSerializer(ListingDetailsSerializer):
    version = fields.IntegerField(help_text="The version that the edit started from. A later one is not overwritten.")


class CreateListingSerializer(ListingDetailsSerializer):
    unitId = serializers.UUIDField(source="unit_id")


class ApproveListingSerializer(Serializer):
    version = fields.IntegerField(
        required=False, help_text="The version that staff saw, 1 by default. A later one is refused."
    )


class ListingQuerySerializer(Serializer):
    """Each source is a queryset lookup."""

    ownerId = serializers.UUIDField(
        source="owner_id", required=False, help_text="The caller's own ID lists all listings of the caller's units."
    )
    status = serializers.ChoiceField(
        ListingStatus.choices,
        required=False,
        help_text="For staff, live by default. Also filters the caller's own listings.",
    )
    bedrooms = BedroomsField(required=False)
    minBedrooms = BedroomsField(source="bedrooms__gte", required=False)
    period = serializers.ChoiceField(RentalPeriod.choices, required=False, help_text="With a price, month by default.")
    minPrice = fields.MoneyField(source="price__gte", required=False)
    maxPrice = fields.MoneyField(source="price__lte", required=False)
