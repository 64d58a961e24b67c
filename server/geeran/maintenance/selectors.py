from uuid import UUID

from django.db.models import F, Prefetch, QuerySet

from geeran.accounts.models import Role, User
from geeran.maintenance.models import MaintenanceRequest, MaintenanceStatus, StaffNote, StatusChange
from geeran.units.selectors import filter_by_owner

STATUSES_WAITING_FOR_STAFF = [MaintenanceStatus.SUBMITTED, MaintenanceStatus.ASSIGNED, MaintenanceStatus.APPROVED]


def list_visible_requests(user: User) -> QuerySet[MaintenanceRequest]:
    requests = MaintenanceRequest.objects.all()
    if user.role == Role.STAFF:
        return requests.annotate(owner_name=F("owner__full_name"), owner_phone=F("owner__phone"))
    return filter_by_owner(requests, user)


def load_details(requests: QuerySet[MaintenanceRequest]) -> QuerySet[MaintenanceRequest]:
    return requests.select_related("unit").prefetch_related(
        Prefetch("timeline", StatusChange.objects.select_related("actor").order_by("created_at")),
        Prefetch("staff_notes", StaffNote.objects.select_related("author").order_by("created_at")),
    )


def list_reader_ids(request: MaintenanceRequest) -> list[UUID]:
    """The owners who can read `request`. A later buyer of the unit is not one of them."""
    ownerships = request.unit.ownerships.filter(unit__owned_since__lte=request.created_at)
    return list(ownerships.values_list("user_id", flat=True))


def can_read_photo(*, user: User, photo_key: UUID) -> bool:
    return list_visible_requests(user).filter(photo_keys__contains=[photo_key]).exists()


def count_waiting_for_staff() -> int:
    return MaintenanceRequest.objects.filter(status__in=STATUSES_WAITING_FOR_STAFF).count()
