"""The staff's view of people and units."""

from django.db.models import Prefetch, QuerySet

from geeran.accounts.models import User
from geeran.common.compound_time import get_compound_today
from geeran.common.normalization import normalize_email
from geeran.common.search import filter_by_search
from geeran.gate.models import Tenant
from geeran.units.models import Ownership, Unit


def list_people() -> QuerySet[User]:
    """An account without a name has either never registered or been deleted."""
    ownerships = Ownership.objects.select_related("unit").order_by("created_at")
    return User.objects.exclude(full_name="").prefetch_related(Prefetch("ownerships", ownerships)).order_by("full_name")


def search_people(text: str) -> QuerySet[User]:
    """Match `text` against the name and phone, or against the e-mail address."""
    return filter_by_search(list_people(), text) | list_people().filter(email__contains=normalize_email(text))


def list_units() -> QuerySet[Unit]:
    """Units in address order, with their owners and the tenants whose lease has not ended."""
    ownerships = Ownership.objects.select_related("user").order_by("created_at")
    tenants = Tenant.objects.filter(lease_end__gte=get_compound_today()).order_by("lease_start")
    units = Unit.objects.prefetch_related(Prefetch("ownerships", ownerships), Prefetch("tenants", tenants))
    return units.order_by("sort_key")


def search_units(text: str) -> QuerySet[Unit]:
    """Match `text` against the address and imported contact, or against an owner's name and phone."""
    if not text:
        return list_units()
    matching_units = filter_by_search(Unit.objects.all(), text)
    matching_ownerships = Ownership.objects.filter(user__in=filter_by_search(User.objects.all(), text))
    return list_units().filter(id__in=matching_units.values("id").union(matching_ownerships.values("unit_id")))
