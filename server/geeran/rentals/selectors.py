from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet, Subquery

from geeran.accounts.models import Role, User, UserStatus
from geeran.rentals.models import ListingStatus, RentalListing
from geeran.units.selectors import filter_by_owner


def list_by_status(status: str) -> QuerySet[RentalListing]:
    """Omits the listings of owners who are not approved, so enabling an owner shows theirs again."""
    return RentalListing.objects.filter(status=status, owner__status=UserStatus.APPROVED)


def list_own_listings(user: User) -> QuerySet[RentalListing]:
    return filter_by_owner(RentalListing.objects.all(), user)


def list_readable_listings(user: User) -> QuerySet[RentalListing]:
    """Staff read every listing. An owner reads the live ones and those of their own units."""
    if user.role == Role.STAFF:
        return RentalListing.objects.all()
    is_public = Q(status=ListingStatus.LIVE, owner__status=UserStatus.APPROVED)
    return RentalListing.objects.filter(is_public | Q(id__in=list_own_listings(user).values("id")))


def annotate_live_listing_id(listings: QuerySet[RentalListing]) -> QuerySet[RentalListing]:
    """Add the ID of the unit's other listing that is live, which keeps this one from going live."""
    live_listings = RentalListing.objects.filter(unit=OuterRef("unit"), status=ListingStatus.LIVE)
    return listings.annotate(live_listing_id=Subquery(live_listings.exclude(id=OuterRef("id")).values("id")))


def can_read_photo(*, user: User, photo_key: UUID) -> bool:
    return list_readable_listings(user).filter(photo_keys__contains=[photo_key]).exists()


def count_waiting_for_staff() -> int:
    return list_by_status(ListingStatus.PENDING).count()
