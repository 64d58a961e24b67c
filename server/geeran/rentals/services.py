from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from geeran.accounts.models import Role, User
from geeran.common.errors import CommonReason, RefusalError
from geeran.media.services import attach_photos, delete_photos
from geeran.notifications.models import NotificationKind
from geeran.notifications.services import notify_users, publish_change
from geeran.rentals.models import FIRST_VERSION, ListingStatus, RentalListing
from geeran.rentals.reasons import RentalReason
from geeran.units.models import Unit
from geeran.units.selectors import list_owner_ids, lock_owned_unit


def lock_listing(listing_id: UUID, *allowed_statuses: ListingStatus) -> RentalListing:
    """Return the listing under its unit's lock, which serializes all changes to that unit's listings."""
    get_object_or_404(Unit.objects.select_for_update(no_key=True, of=["self"]), listings=listing_id)
    listing = get_object_or_404(RentalListing.objects.select_related("unit"), id=listing_id)
    if listing.status not in allowed_statuses:
        raise RefusalError(CommonReason.INVALID_TRANSITION)
    return listing


def publish_listing_change(listing: RentalListing, *, affects_browse: bool) -> None:
    roles = [Role.STAFF, Role.OWNER] if affects_browse else [Role.STAFF]
    publish_change("listings", "queue-counts", user_ids=list_owner_ids(listing.unit_id), roles=roles)


def save_with_status(listing: RentalListing, status: ListingStatus, *, rejection_reason: str = "") -> None:
    if status == ListingStatus.LIVE and listing.unit.listings.filter(status=ListingStatus.LIVE).exists():
        raise RefusalError(RentalReason.UNIT_ALREADY_LISTED)
    affects_browse = ListingStatus.LIVE in (listing.status, status)
    listing.status = status
    listing.rejection_reason = rejection_reason
    listing.save()
    publish_listing_change(listing, affects_browse=affects_browse)


def notify_decision(listing: RentalListing, kind: NotificationKind) -> None:
    notify_users(
        user_ids=list_owner_ids(listing.unit_id),
        kind=kind,
        record_id=listing.id,
        parameters={"unit": listing.unit.label},
    )


@transaction.atomic
def create_listing(*, owner: User, unit_id: UUID, photo_keys: Sequence[UUID] = (), **details: Any) -> RentalListing:
    unit = lock_owned_unit(user=owner, unit_id=unit_id)
    attach_photos(user=owner, keys=photo_keys)
    listing = RentalListing.objects.create(owner=owner, unit=unit, photo_keys=list(photo_keys), **details)
    publish_listing_change(listing, affects_browse=False)
    return listing


@transaction.atomic
def update_listing(*, editor: User, listing_id: UUID, version: int | None = None, **changes: Any) -> None:
    """Return the listing to review. Saving it unchanged does so only if it was rejected."""
    listing = lock_listing(listing_id, *ListingStatus)
    is_unchanged = all(getattr(listing, field_name) == value for field_name, value in changes.items())
    if is_unchanged and listing.status != ListingStatus.REJECTED:
        return
    # Checked second, so that the retry of an edit whose response was lost succeeds.
    if version not in (None, listing.version):
        raise RefusalError(RentalReason.LISTING_EDIT_CONFLICT)
    attach_photos(user=editor, keys=changes.get("photo_keys", listing.photo_keys), current_keys=listing.photo_keys)
    for field_name, value in changes.items():
        setattr(listing, field_name, value)
    listing.version += 1
    save_with_status(listing, ListingStatus.PENDING)


@transaction.atomic
def approve_listing(*, listing_id: UUID, version: int = FIRST_VERSION) -> None:
    listing = lock_listing(listing_id, ListingStatus.PENDING)
    if version != listing.version:
        raise RefusalError(RentalReason.LISTING_CHANGED)
    notify_decision(listing, NotificationKind.LISTING_APPROVED)
    save_with_status(listing, ListingStatus.LIVE)


@transaction.atomic
def reject_listing(*, listing_id: UUID, rejection_reason: str) -> None:
    """Reject a pending listing, or take down an approved one."""
    listing = lock_listing(listing_id, ListingStatus.PENDING, ListingStatus.LIVE, ListingStatus.PAUSED)
    notify_decision(listing, NotificationKind.LISTING_REJECTED)
    save_with_status(listing, ListingStatus.REJECTED, rejection_reason=rejection_reason)


@transaction.atomic
def pause_listing(*, listing_id: UUID) -> None:
    save_with_status(lock_listing(listing_id, ListingStatus.LIVE), ListingStatus.PAUSED)


@transaction.atomic
def resume_listing(*, listing_id: UUID) -> None:
    save_with_status(lock_listing(listing_id, ListingStatus.PAUSED), ListingStatus.LIVE)


@transaction.atomic
def delete_listing(*, listing_id: UUID) -> None:
    listing = lock_listing(listing_id, *ListingStatus)
    delete_photos(keys=listing.photo_keys)
    listing.delete()
    publish_listing_change(listing, affects_browse=listing.status == ListingStatus.LIVE)
