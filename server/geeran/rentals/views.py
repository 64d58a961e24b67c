from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.models import Role
from geeran.accounts.permissions import OWNERS, STAFF
from geeran.accounts.viewsets import ApiViewSet
from geeran.common.serializers import RejectionSerializer
from geeran.rentals import selectors, serializers, services
from geeran.rentals.models import ListingStatus, RentalListing, RentalPeriod


class ListingViewSet(ApiViewSet[RentalListing]):
    queryset = RentalListing.objects.none()
    serializer_class = serializers.ListingSerializer
    roles = {
        **dict.fromkeys(["list", "retrieve"], OWNERS | STAFF),
        **dict.fromkeys(["create", "partial_update", "destroy", "pause", "resume"], OWNERS),
        **dict.fromkeys(["approve", "reject"], STAFF),
    }

    def get_queryset(self) -> QuerySet[RentalListing]:
        listings = selectors.list_readable_listings(self.user).select_related("unit", "owner")
        return selectors.annotate_live_listing_id(listings)

    def get_own_listing_id(self) -> UUID:
        return get_object_or_404(selectors.list_own_listings(self.user), id=self.kwargs["pk"]).id

    @extend_schema(parameters=[serializers.ListingQuerySerializer])
    def list(self, request: Request) -> Response:
        """Staff's pending listings are listed oldest first, as a queue; any other list is newest first."""
        lookups = self.validate_query(serializers.ListingQuerySerializer)
        if lookups.keys() & {"price__gte", "price__lte"}:
            lookups.setdefault("period", RentalPeriod.MONTH)
        listed_status = lookups.get("status") if self.user.role == Role.STAFF else None

        if lookups.get("owner_id") == self.user.id:
            del lookups["owner_id"]
            listings = selectors.list_own_listings(self.user)
        else:
            listings = selectors.list_by_status(listed_status or ListingStatus.LIVE)
        ordering = "created_at" if listed_status == ListingStatus.PENDING else "-created_at"
        return self.build_page_response(listings.filter(**lookups).select_related("unit", "owner").order_by(ordering))

    @extend_schema(request=serializers.CreateListingSerializer, responses={201: serializers.ListingSerializer})
    def create(self, request: Request) -> Response:
        body = self.validate_body(serializers.CreateListingSerializer)
        return self.build_created_response(lambda: services.create_listing(owner=self.user, **body))

    def retrieve(self, request: Request, pk: str) -> Response:
        return self.build_response(self.get_object())

    @extend_schema(request=serializers.UpdateListingSerializer)
    def partial_update(self, request: Request, pk: str) -> Response:
        changes = self.validate_body(serializers.UpdateListingSerializer)
        services.update_listing(editor=self.user, listing_id=self.get_own_listing_id(), **changes)
        return self.build_response(self.get_object())

    def destroy(self, request: Request, pk: str) -> Response:
        services.delete_listing(listing_id=self.get_own_listing_id())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def pause(self, request: Request, pk: str) -> Response:
        services.pause_listing(listing_id=self.get_own_listing_id())
        return self.build_response(self.get_object())

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def resume(self, request: Request, pk: str) -> Response:
        services.resume_listing(listing_id=self.get_own_listing_id())
        return self.build_response(self.get_object())

    @extend_schema(request=serializers.ApproveListingSerializer)
    @action(detail=True, methods=["post"])
    def approve(self, request: Request, pk: str) -> Response:
        services.approve_listing(listing_id=UUID(pk), **self.validate_body(serializers.ApproveListingSerializer))
        return self.build_response(self.get_object())

    @extend_schema(request=RejectionSerializer)
    @action(detail=True, methods=["post"])
    def reject(self, request: Request, pk: str) -> Response:
        """Also takes down a live or paused listing."""
        services.reject_listing(listing_id=UUID(pk), **self.validate_body(RejectionSerializer))
        return self.build_response(self.get_object())
