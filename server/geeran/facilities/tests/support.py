from datetime import time

import factory

from geeran.facilities.models import Facility
from geeran.units.tests.factories import UnitFactory, create_owner
from tests.support import create_client

# Noon in Cairo on a Sunday. The week runs from Saturday the 9th to Friday the 15th.
NOW = "2027-01-10T12:00+02:00"


class FacilityFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Facility

    name = "Aqua park"
    capacity_per_slot = 20
    slot_minutes = 120
    open_time = time(9)
    close_time = time(21)


def create_neighbour():
    """Return the client and the unit of a new owner."""
    unit = UnitFactory()
    return create_client(create_owner(unit)), unit


def book_slot(client, unit, facility, **overrides):
    body = {"facilityId": facility.id, "unitId": unit.id, "date": "2027-01-12", "slotStart": "15:00", "guests": 2}
    return client.post("/bookings", body | overrides)


def get_slot(client, facility, slot_start="15:00"):
    slots = client.get(f"/facilities/{facility.id}/slots?date=2027-01-12").json()["results"]
    return next(slot for slot in slots if slot["slotStart"] == slot_start)
