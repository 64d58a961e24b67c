from datetime import date, datetime, time, timedelta
from itertools import pairwise

from django.conf import settings
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from geeran.facilities.models import Facility
from geeran.facilities.slots import compute_slots, compute_week

# Cairo skips 00:00-01:00 on 30 April 2027, and repeats 23:00-00:00 on 28 October 2027.
DST_START_EVE = date(2027, 4, 29)
DST_END_DAY = date(2027, 10, 28)

clock_times = st.builds(time, st.integers(0, 23), st.integers(0, 59))
facilities = st.builds(Facility, open_time=clock_times, close_time=clock_times, slot_minutes=st.integers(15, 300))
days = st.builds(
    lambda day, offset: day + timedelta(days=offset),
    st.sampled_from([DST_START_EVE, DST_END_DAY, date(2027, 1, 10)]),
    st.integers(-1, 1),
)


def list_starts(open_time, close_time, day):
    facility = Facility(open_time=open_time, close_time=close_time, slot_minutes=60)
    return [f"{slot.slot_start:%H:%M}" for slot in compute_slots(facility, day)]


def read_clock(instant):
    return instant.astimezone(settings.COMPOUND_TIME_ZONE).replace(tzinfo=None)


@given(facilities, days)
@hypothesis_settings(max_examples=400)
def test_slots_of_consecutive_days_never_overlap(facility, day):
    slots = compute_slots(facility, day) + compute_slots(facility, day + timedelta(days=1))

    assert all(slot.starts_at < slot.ends_at for slot in slots)
    assert all(earlier.ends_at <= later.starts_at for earlier, later in pairwise(slots))


@given(facilities, days)
@hypothesis_settings(max_examples=400)
def test_slots_stay_inside_opening_hours(facility, day):
    closing_day = day + timedelta(days=facility.close_time <= facility.open_time)
    opening = datetime.combine(day, facility.open_time)
    closing = datetime.combine(closing_day, facility.close_time)

    for slot in compute_slots(facility, day):
        assert opening <= read_clock(slot.starts_at)
        assert read_clock(slot.ends_at - timedelta(seconds=1)) < closing


def test_closing_at_midnight_keeps_the_last_slot():
    assert list_starts(time(20), time(0), date(2027, 1, 10)) == ["20:00", "21:00", "22:00", "23:00"]


def test_trailing_partial_slot_is_dropped():
    assert list_starts(time(9), time(11, 30), date(2027, 1, 10)) == ["09:00", "10:00"]


def test_start_that_dst_skips_is_omitted():
    assert list_starts(time(23), time(2), DST_START_EVE) == ["23:00", "01:00"]


def test_start_that_dst_repeats_appears_once():
    assert list_starts(time(22), time(1), DST_END_DAY) == ["22:00", "23:00", "00:00"]


@given(st.dates(date(2027, 1, 1), date(2030, 1, 1)))
def test_week_runs_from_saturday_to_friday(day):
    first_day, last_day = compute_week(day)

    assert (f"{first_day:%a}", (last_day - first_day).days) == ("Sat", 6)
    assert first_day <= day <= last_day
