"""Deletes an account. Its row stays without personal data, because passes and gate events refer to it."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q

from geeran.accounts.models import Language, Role, User, UserStatus
from geeran.accounts.services import lock_user_for_deactivation
from geeran.administration.services.ownerships import end_ownership
from geeran.common.models import IdempotencyKey
from geeran.feedback.models import Reply
from geeran.gate.models import GateEvent, PassKind, ScanMethod
from geeran.maintenance.models import StaffNote, StatusChange
from geeran.maintenance.services import anonymize_requests, transfer_open_requests
from geeran.media.services import delete_photos
from geeran.notifications.models import Notification, NotificationKind, NotificationSettings
from geeran.notifications.services import publish_change
from geeran.rentals.models import RentalListing
from geeran.units.models import Unit

CHANGED_RESOURCES = ["me", "users", "units", "registrations", "feedback", "maintenance-requests", "queue-counts"]


def match_registered_units(user: User) -> Q:
    """Matches the units that `user` ever claimed, which includes those sold since."""
    addresses = user.registrations.values_list("building", "unit_number")
    return Q(*(Q(building=building, number=number) for building, number in addresses), pk__in=[], _connector=Q.OR)


def anonymize_gate_events(user: User) -> None:
    user.gate_events.update(guard_name="")
    owner_passes = user.issued_passes.filter(kind=PassKind.OWNER)
    GateEvent.objects.filter(gate_pass__in=owner_passes).update(holder_name=None)

    # A guard enters an owner by name when the owner has no phone at hand.
    units = user.ownerships.values("unit_id").union(Unit.objects.filter(match_registered_units(user)).values("id"))
    manual_entries = GateEvent.objects.filter(method=ScanMethod.MANUAL, unit__in=units, holder_name=user.full_name)
    entry_ids = [str(entry.id) for entry in manual_entries]
    Notification.objects.filter(kind=NotificationKind.MANUAL_ENTRY, record_id__in=entry_ids).delete()
    manual_entries.update(holder_name=None)


def anonymize_maintenance(user: User) -> None:
    request_ids = list(user.maintenance_requests.values_list("id", flat=True))
    anonymize_requests(requests=user.maintenance_requests.all())
    transfer_open_requests(request_ids=request_ids)
    status_changes = StatusChange.objects.filter(actor=user)
    # What staff wrote belongs to the compound's records; what an owner wrote is personal.
    if user.role == Role.OWNER:
        status_changes.update(comment="")
    status_changes.update(actor=None)
    StaffNote.objects.filter(author=user).update(author=None)


def delete_uploads(user: User) -> None:
    photo_keys = set(user.photos.values_list("id", flat=True))
    # The user can have added photos to a co-owner's listing.
    for listing in RentalListing.objects.select_for_update(no_key=True).filter(photo_keys__overlap=list(photo_keys)):
        listing.photo_keys = [key for key in listing.photo_keys if key not in photo_keys]
        listing.save(update_fields=["photo_keys"])
    delete_photos(keys=photo_keys)


def erase_imported_contacts(user: User) -> None:
    matches = match_registered_units(user) & Q(contact_name=user.full_name)
    # A phone is unverified, so it counts only once staff have approved the user.
    if user.is_approved and user.phone:
        matches |= Q(contact_phone=user.phone)
    Unit.objects.filter(matches).update(contact_name="", contact_phone="")


def delete_personal_records(user: User) -> None:
    user.sessions.all().delete()
    user.registrations.all().delete()
    user.feedback.all().delete()
    user.read_marks.all().delete()
    user.notifications.all().delete()
    Notification.objects.filter(kind=NotificationKind.CO_OWNER_ADDED, record_id=str(user.id)).delete()
    NotificationSettings.objects.filter(user=user).delete()
    IdempotencyKey.objects.filter(user_id=user.id).delete()


@transaction.atomic
def delete_account(*, user_id: UUID) -> None:
    user = lock_user_for_deactivation(user_id)
    anonymize_gate_events(user)
    for ownership in user.ownerships.order_by("unit_id"):
        end_ownership(ownership=ownership)
    anonymize_maintenance(user)
    user.bookings.update(owner=None)
    Reply.objects.filter(author=user).update(author=None)
    delete_uploads(user)
    erase_imported_contacts(user)
    delete_personal_records(user)

    # The address column is unique. The ID is not an e-mail address, so no code can be sent to it.
    User.objects.filter(id=user.id).update(
        email=str(user.id), full_name="", phone="", language=Language.ENGLISH, status=UserStatus.DISABLED
    )
    publish_change(*CHANGED_RESOURCES, user_ids=[user.id], roles=[Role.STAFF])
