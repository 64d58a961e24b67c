from datetime import timedelta
from typing import NamedTuple

from django.utils import timezone

from geeran.accounts.models import Role, User, UserStatus
from geeran.accounts.services import create_employee
from geeran.units.models import Registration, Unit
from geeran.units.selectors import list_owned_units
from geeran.units.services import approve_registration, create_registration, reject_registration


class SamplePeople(NamedTuple):
    owner: User
    co_owner: User
    neighbours: list[User]
    guard: User
    staff: User


def get_first_unit(user: User) -> Unit:
    return list_owned_units(user)[0]


def register_unit(email: str, full_name: str, phone: str, address: str, *, age_hours: int = 0) -> Registration:
    user, _ = User.objects.get_or_create(email=email)
    building, unit_number = address.split()
    registration = create_registration(
        user_id=user.id, full_name=full_name, phone=phone, building=building, unit_number=unit_number
    )
    registration.created_at -= timedelta(hours=age_hours)
    registration.save()
    return registration


def create_owner(email: str, full_name: str, phone: str, *addresses: str) -> User:
    for address in addresses:
        approve_registration(registration_id=register_unit(email, full_name, phone, address).id)
    return User.objects.get(email=email)


def seed_people() -> SamplePeople:
    Unit.objects.bulk_create(
        Unit(building=building, number=str(number)) for building in ["A3", "B7", "B12", "C1"] for number in range(1, 13)
    )
    Unit.objects.filter(building="B7", number="12").update(contact_name="Omar Hassan", contact_phone="+201005550104")
    Unit.objects.filter(building="C1", number="9").update(contact_name="Hany Lotfy", contact_phone="+201005550114")
    people = SamplePeople(
        owner=create_owner("owner@example.com", "Mona Adel", "+201005550101", "B12 4"),
        co_owner=create_owner("co-owner@example.com", "Tarek Aziz", "+201005550102", "B12 4", "A3 1"),
        neighbours=[
            create_owner("hala@example.com", "هالة مصطفى", "+201005550111", "B7 3"),
            create_owner("sherif@example.com", "Sherif Abdelrahman El-Gammal", "+201005550112", "C1 2"),
            create_owner("dina@example.com", "Dina Lotfy", "+201005550113", "A3 8"),
        ],
        guard=create_employee(email="guard@example.com", full_name="Sayed Mahmoud", role=Role.GUARD),
        staff=create_employee(email="staff@example.com", full_name="Laila Kamel", role=Role.STAFF),
    )
    # Backdated, so that the sample history is inside the owners' scope.
    Unit.objects.exclude(owned_since=None).update(owned_since=timezone.now() - timedelta(days=365))

    register_unit("pending@example.com", "Omar Hassan", "+201005550104", "B7 12", age_hours=50)
    register_unit("nadia@example.com", "Nadia Samir", "+201005550105", "A3 1", age_hours=26)
    register_unit("youssef@example.com", "Youssef Magdy", "+201005550106", "C1 9", age_hours=2)
    rejected = register_unit("rejected@example.com", "Amr Saleh", "+201005550107", "D9 40", age_hours=72)
    reject_registration(registration_id=rejected.id, rejection_reason="There is no building D9. Check your contract.")
    disabled = create_owner("disabled@example.com", "Rania Fouad", "+201005550108", "C1 5")
    User.objects.filter(id=disabled.id).update(status=UserStatus.DISABLED)
    return people
