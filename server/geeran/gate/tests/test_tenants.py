import pytest

from geeran.gate.tests.support import (
    build_tenant_body,
    create_tenant,
    format_date,
    record_scan,
    scan_and_record,
    scan_pass,
)
from geeran.units.tests.factories import create_owner
from tests.support import count_statements, create_client, get_refusal, get_results


@pytest.fixture
def tenant(owner_client, unit):
    return create_tenant(owner_client, unit)


@pytest.mark.parametrize(
    ("now", "expected_reason"), [("2027-01-31T23:59+02:00", None), ("2027-02-01T00:00+02:00", "expired")]
)
def test_pass_covers_the_whole_last_day(owner, guard, unit, time_machine, now, expected_reason):
    time_machine.move_to("2027-01-10T12:00Z")
    tenant = create_tenant(create_client(owner), unit, leaseEnd="2027-01-31")
    time_machine.move_to(now)

    assert scan_pass(create_client(guard), tenant["gatePass"])["reason"] == expected_reason


@pytest.mark.parametrize(
    ("start_days", "end_days", "expected_code"), [(5, 4, "lease_reversed"), (-5, -1, "lease_ended")]
)
def test_invalid_lease_has_its_own_code(owner_client, unit, start_days, end_days, expected_code):
    body = build_tenant_body(unit, leaseStart=format_date(start_days), leaseEnd=format_date(end_days))

    assert get_refusal(owner_client.post("/tenants", body)) == (422, expected_code)


def test_new_lease_dates_invalidate_the_earlier_code(owner_client, guard_client, tenant):
    owner_client.patch(f"/tenants/{tenant['id']}", {"leaseStart": format_date(-1)})

    assert scan_pass(guard_client, tenant["gatePass"])["reason"] == "revoked"


def test_new_lease_dates_invalidate_the_earlier_typed_id(owner_client, guard_client, tenant):
    owner_client.patch(f"/tenants/{tenant['id']}", {"leaseEnd": format_date(60)})

    assert guard_client.post("/scans", {"passId": tenant["passId"]}).json()["reason"] == "revoked"


def test_new_lease_dates_keep_the_movements(owner_client, guard_client, tenant):
    entry = scan_and_record(guard_client, tenant["gatePass"]).json()

    pass_id = owner_client.patch(f"/tenants/{tenant['id']}", {"leaseEnd": format_date(60)}).json()["passId"]

    assert [movement["id"] for movement in get_results(owner_client.get(f"/passes/{pass_id}/movements"))] == [
        entry["id"]
    ]


def test_tenant_inside_can_leave_on_the_earlier_code(owner_client, guard_client, tenant):
    scan_and_record(guard_client, tenant["gatePass"])

    owner_client.patch(f"/tenants/{tenant['id']}", {"leaseEnd": format_date(60)})

    assert scan_and_record(guard_client, tenant["gatePass"], "out").json()["direction"] == "out"


@pytest.mark.parametrize("exit_pass", ["old", "new"])
def test_exit_on_either_code_applies_to_both(owner_client, guard_client, tenant, exit_pass):
    scan_and_record(guard_client, tenant["gatePass"])
    updated_tenant = owner_client.patch(f"/tenants/{tenant['id']}", {"leaseEnd": format_date(60)}).json()
    passes = {"old": tenant["gatePass"], "new": updated_tenant["gatePass"]}

    scan_and_record(guard_client, passes[exit_pass], "out")

    assert [scan_pass(guard_client, gate_pass)["isInside"] for gate_pass in passes.values()] == [False, False]


def test_revoking_from_a_scan_of_the_first_code_stops_the_latest(owner_client, guard_client, staff_client, tenant):
    owner_client.patch(f"/tenants/{tenant['id']}", {"leaseEnd": format_date(60)})
    latest_tenant = owner_client.patch(f"/tenants/{tenant['id']}", {"leaseEnd": format_date(90)}).json()

    staff_client.post(f"/gate-events/{scan_pass(guard_client, tenant['gatePass'])['id']}/revoke-pass")

    assert scan_pass(guard_client, latest_tenant["gatePass"])["reason"] == "revoked"


def test_earlier_code_cannot_be_recorded_as_an_entry(owner_client, guard_client, tenant):
    owner_client.patch(f"/tenants/{tenant['id']}", {"leaseEnd": format_date(60)})

    assert get_refusal(scan_and_record(guard_client, tenant["gatePass"])) == (409, "revoked")


def test_exit_leaves_another_tenant_of_the_unit_inside(owner_client, guard_client, unit, tenant):
    other_tenant = create_tenant(owner_client, unit)
    scan_and_record(guard_client, other_tenant["gatePass"])
    scan_and_record(guard_client, tenant["gatePass"])

    scan_and_record(guard_client, tenant["gatePass"], "out")

    assert scan_pass(guard_client, other_tenant["gatePass"])["isInside"] is True


def test_exit_takes_four_statements(guard_client, tenant):
    scan = scan_pass(guard_client, tenant["gatePass"])

    assert count_statements(lambda: record_scan(guard_client, scan, "out")) == 4


def test_new_lease_dates_do_not_undo_a_revocation_by_staff(owner_client, guard_client, staff_client, tenant):
    staff_client.post(f"/gate-events/{scan_pass(guard_client, tenant['gatePass'])['id']}/revoke-pass")

    updated_tenant = owner_client.patch(f"/tenants/{tenant['id']}", {"leaseEnd": format_date(60)}).json()

    assert scan_pass(guard_client, updated_tenant["gatePass"])["reason"] == "revoked"


def test_new_lease_dates_issue_a_valid_code(owner_client, guard_client, tenant):
    updated_tenant = owner_client.patch(f"/tenants/{tenant['id']}", {"leaseEnd": format_date(60)}).json()

    assert scan_pass(guard_client, updated_tenant["gatePass"])["result"] == "ok"


def test_new_name_shows_on_the_earlier_code(owner_client, guard_client, tenant):
    owner_client.patch(f"/tenants/{tenant['id']}", {"name": "Yasmin Ali"})

    assert scan_pass(guard_client, tenant["gatePass"])["holderName"] == "Yasmin Ali"


def test_removing_a_tenant_revokes_the_pass(owner_client, guard_client, tenant):
    owner_client.delete(f"/tenants/{tenant['id']}")

    assert scan_pass(guard_client, tenant["gatePass"])["reason"] == "revoked"


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_tenant_of_another_unit_is_not_found(other_owner_client, tenant, method):
    assert get_refusal(other_owner_client.generic(method, f"/tenants/{tenant['id']}")) == (404, "not_found")


def test_list_takes_two_statements(owner_client, unit):
    for _ in range(20):
        create_tenant(owner_client, unit)

    assert count_statements(lambda: owner_client.get("/tenants")) == 2


@pytest.fixture
def co_owner_client(owner, unit, tenant):
    """The co-owner of a disabled owner who added the tenant."""
    owner.status = "disabled"
    owner.save()
    return create_client(create_owner(unit))


def test_pass_of_a_disabled_issuer_reads_as_revoked(co_owner_client, tenant):
    assert co_owner_client.get(f"/tenants/{tenant['id']}").json()["gatePass"]["status"] == "revoked"


def test_co_owner_takes_over_a_tenant_by_editing(co_owner_client, guard_client, tenant):
    co_owner_client.patch(f"/tenants/{tenant['id']}", {"name": tenant["name"]})

    assert scan_pass(guard_client, tenant["gatePass"])["result"] == "ok"
