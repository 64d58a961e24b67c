import pytest

from geeran.facilities.models import Booking
from geeran.facilities.tests.support import FacilityFactory, book_slot, get_slot
from geeran.notifications.models import Notification
from tests.support import count_statements, get_refusal, get_results

FACILITY_BODY = {"name": "Gym", "capacityPerSlot": 8, "slotMinutes": 60, "openTime": "20:00", "closeTime": "00:00"}
CLOSURE_BODY = {"startDate": "2027-01-11", "endDate": "2027-01-12"}
DISRUPTIVE_CHANGES = [{"active": False}, {"closeTime": "16:00"}, {"openTime": "10:00"}, {"slotMinutes": 60}]


def change_facility(client, facility, **changes):
    return client.patch(f"/facilities/{facility.id}", changes, format="json")


def close_facility(client, facility, **overrides):
    return client.post(f"/facilities/{facility.id}/closures", CLOSURE_BODY | overrides)


def test_new_facility_is_listed_for_owners(staff_client, owner_client):
    facility = staff_client.post("/facilities", FACILITY_BODY).json()

    assert get_results(owner_client.get("/facilities")) == [facility]


def test_slot_longer_than_the_opening_hours_is_refused(staff_client):
    response = staff_client.post("/facilities", FACILITY_BODY | {"slotMinutes": 300})

    assert get_refusal(response) == (422, "slot_exceeds_hours")


def test_inactive_facility_is_hidden_from_owners(owner_client):
    FacilityFactory(active=False)

    assert get_results(owner_client.get("/facilities")) == []


def test_inactive_facility_takes_no_booking(owner_client, unit):
    assert get_refusal(book_slot(owner_client, unit, FacilityFactory(active=False))) == (409, "facility_closed")


def test_lower_capacity_keeps_bookings(staff_client, facility, booking):
    change_facility(staff_client, facility, capacityPerSlot=1)

    slot = get_slot(staff_client, facility)
    assert (slot["bookedGuests"], slot["freeCapacity"], slot["availability"]) == (2, 0, "full")


def test_longer_hours_keep_bookings(staff_client, facility, booking):
    assert change_facility(staff_client, facility, openTime="07:00").status_code == 200


@pytest.mark.parametrize("changes", [*DISRUPTIVE_CHANGES, CLOSURE_BODY])
def test_affected_bookings_are_counted(staff_client, facility, booking, changes):
    assert staff_client.get(f"/facilities/{facility.id}/affected-bookings", changes).json() == {"count": 1}


@pytest.mark.parametrize("changes", DISRUPTIVE_CHANGES)
def test_change_that_affects_a_booking_needs_confirmation(staff_client, facility, booking, changes):
    assert get_refusal(change_facility(staff_client, facility, **changes)) == (409, "bookings_affected")


def test_confirmed_deactivation_notifies_the_owner(owner, staff_client, facility, booking):
    change_facility(staff_client, facility, active=False, confirmedCancellationCount=1)

    assert Notification.objects.values_list("user", "kind").get() == (owner.id, "booking_cancelled")


def test_confirmation_covers_only_the_count_that_staff_saw(owner_client, unit, staff_client, facility, booking):
    book_slot(owner_client, unit, facility, date="2027-01-11")

    response = close_facility(staff_client, facility, confirmedCancellationCount=1)

    assert get_refusal(response) == (409, "bookings_affected")


def test_closure_cancels_only_the_bookings_of_its_dates(owner_client, unit, staff_client, facility, booking):
    book_slot(owner_client, unit, facility, date="2027-01-13")

    close_facility(staff_client, facility, confirmedCancellationCount=1)

    assert list(Booking.objects.order_by("date").values_list("status", flat=True)) == ["cancelled", "confirmed"]


def test_closed_date_takes_no_booking(owner_client, unit, staff_client, facility):
    close_facility(staff_client, facility)

    assert get_refusal(book_slot(owner_client, unit, facility)) == (409, "facility_closed")


def test_removing_a_closure_reopens_its_dates(staff_client, facility):
    (closure,) = close_facility(staff_client, facility).json()["closures"]

    staff_client.delete(f"/facilities/{facility.id}/closures/{closure['id']}")

    assert get_slot(staff_client, facility)["availability"] == "open"


@pytest.mark.parametrize(
    ("start_date", "expected_code"), [("2027-01-11", "closure_reversed"), ("2027-01-08", "closure_ended")]
)
def test_invalid_closure_has_its_own_code(staff_client, facility, start_date, expected_code):
    response = close_facility(staff_client, facility, startDate=start_date, endDate="2027-01-09")

    assert get_refusal(response) == (422, expected_code)


def test_list_takes_three_statements(owner_client):
    FacilityFactory.create_batch(10)

    assert count_statements(lambda: owner_client.get("/facilities")) == 3
