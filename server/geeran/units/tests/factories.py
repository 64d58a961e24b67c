from datetime import UTC, datetime

import factory

from geeran.accounts.models import UserStatus
from geeran.accounts.tests.factories import UserFactory
from geeran.units.models import Ownership, Registration, Unit


class UnitFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Unit

    building = "B1"
    number = factory.Sequence(str)
    owned_since = datetime(2020, 1, 1, tzinfo=UTC)


class RegistrationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Registration

    user = factory.SubFactory(UserFactory, status=UserStatus.PENDING)
    building = "B7"
    unit_number = factory.Sequence(str)


def create_owner(unit=None, **user_fields):
    user = UserFactory(**user_fields)
    Ownership.objects.create(user=user, unit=unit or UnitFactory())
    return user
