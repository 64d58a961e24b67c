from django.db.models import QuerySet
from django.utils import timezone
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from geeran.accounts.models import Role
from geeran.accounts.permissions import OWNERS, STAFF
from geeran.accounts.viewsets import ApiViewSet
from geeran.common.errors import RefusalError
from geeran.facilities import selectors, serializers
from geeran.facilities.models import WEEKLY_BOOKING_LIMIT, Booking, Facility
from geeran.facilities.services.bookings import cancel_booking, create_booking
from geeran.facilities.services.facilities import close_facility, create_facility, remove_closure, update_facility
from geeran.units.reasons import UnitReason
from geeran.units.selectors import filter_by_owner, list_owned_units


class FacilityViewSet(ApiViewSet[Facility]):
    queryset = Facility.objects.none()
    serializer_class = serializers.FacilitySerializer
    roles = {
        **dict.fromkeys(["list", "retrieve", "slots"], OWNERS | STAFF),
        **dict.fromkeys(["create", "partial_update", "affected_bookings", "closures", "destroy_closure"], STAFF),
    }

    def get_queryset(self) -> QuerySet[Facility]:
        # Slots look up the closures of their own date.
        facilities = Facility.objects.all() if self.action == "slots" else selectors.list_facilities()
        return facilities if self.user.role == Role.STAFF else facilities.filter(active=True)

    def list(self, request: Request) -> Response:
        return self.build_page_response(self.get_queryset().order_by("created_at"))

    @extend_schema(request=serializers.CreateFacilitySerializer, responses={201: serializers.FacilitySerializer})
    def create(self, request: Request) -> Response:
        body = self.validate_body(serializers.CreateFacilitySerializer)
        return self.build_created_response(lambda: create_facility(**body))

    def retrieve(self, request: Request, pk: str) -> Response:
        return self.build_response(self.get_object())

    @extend_schema(request=serializers.UpdateFacilitySerializer)
    def partial_update(self, request: Request, pk: str) -> Response:
        update_facility(facility_id=pk, **self.validate_body(serializers.UpdateFacilitySerializer))
        return self.build_response(self.get_object())

    @extend_schema(parameters=[serializers.SlotQuerySerializer])
    @action(detail=True, serializer_class=serializers.DaySlotsSerializer)
    def slots(self, request: Request, pk: str) -> Response:
        query = self.validate_query(serializers.SlotQuerySerializer)
        facility = self.get_object()
        booking_count = 0
        if unit_id := query.get("unit_id"):
            if not list_owned_units(self.user).filter(id=unit_id).exists():
                raise RefusalError(UnitReason.UNIT_NOT_OWNED, field="unitId")
            booking_count = selectors.count_weekly_bookings(facility=facility, unit_id=unit_id, day=query["date"])
        return self.build_response(
            {
                "results": selectors.list_slot_states(facility, query["date"]),
                "weekly_booking_limit": WEEKLY_BOOKING_LIMIT,
                "weekly_booking_count": booking_count,
            }
        )

    @extend_schema(parameters=[serializers.AffectedBookingsQuerySerializer])
    @action(detail=True, url_path="affected-bookings", serializer_class=serializers.AffectedBookingsSerializer)
    def affected_bookings(self, request: Request, pk: str) -> Response:
        """Counts the future bookings that new hours, a deactivation or a closure would cancel."""
        query = self.validate_query(serializers.AffectedBookingsQuerySerializer)
        return self.build_response({"count": selectors.count_affected_bookings(self.get_object(), **query)})

    @extend_schema(request=serializers.CreateClosureSerializer, responses={201: serializers.FacilitySerializer})
    @action(detail=True, methods=["post"])
    def closures(self, request: Request, pk: str) -> Response:
        body = self.validate_body(serializers.CreateClosureSerializer)

        def add_closure() -> Facility:
            close_facility(facility_id=pk, **body)
            return self.get_object()

        return self.build_created_response(add_closure)

    @extend_schema(parameters=[OpenApiParameter("closure_id", str, OpenApiParameter.PATH)])
    @action(detail=True, methods=["delete"], url_path=f"closures/(?P<closure_id>{ApiViewSet.lookup_value_regex})")
    def destroy_closure(self, request: Request, pk: str, closure_id: str) -> Response:
        remove_closure(facility_id=pk, closure_id=closure_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class BookingViewSet(ApiViewSet[Booking]):
    queryset = Booking.objects.none()
    serializer_class = serializers.BookingSerializer
    roles = {"create": OWNERS, **dict.fromkeys(["list", "retrieve", "cancel"], OWNERS | STAFF)}

    def get_queryset(self) -> QuerySet[Booking]:
        bookings = Booking.objects.select_related("facility", "unit", "owner")
        return bookings if self.user.role == Role.STAFF else filter_by_owner(bookings, self.user)

    @extend_schema(parameters=[serializers.BookingQuerySerializer])
    def list(self, request: Request) -> Response:
        """Upcoming bookings are listed soonest first, confirmed before cancelled; any other list is latest first."""
        query = self.validate_query(serializers.BookingQuerySerializer)
        period = query.pop("period", None)
        bookings = self.get_queryset().filter(**query)
        if period == "upcoming":
            return self.build_page_response(selectors.list_upcoming_bookings(bookings))
        if period == "past":
            bookings = bookings.filter(ends_at__lte=timezone.now())
        return self.build_page_response(bookings.order_by("-starts_at", "id"))

    @extend_schema(request=serializers.CreateBookingSerializer, responses={201: serializers.BookingSerializer})
    def create(self, request: Request) -> Response:
        body = self.validate_body(serializers.CreateBookingSerializer)
        return self.build_created_response(lambda: create_booking(owner=self.user, **body))

    def retrieve(self, request: Request, pk: str) -> Response:
        return self.build_response(self.get_object())

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def cancel(self, request: Request, pk: str) -> Response:
        cancel_booking(actor=self.user, booking=self.get_object())
        return self.build_response(self.get_object())
