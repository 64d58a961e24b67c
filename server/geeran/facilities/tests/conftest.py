import pytest

from geeran.facilities.tests.support import NOW, FacilityFactory, book_slot


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(NOW)


@pytest.fixture
def facility(db):
    return FacilityFactory()


@pytest.fixture
def booking(owner_client, unit, facility):
    return book_slot(owner_client, unit, facility).json()
