from datetime import time, timedelta

from dev.seeds.people import SamplePeople, get_first_unit
from geeran.accounts.models import User
from geeran.common.compound_time import get_compound_today
from geeran.facilities.models import Booking, Facility, FacilityKind
from geeran.facilities.services.bookings import cancel_booking, create_booking
from geeran.facilities.services.facilities import close_facility, create_facility, update_facility

# Name, kind, capacity, slot minutes, opening hour and closing hour.
FACILITIES = [
    ("Aqua park", FacilityKind.POOL, 20, 120, 9, 21),
    ("Padel court", FacilityKind.COURT, 4, 90, 15, 0),
    ("Football pitch", FacilityKind.PITCH, 12, 60, 16, 1),
    ("Gym", FacilityKind.GYM, 15, 120, 6, 22),
    ("Clubhouse hall", FacilityKind.HALL, 60, 240, 11, 23),
    ("Barbecue garden", FacilityKind.GARDEN, 25, 180, 13, 22),
]


def book_slot(owner: User, facility: Facility, *, days_ahead: int, hour: int, guests: int) -> Booking:
    return create_booking(
        owner=owner,
        facility_id=facility.id,
        unit_id=get_first_unit(owner).id,
        date=get_compound_today() + timedelta(days=days_ahead),
        slot_start=time(hour),
        guests=guests,
    )


def seed_facilities(people: SamplePeople) -> None:
    aqua_park, padel_court, pitch, gym, _, garden = (
        create_facility(
            name=name,
            kind=kind,
            capacity_per_slot=capacity,
            slot_minutes=slot_minutes,
            open_time=time(open_hour),
            close_time=time(close_hour),
        )
        for name, kind, capacity, slot_minutes, open_hour, close_hour in FACILITIES
    )
    for neighbour, guests_by_hour in zip(people.neighbours, [{9: 4, 11: 12}, {11: 8, 13: 18}, {15: 9}], strict=True):
        for hour, guests in guests_by_hour.items():
            book_slot(neighbour, aqua_park, days_ahead=2, hour=hour, guests=guests)
    book_slot(people.owner, aqua_park, days_ahead=2, hour=17, guests=2)
    book_slot(people.owner, padel_court, days_ahead=3, hour=18, guests=4)
    cancel_booking(actor=people.owner, booking=book_slot(people.owner, gym, days_ahead=4, hour=8, guests=1))

    book_slot(people.owner, pitch, days_ahead=5, hour=20, guests=10)
    first_closed_day = get_compound_today() + timedelta(days=4)
    close_facility(
        facility_id=pitch.id,
        start_date=first_closed_day,
        end_date=first_closed_day + timedelta(days=2),
        confirmed_cancellation_count=1,
    )
    update_facility(facility_id=garden.id, active=False)
