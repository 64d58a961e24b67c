import pytest
from hypothesis import settings as hypothesis_settings

from geeran.accounts.tests.factories import GuardFactory, StaffFactory
from geeran.units.tests.factories import create_owner
from tests.support import create_client

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def temporary_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def owner(db):
    return create_owner()


@pytest.fixture
def unit(owner):
    return owner.ownerships.get().unit


@pytest.fixture
def guard(db):
    return GuardFactory()


@pytest.fixture
def staff(db):
    return StaffFactory()


@pytest.fixture
def anonymous_client(db):
    return create_client(None)


@pytest.fixture
def owner_client(owner):
    return create_client(owner)


@pytest.fixture
def other_owner_client(db):
    return create_client(create_owner())


@pytest.fixture
def guard_client(guard):
    return create_client(guard)


@pytest.fixture
def staff_client(staff):
    return create_client(staff)
