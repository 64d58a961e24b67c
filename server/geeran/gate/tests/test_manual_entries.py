from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from geeran.accounts.tests.factories import GuardFactory
from geeran.gate.models import GateEvent
from geeran.gate.tests.support import scan_and_record, send_manual_entry
from geeran.notifications.models import Notification
from geeran.units.tests.factories import create_owner
from tests.support import create_client, get_refusal, get_results, run_concurrently


def list_names_inside(client):
    return [entry["holderName"] for entry in get_results(client.get("/gate-events/inside"))]


def record_exit(client, entry):
    return client.post(f"/gate-events/{entry['id']}/record-exit")


@pytest.fixture
def entry(guard_client, unit):
    return send_manual_entry(guard_client, unit).json()


def test_manual_entry_is_marked_in_the_log(staff_client, guard_client, unit):
    send_manual_entry(guard_client, unit)

    [event] = get_results(staff_client.get("/gate-events"))

    assert (event["method"], event["direction"], event["manualReason"]) == ("manual", "in", "Parcel")


def test_manual_entry_notifies_every_owner_of_the_unit(guard_client, owner, unit):
    co_owner = create_owner(unit)

    send_manual_entry(guard_client, unit)

    assert set(Notification.objects.filter(kind="manual_entry").values_list("user", flat=True)) == {
        owner.id,
        co_owner.id,
    }


@pytest.mark.parametrize(("field", "expected_code"), [("building", "unknown_building"), ("unitNumber", "unknown_unit")])
def test_unknown_address_is_refused_on_the_field_at_fault(guard_client, unit, field, expected_code):
    response = send_manual_entry(guard_client, unit, **{field: "Z9"})

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected_code})


def test_staff_see_permits_and_manual_entries_inside(staff_client, guard_client, permit, entry):
    scan_and_record(guard_client, permit)

    assert list_names_inside(staff_client) == [permit["holderName"], "Courier"]


def test_guard_sees_only_manual_entries_inside(guard_client, permit, entry):
    scan_and_record(guard_client, permit)

    assert list_names_inside(guard_client) == ["Courier"]


def test_visitors_inside_continue_on_the_second_page(guard_client, unit):
    for index in range(21):
        send_manual_entry(guard_client, unit, holderName=f"Courier {index}")

    second_page = guard_client.get(guard_client.get("/gate-events/inside").json()["next"])

    assert [entry["holderName"] for entry in get_results(second_page)] == ["Courier 20"]


def test_exit_ends_the_visit(staff_client, guard_client, entry):
    record_exit(guard_client, entry)

    assert list_names_inside(staff_client) == []


def test_guard_of_the_next_shift_records_the_exit_after_midnight(guard, staff, unit, time_machine):
    time_machine.move_to("2027-01-10T23:50+02:00")
    send_manual_entry(create_client(guard), unit)
    time_machine.move_to("2027-01-11T00:10+02:00")
    next_guard = GuardFactory()
    client = create_client(next_guard)

    record_exit(client, get_results(client.get("/gate-events/inside"))[0])

    event = get_results(create_client(staff).get("/gate-events"))[0]
    assert (event["holderName"], event["direction"], event["guardName"]) == ("Courier", "out", next_guard.full_name)


@pytest.mark.django_db(transaction=True)
def test_four_gates_log_one_exit(entry):
    clients = [create_client(guard) for guard in GuardFactory.create_batch(4)]

    responses = run_concurrently([partial(record_exit, client, entry) for client in clients])

    assert Counter(map(get_refusal, responses)) == {(200, None): 1, (409, "not_inside"): 3}
    assert GateEvent.objects.filter(direction="out").count() == 1


def test_holder_of_a_permit_gets_no_manual_exit(guard_client, permit):
    permit_entry = scan_and_record(guard_client, permit).json()

    assert get_refusal(record_exit(guard_client, permit_entry)) == (404, "not_found")


def test_staff_end_the_visit_without_logging_an_exit(staff_client, entry):
    staff_client.post(f"/gate-events/{entry['id']}/end-visit")

    [event] = get_results(staff_client.get("/gate-events"))
    assert (event["direction"], event["isInsideWithoutPass"]) == ("in", False)


@pytest.mark.parametrize(("hours", "expected_names"), [(23, ["Courier"]), (25, [])])
def test_visit_without_an_exit_ends_after_24_hours(staff_client, entry, time_machine, hours, expected_names):
    time_machine.move_to(timedelta(hours=hours))

    assert list_names_inside(staff_client) == expected_names
