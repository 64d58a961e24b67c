from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import BooleanField, F, Func, Prefetch, Q, QuerySet
from django.db.models.lookups import Contains

from geeran.accounts.models import Role, User
from geeran.common.search import SearchKey, filter_by_search, split_search_words
from geeran.maintenance.models import MaintenanceRequest, MaintenanceStatus, StaffNote, StatusChange
from geeran.units.models import Unit
from geeran.units.selectors import filter_by_owner

STATUSES_WAITING_FOR_STAFF = [MaintenanceStatus.SUBMITTED, MaintenanceStatus.ASSIGNED, MaintenanceStatus.APPROVED]


class EqualsAny(Func):
    """`column = ANY(array)`. Unlike a join or IN (subquery), it can use an index as one branch of an OR."""

    template = "%(expressions)s)"
    arg_joiner = " = ANY("
    output_field = BooleanField()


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


def search_requests(requests: QuerySet[MaintenanceRequest], text: str) -> QuerySet[MaintenanceRequest]:
    """Keep the requests in which each word of `text` matches the description, the unit or the owner."""
    for word in split_search_words(text):
        units = filter_by_search(Unit.objects.all(), word, "building", "number")
        owners = filter_by_search(User.objects.all(), word, "full_name", "phone")
        requests = requests.filter(
            Q(Contains(SearchKey("description"), word))
            | Q(EqualsAny("unit_id", ArraySubquery(units.values("id"))))
            | Q(EqualsAny("owner_id", ArraySubquery(owners.values("id"))))
        )
    return requests


def list_follower_ids(request: MaintenanceRequest) -> list[UUID]:
    """The owners who can read `request`. A later buyer of the unit is not one of them."""
    ownerships = request.unit.ownerships.filter(unit__owned_since__lte=request.created_at)
    return list(ownerships.values_list("user_id", flat=True))


def can_read_photo(*, user: User, photo_key: UUID) -> bool:
    return list_visible_requests(user).filter(photo_keys__contains=[photo_key]).exists()


def count_waiting_for_staff() -> int:
    return MaintenanceRequest.objects.filter(status__in=STATUSES_WAITING_FOR_STAFF).count()
