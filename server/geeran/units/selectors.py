from typing import TypeVar
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Exists, F, Model, OuterRef, QuerySet, Subquery
from django.db.models.functions import JSONObject

from geeran.accounts.models import User
from geeran.common.errors import RefusalError
from geeran.units.models import Ownership, Registration, Unit
from geeran.units.reasons import UnitReason

ModelT = TypeVar("ModelT", bound=Model)


def filter_by_owner(queryset: QuerySet[ModelT], user: User) -> QuerySet[ModelT]:
    """The one scope of every owner query: records of the user's units, made since the unit last changed hands."""
    return queryset.filter(unit__ownerships__user=user, created_at__gte=F("unit__owned_since"))


def list_owned_units(user: User) -> QuerySet[Unit]:
    return Unit.objects.filter(ownerships__user=user).order_by("ownerships__created_at")


def lock_owned_unit(*, user: User, unit_id: UUID) -> Unit:
    """Return the unit, locked so that the ownership cannot end before the caller's transaction does."""
    # The ownership is read after the lock is held; a join would read it from before the wait.
    unit = Unit.objects.select_for_update(no_key=True).filter(id=unit_id).first()
    if unit is None or not Ownership.objects.filter(unit=unit, user=user).exists():
        raise RefusalError(UnitReason.UNIT_NOT_OWNED, field="unitId")
    return unit


def list_owner_ids(unit_id: UUID) -> list[UUID]:
    return list(Ownership.objects.filter(unit_id=unit_id).values_list("user_id", flat=True))


def list_registrations_for_review() -> QuerySet[Registration]:
    """Registrations with what the compound's records say about the claimed unit. For staff only."""
    units = Unit.objects.filter(building=OuterRef("building"), number=OuterRef("unit_number"))
    ownerships = Ownership.objects.filter(unit__building=OuterRef("building"), unit__number=OuterRef("unit_number"))
    unit_fields = JSONObject(id="id", contact_name="contact_name", contact_phone="contact_phone")
    return Registration.objects.select_related("user").annotate(
        is_unit_on_record=Exists(units),
        unit=Subquery(units.values(json=unit_fields)),
        is_phone_matching=Exists(units.filter(contact_phone=OuterRef("user__phone")).exclude(contact_phone="")),
        owner_names=ArraySubquery(ownerships.order_by("created_at").values("user__full_name")),
    )
