from collections import Counter
from datetime import time
from functools import partial

import pytest
from django.utils import timezone

from geeran.facilities.models import Booking
from geeran.facilities.tests.support import FacilityFactory, book_slot, create_neighbour, get_slot
from geeran.notifications.models import Notification
from geeran.units.models import Unit
from geeran.units.tests.factories import UnitFactory, create_owner
from tests.support import count_statements, create_client, get_refusal, get_results, run_concurrently


def cancel_booking(client, booking):
    return client.post(f"/bookings/{booking['id']}/cancel")


def test_booking_lowers_the_free_capacity(owner_client, facility, booking):
    assert get_slot(owner_client, facility)["freeCapacity"] == 18


@pytest.mark.parametrize(("guests", "expected"), [(3, (409, "slot_full")), (2, (201, None))])
def test_slot_with_18_of_20_takes_only_two_more(owner_client, unit, facility, guests, expected):
    book_slot(*create_neighbour(), facility, guests=18)

    assert get_refusal(book_slot(owner_client, unit, facility, guests=guests)) == expected


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"date": "2027-01-10", "slotStart": "11:00"}, (422, "slot_in_past")),
        ({"date": "2027-01-24", "slotStart": "11:00"}, (201, None)),
        ({"date": "2027-01-24", "slotStart": "13:00"}, (422, "slot_too_far")),
        ({"slotStart": "15:30"}, (422, "slot_off_grid")),
        ({"slotStart": "21:00"}, (422, "slot_off_grid")),
        ({"slotStart": "noon"}, (422, "invalid_input")),
        ({"guests": 0}, (422, "invalid_input")),
        ({"slotStart": "١٥:٠٠", "guests": "٣"}, (201, None)),
    ],
)
def test_slot_is_validated(owner_client, unit, facility, overrides, expected):
    assert get_refusal(book_slot(owner_client, unit, facility, **overrides)) == expected


def test_unit_of_another_owner_is_refused(owner_client, facility):
    assert get_refusal(book_slot(owner_client, UnitFactory(), facility)) == (404, "unit_not_owned")


def test_slot_after_midnight_belongs_to_its_opening_date(owner_client, unit):
    facility = FacilityFactory(open_time=time(22), close_time=time(2))

    booking = book_slot(owner_client, unit, facility, slotStart="00:00").json()

    assert (booking["date"], booking["startsAt"]) == ("2027-01-12", "2027-01-13T00:00:00+02:00")


@pytest.mark.parametrize(
    ("date", "expected"), [("2027-01-15", (409, "weekly_limit_exceeded")), ("2027-01-16", (201, None))]
)
def test_weekly_limit_counts_past_bookings_until_friday(owner_client, unit, facility, time_machine, date, expected):
    book_slot(owner_client, unit, facility, date="2027-01-10")
    book_slot(owner_client, unit, facility, date="2027-01-11")
    time_machine.move_to("2027-01-13T12:00+02:00")

    assert get_refusal(book_slot(owner_client, unit, facility, date=date)) == expected


def test_cancelled_booking_leaves_the_weekly_count(owner_client, unit, facility, booking):
    book_slot(owner_client, unit, facility, date="2027-01-13")
    cancel_booking(owner_client, booking)

    slots = owner_client.get(f"/facilities/{facility.id}/slots?date=2027-01-14&unitId={unit.id}").json()

    assert (slots["weeklyBookingCount"], slots["weeklyBookingLimit"]) == (1, 2)


def test_weekly_count_of_another_unit_is_refused(other_owner_client, unit, facility):
    response = other_owner_client.get(f"/facilities/{facility.id}/slots?date=2027-01-14&unitId={unit.id}")

    assert get_refusal(response) == (404, "unit_not_owned")


@pytest.mark.django_db(transaction=True)
def test_concurrent_bookings_never_exceed_the_capacity(facility):
    book_slot(*create_neighbour(), facility, guests=14)

    responses = run_concurrently([partial(book_slot, *create_neighbour(), facility) for _ in range(8)])

    assert Counter(map(get_refusal, responses)) == {(201, None): 3, (409, "slot_full"): 5}


@pytest.mark.django_db(transaction=True)
def test_concurrent_bookings_never_exceed_the_weekly_limit(unit, facility):
    clients = [create_client(create_owner(unit)) for _ in range(8)]

    responses = run_concurrently([partial(book_slot, client, unit, facility) for client in clients])

    assert Counter(map(get_refusal, responses)) == {(201, None): 2, (409, "weekly_limit_exceeded"): 6}


@pytest.mark.parametrize(("now", "expected"), [("12:59", (200, None)), ("13:01", (409, "cancellation_too_late"))])
def test_owner_cancels_up_to_two_hours_before(owner_client, booking, time_machine, now, expected):
    time_machine.move_to(f"2027-01-12T{now}+02:00")

    assert get_refusal(cancel_booking(owner_client, booking)) == expected


def test_second_cancellation_is_refused(owner_client, booking):
    cancel_booking(owner_client, booking)

    assert get_refusal(cancel_booking(owner_client, booking)) == (409, "invalid_transition")


def test_late_cancellation_by_staff_notifies_the_owner(owner, staff_client, booking, time_machine):
    time_machine.move_to("2027-01-12T14:30+02:00")

    cancel_booking(staff_client, booking)

    expected_parameters = {"facility": "Aqua park", "date": "2027-01-12", "time": "15:00"}
    assert Notification.objects.values_list("user", "parameters").get() == (owner.id, expected_parameters)


def test_booking_of_another_unit_is_not_found(other_owner_client, booking):
    assert get_refusal(cancel_booking(other_owner_client, booking)) == (404, "not_found")


def test_buyer_sees_no_earlier_booking(owner_client, booking):
    Unit.objects.update(owned_since=timezone.now())

    assert get_results(owner_client.get("/bookings")) == []


def test_upcoming_bookings_are_listed_soonest_first(owner_client, unit, facility, time_machine):
    for date in ["2027-01-18", "2027-01-10", "2027-01-12"]:
        book_slot(owner_client, unit, facility, date=date)
    time_machine.move_to("2027-01-11T12:00+02:00")

    bookings = get_results(owner_client.get("/bookings?period=upcoming"))

    assert [booking["date"] for booking in bookings] == ["2027-01-12", "2027-01-18"]


def test_upcoming_pages_list_confirmed_before_cancelled(owner_client, unit, facility):
    for _ in range(20):
        cancel_booking(owner_client, book_slot(owner_client, unit, facility).json())
    book_slot(owner_client, unit, facility, date="2027-01-23")

    first_page = owner_client.get("/bookings?period=upcoming").json()
    bookings = first_page["results"] + get_results(owner_client.get(first_page["next"]))

    assert [booking["status"] for booking in bookings] == ["confirmed"] + ["cancelled"] * 20


def test_staff_list_the_bookings_of_one_slot(staff_client, facility, booking):
    book_slot(*create_neighbour(), facility, slotStart="17:00")

    response = staff_client.get(f"/bookings?facilityId={facility.id}&date=2027-01-12&slotStart=15:00")

    assert get_results(response) == [booking]


def test_booking_of_a_deleted_account_has_no_owner_name(staff_client, booking):
    Booking.objects.update(owner=None)

    assert get_results(staff_client.get("/bookings"))[0]["ownerName"] is None


def test_list_takes_two_statements(owner_client, unit):
    for facility in FacilityFactory.create_batch(5):
        book_slot(owner_client, unit, facility)

    assert count_statements(lambda: owner_client.get("/bookings")) == 2
