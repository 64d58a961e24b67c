from datetime import timedelta

import pytest

from geeran.accounts.models import UserStatus
from geeran.gate.tests.support import create_permit, format_instant, get_owner_code, scan_and_record, scan_pass
from tests.support import count_statements, create_client, get_refusal, get_results


def test_valid_permit_shows_its_holder(guard_client, permit):
    scan = scan_pass(guard_client, permit)

    assert (scan["result"], scan["holderName"], scan["unitLabel"]) == ("ok", "Karim Fathy", permit["unitLabel"])


def test_scan_consumes_nothing(guard_client, permit):
    scan_pass(guard_client, permit)

    assert scan_pass(guard_client, permit)["result"] == "ok"


@pytest.mark.parametrize("payload", ["https://example.com", "v1.1.2.3", f"v1.0000000000.1.{'A' * 43}"])
def test_unknown_code_is_invalid(guard_client, payload):
    assert scan_pass(guard_client, {"payload": payload})["reason"] == "invalid_code"


def test_forged_code_reveals_no_holder(guard_client, permit):
    scan = scan_pass(guard_client, {"payload": permit["payload"][:-43] + "A" * 43})

    assert (scan["reason"], scan["holderName"], scan["unitLabel"]) == ("invalid_code", None, None)


def test_used_permit_is_denied(guard_client, permit):
    scan_and_record(guard_client, permit)

    assert scan_pass(guard_client, permit)["reason"] == "already_used"


def test_multiple_entry_permit_stays_valid(owner_client, guard_client, unit):
    permit = create_permit(owner_client, unit, multiEntry=True)
    scan_and_record(guard_client, permit)

    assert scan_pass(guard_client, permit)["result"] == "ok"


@pytest.mark.parametrize("multi_entry", [False, True])
@pytest.mark.parametrize(("directions", "expected"), [([], False), (["in"], True), (["in", "out"], False)])
def test_scan_says_whether_the_holder_is_inside(owner_client, guard_client, unit, multi_entry, directions, expected):
    permit = create_permit(owner_client, unit, multiEntry=multi_entry)
    for direction in directions:
        scan_and_record(guard_client, permit, direction)

    assert scan_pass(guard_client, permit)["isInside"] is expected


def test_revocation_comes_before_use_and_expiry(owner_client, guard_client, permit, time_machine):
    scan_and_record(guard_client, permit)
    owner_client.post(f"/passes/{permit['id']}/revoke")
    time_machine.move_to(timedelta(hours=5))

    assert scan_pass(guard_client, permit)["reason"] == "revoked"


def test_permit_of_a_disabled_issuer_is_revoked(owner, guard_client, permit):
    owner.status = UserStatus.DISABLED
    owner.save()

    assert scan_pass(guard_client, permit)["reason"] == "revoked"


def test_permit_is_expired_at_valid_to(guard_client, permit, time_machine):
    time_machine.move_to(permit["validTo"], tick=False)

    assert scan_pass(guard_client, permit)["reason"] == "expired"


def test_future_permit_is_not_yet_valid(owner_client, guard_client, unit):
    permit = create_permit(owner_client, unit, validFrom=format_instant(hours=1))

    assert scan_pass(guard_client, permit)["reason"] == "not_yet_valid"


def test_typed_id_is_accepted_as_printed_and_logged_as_typed(guard_client, permit):
    scan = guard_client.post("/scans", {"passId": f"{permit['id'][:5]} {permit['id'][5:]}"}).json()

    assert (scan["result"], scan["method"]) == ("ok", "typed")


def test_typing_is_limited_after_ten_unknown_ids(guard_client, permit):
    for _ in range(10):
        guard_client.post("/scans", {"passId": "0000000000"})

    assert get_refusal(guard_client.post("/scans", {"passId": permit["id"]})) == (429, "rate_limited")


def test_scan_needs_exactly_one_code(guard_client):
    assert get_refusal(guard_client.post("/scans", {})) == (422, "invalid_input")


def test_scan_takes_three_statements(guard_client, permit):
    assert count_statements(lambda: guard_client.post("/scans", {"payload": permit["payload"]})) == 3


def test_typed_scan_takes_four_statements(owner_client, guard_client, unit):
    body = {"passId": get_owner_code(owner_client, unit)["temporaryId"]}

    assert count_statements(lambda: guard_client.post("/scans", body)) == 4


def test_today_log_starts_at_the_compound_midnight(guard, time_machine):
    time_machine.move_to("2027-01-10T21:30Z")
    guard_client = create_client(guard)
    scan_pass(guard_client, {"payload": "yesterday"})
    time_machine.move_to("2027-01-10T22:30Z")
    scan = scan_pass(guard_client, {"payload": "today"})

    assert [event["id"] for event in get_results(guard_client.get("/gate-events"))] == [scan["id"]]


def test_today_log_has_no_pass_id(guard_client, permit):
    scan_and_record(guard_client, permit)

    assert permit["id"] not in guard_client.get("/gate-events").text
