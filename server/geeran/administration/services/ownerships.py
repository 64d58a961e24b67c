"""Ends an ownership. The preview and the change read the same querysets, so they cannot disagree."""

from dataclasses import dataclass

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from geeran.accounts.models import Role, User
from geeran.common.compound_time import get_compound_today
from geeran.facilities.models import Booking, BookingStatus
from geeran.gate.models import GatePass, PassKind, PassStatus, Tenant
from geeran.maintenance.models import UNAPPROVED_STATUSES, MaintenanceRequest
from geeran.maintenance.services import cancel_unapproved_requests
from geeran.notifications.models import NotificationKind
from geeran.notifications.services import notify_users, publish_change
from geeran.rentals.models import RentalListing
from geeran.rentals.services import delete_listing
from geeran.units.models import Ownership, Unit
from geeran.units.selectors import list_owner_ids

CHANGED_RESOURCES = [
    "me",
    "users",
    "units",
    "registrations",
    "passes",
    "tenants",
    "gate-events",
    "bookings",
    "facilities",
    "maintenance-requests",
]


@dataclass
class OwnershipEffects:
    ownership: Ownership
    # The remaining owner who takes over `tenants`. Without one, they are ended.
    successor: User | None
    permits: QuerySet[GatePass]
    listings: QuerySet[RentalListing]
    tenants: QuerySet[Tenant]
    bookings: QuerySet[Booking]
    requests: QuerySet[MaintenanceRequest]

    @property
    def current_tenants(self) -> QuerySet[Tenant]:
        return self.tenants.filter(lease_end__gte=get_compound_today())

    @property
    def has_contact(self) -> bool:
        return bool(self.ownership.unit.contact_name or self.ownership.unit.contact_phone)


def find_successor(ownership: Ownership) -> User | None:
    co_owners = User.objects.filter(ownerships__unit=ownership.unit).exclude(id=ownership.user_id)
    # An approved co-owner is preferred, because a disabled one's passes scan as revoked.
    return min(co_owners.order_by("ownerships__created_at"), key=lambda owner: not owner.is_approved, default=None)


def find_ownership_effects(ownership: Ownership) -> OwnershipEffects:
    unit, owner, now = ownership.unit, ownership.user, timezone.now()
    successor = find_successor(ownership)
    bookings = unit.bookings.filter(status=BookingStatus.CONFIRMED, starts_at__gt=now)
    requests = unit.maintenance_requests.filter(status__in=UNAPPROVED_STATUSES)
    return OwnershipEffects(
        ownership=ownership,
        successor=successor,
        permits=unit.passes.filter(issuer=owner, kind=PassKind.VISITOR, status=PassStatus.ACTIVE, valid_to__gt=now),
        listings=unit.listings.filter(owner=owner),
        tenants=unit.tenants.filter(gate_pass__issuer=owner),
        bookings=bookings.none() if successor else bookings,
        requests=requests.none() if successor else requests,
    )


@transaction.atomic
def end_ownership(*, ownership: Ownership) -> None:
    # Every owner write to the unit takes this lock, so none can add a record after the effects are read.
    unit = Unit.objects.select_for_update(no_key=True).get(id=ownership.unit_id)
    effects = find_ownership_effects(get_object_or_404(Ownership, id=ownership.id))
    owner_ids = list_owner_ids(unit.id)
    ownership.delete()

    unit.passes.filter(issuer_id=ownership.user_id, kind=PassKind.OWNER).update(status=PassStatus.REVOKED)
    effects.permits.update(status=PassStatus.REVOKED)
    for listing in effects.listings:
        delete_listing(listing_id=listing.id)
    Unit.objects.filter(id=unit.id).update(contact_name="", contact_phone="")

    tenant_passes = GatePass.objects.filter(tenant__in=effects.tenants)
    if effects.successor:
        tenant_passes.update(issuer=effects.successor)
    else:
        tenant_passes.update(status=PassStatus.REVOKED)
        effects.tenants.delete()
        effects.bookings.update(status=BookingStatus.CANCELLED)
        cancel_unapproved_requests(requests=MaintenanceRequest.objects.filter(unit_id=unit.id))
    notify_users(
        user_ids=[ownership.user_id],
        kind=NotificationKind.OWNERSHIP_ENDED,
        record_id=unit.id,
        parameters={"unit": unit.label},
    )
    publish_change(*CHANGED_RESOURCES, user_ids=owner_ids, roles=[Role.STAFF])
