from collections import Counter
from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest

from geeran.accounts.tests.factories import GuardFactory
from geeran.gate.models import GateEvent
from geeran.gate.tasks import dispatch_movement
from geeran.gate.tests.support import record_scan, scan_and_record, scan_pass
from geeran.notifications.models import Notification
from geeran.units.tests.factories import create_owner
from tests.support import count_statements, create_client, get_refusal, run_concurrently


def test_entry_notifies_the_issuer(owner, guard_client, permit):
    scan_and_record(guard_client, permit)

    assert Notification.objects.values_list("user", "kind").get() == (owner.id, "permit_used")


@pytest.mark.parametrize("direction", ["in", "out"])
def test_record_updates_the_owners_of_the_unit_staff_and_guards(
    owner, unit, guard_client, permit, direction, django_capture_on_commit_callbacks
):
    co_owner = create_owner(unit)
    create_owner()

    with (
        patch.object(dispatch_movement, "delay", dispatch_movement),
        patch("geeran.notifications.tasks.send_live_event") as send_live_event,
        django_capture_on_commit_callbacks(execute=True),
    ):
        scan_and_record(guard_client, permit, direction)

    _, groups = send_live_event.call_args.args
    assert set(groups) == {f"user.{owner.id}", f"user.{co_owner.id}", "role.staff", "role.guard"}


def test_scan_and_record_enqueue_one_task(guard_client, permit, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks() as callbacks:
        scan_and_record(guard_client, permit)

    assert len(callbacks) == 1


def test_repeating_a_record_returns_the_first_result(guard_client, permit):
    scan = scan_pass(guard_client, permit)

    first, repeated = (record_scan(guard_client, scan) for _ in range(2))

    assert (repeated.status_code, repeated.json()) == (200, first.json())


@pytest.mark.django_db(transaction=True)
def test_sixteen_gates_admit_a_single_entry_permit_once(permit):
    clients = [create_client(guard) for guard in GuardFactory.create_batch(16)]

    responses = run_concurrently([partial(record_scan, client, scan_pass(client, permit)) for client in clients])

    assert Counter(map(get_refusal, responses)) == {(200, None): 1, (409, "already_used"): 15}
    assert Counter(GateEvent.objects.values_list("direction", "reason")) == {
        ("in", None): 1,
        (None, "already_used"): 15,
    }


def test_revocation_after_the_scan_stops_the_entry(owner_client, guard_client, permit):
    scan = scan_pass(guard_client, permit)
    owner_client.post(f"/passes/{permit['id']}/revoke")

    assert get_refusal(record_scan(guard_client, scan)) == (409, "revoked")


def test_denied_scan_records_no_entry(guard_client, permit, time_machine):
    time_machine.move_to(timedelta(hours=5))

    assert get_refusal(scan_and_record(guard_client, permit)) == (409, "expired")


@pytest.mark.parametrize("direction", ["in", "out"])
def test_invalid_code_records_nothing(guard_client, direction):
    assert get_refusal(scan_and_record(guard_client, {"payload": "text"}, direction)) == (409, "invalid_code")


def test_scan_is_recorded_within_two_minutes(guard_client, permit, time_machine):
    scan = scan_pass(guard_client, permit)
    time_machine.move_to(timedelta(seconds=121))

    assert get_refusal(record_scan(guard_client, scan)) == (409, "scan_expired")


def test_scan_of_another_guard_is_not_found(guard_client, permit):
    scan = scan_pass(guard_client, permit)

    assert get_refusal(record_scan(create_client(GuardFactory()), scan)) == (404, "not_found")


def test_visitor_inside_can_leave_on_a_revoked_permit(owner_client, guard_client, permit):
    scan_and_record(guard_client, permit)
    owner_client.post(f"/passes/{permit['id']}/revoke")

    assert scan_and_record(guard_client, permit, "out").json()["direction"] == "out"


def test_visitor_who_left_cannot_leave_again_on_a_used_permit(guard_client, permit):
    scan_and_record(guard_client, permit)
    scan_and_record(guard_client, permit, "out")

    assert get_refusal(scan_and_record(guard_client, permit, "out")) == (409, "already_used")


def test_exit_does_not_consume_a_permit(guard_client, permit):
    scan_and_record(guard_client, permit, "out")

    assert scan_pass(guard_client, permit)["result"] == "ok"


def test_record_takes_five_statements(guard_client, permit):
    scan = scan_pass(guard_client, permit)

    assert count_statements(lambda: record_scan(guard_client, scan)) == 5
