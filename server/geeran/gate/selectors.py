from datetime import date, timedelta
from uuid import UUID

from django.db.models import Case, F, OuterRef, Q, QuerySet, Subquery, When
from django.db.models.functions import Coalesce
from django.utils import timezone

from geeran.accounts.models import UserStatus
from geeran.common.compound_time import get_day_start
from geeran.common.search import SearchKey, filter_by_search
from geeran.gate.models import Direction, GateEvent, GatePass, PassKind, PassStatus, ScanResult

# A page cursor holds one value, so current permits sort first by a creation time that is shifted this far ahead.
CURRENT_PERMIT_SORT_OFFSET = timedelta(days=36_500)


def order_current_first(permits: QuerySet[GatePass]) -> QuerySet[GatePass]:
    """Permits that are active or whose holder is inside come before the others. Each group is newest first."""
    is_active = Q(status=PassStatus.ACTIVE, valid_to__gt=timezone.now(), issuer__status=UserStatus.APPROVED)
    sort_key = Case(
        When(is_active | Q(is_inside=True), then=F("created_at") + CURRENT_PERMIT_SORT_OFFSET), default=F("created_at")
    )
    return permits.annotate(sort_key=sort_key).order_by("-sort_key")


def filter_gate_events(
    events: QuerySet[GateEvent],
    *,
    search: str,
    date_from: date | None = None,
    date_to: date | None = None,
    unit_id: UUID | None = None,
    guard_id: UUID | None = None,
    direction: Direction | None = None,
    result: ScanResult | None = None,
) -> QuerySet[GateEvent]:
    """Return the matching events, newest first. Both dates are compound days, and both are included."""
    events = filter_by_search(events.alias(search_key=SearchKey("holder_name")), search)
    if date_from:
        events = events.filter(created_at__gte=get_day_start(date_from))
    if date_to:
        events = events.filter(created_at__lt=get_day_start(date_to + timedelta(days=1)))
    if unit_id:
        events = events.filter(unit_id=unit_id)
    if guard_id:
        events = events.filter(guard_id=guard_id)
    if direction:
        events = events.filter(direction=direction)
    if result == ScanResult.OK:
        events = events.filter(reason=None)
    if result == ScanResult.DENIED:
        # Every single-entry visitor leaves on a pass that scans red, and is not turned away.
        events = events.filter(reason__isnull=False, direction=None)
    return events.order_by("-created_at")


def filter_visitors_inside(events: QuerySet[GateEvent]) -> QuerySet[GateEvent]:
    """Return the latest entry of each visitor who has not left. The visit that is due to end first comes first."""
    entries = GateEvent.objects.filter(gate_pass=OuterRef("id"), direction=Direction.IN).order_by("-created_at")
    permits = GatePass.objects.filter(kind=PassKind.VISITOR, is_inside=True)
    permit_entry_ids = permits.annotate(entry_id=Subquery(entries.values("id")[:1])).values("entry_id")
    manual_entry_ids = GateEvent.objects.filter(inside_until__gt=timezone.now()).values("id")
    return (
        events.filter(id__in=permit_entry_ids.union(manual_entry_ids))
        .annotate(ends_at=Coalesce("gate_pass__valid_to", "inside_until"))
        .order_by("ends_at", "id")
    )
