import factory

from geeran.accounts.models import Role, User, UserStatus


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    full_name = factory.Sequence(lambda index: f"User {index}")
    phone = factory.Sequence(lambda index: f"+20100{index:07}")
    status = UserStatus.APPROVED


class GuardFactory(UserFactory):
    role = Role.GUARD


class StaffFactory(UserFactory):
    role = Role.STAFF
