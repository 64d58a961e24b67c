from datetime import timedelta

from geeran.gate.tests.support import get_owner_code, record_scan, scan_and_record, scan_pass
from tests.support import get_refusal, get_results


def type_pass_id(guard_client, pass_id):
    return guard_client.post("/scans", {"passId": pass_id}).json()


def test_owner_code_shows_the_owner(owner, owner_client, guard_client, unit):
    scan = scan_pass(guard_client, get_owner_code(owner_client, unit))

    assert (scan["result"], scan["holderKind"], scan["holderName"]) == ("ok", "owner", owner.full_name)


def test_owner_code_expires_after_90_seconds(owner_client, guard_client, unit, time_machine):
    code = get_owner_code(owner_client, unit)
    time_machine.move_to(timedelta(seconds=90))

    assert scan_pass(guard_client, code)["reason"] == "expired"


def test_earlier_code_stays_valid_after_a_refresh(owner_client, guard_client, unit, time_machine):
    code = get_owner_code(owner_client, unit)
    time_machine.move_to(timedelta(seconds=60))
    get_owner_code(owner_client, unit)

    assert scan_pass(guard_client, code)["result"] == "ok"


def test_recording_does_not_recheck_the_code_expiry(owner_client, guard_client, unit, time_machine):
    scan = scan_pass(guard_client, get_owner_code(owner_client, unit))
    time_machine.move_to(timedelta(seconds=100))

    assert record_scan(guard_client, scan).status_code == 200


def test_expired_owner_code_records_no_exit(owner_client, guard_client, unit, time_machine):
    code = get_owner_code(owner_client, unit)
    scan_and_record(guard_client, code)
    time_machine.move_to(timedelta(seconds=90))

    assert get_refusal(scan_and_record(guard_client, code, "out")) == (409, "expired")


def test_temporary_id_admits_the_owner(owner_client, guard_client, unit):
    assert type_pass_id(guard_client, get_owner_code(owner_client, unit)["temporaryId"])["result"] == "ok"


def test_temporary_id_expires_with_its_code(owner_client, guard_client, unit, time_machine):
    code = get_owner_code(owner_client, unit)
    time_machine.move_to(timedelta(seconds=90))

    assert type_pass_id(guard_client, code["temporaryId"])["reason"] == "expired"


def test_permanent_id_is_refused_when_typed(owner_client, guard_client, unit):
    permanent_id = get_owner_code(owner_client, unit)["payload"].split(".")[1]

    assert type_pass_id(guard_client, permanent_id)["reason"] == "invalid_code"


def test_owner_pass_is_not_a_permit(owner_client, unit):
    get_owner_code(owner_client, unit)

    assert get_results(owner_client.get("/passes")) == []


def test_code_for_another_unit_is_refused(other_owner_client, unit):
    assert get_refusal(other_owner_client.get("/passes/owner", {"unitId": unit.id})) == (404, "unit_not_owned")
