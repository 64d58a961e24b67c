from datetime import timedelta

import pytest
from django.utils import timezone

from geeran.gate.models import GatePass
from geeran.gate.tests.support import build_permit_body, create_permit, format_instant, scan_and_record
from geeran.units.tests.factories import create_owner
from tests.support import count_statements, create_client, get_refusal, get_results


def post_window(owner, unit, valid_from, valid_to):
    return create_client(owner).post("/passes", build_permit_body(unit, validFrom=valid_from, validTo=valid_to))


@pytest.mark.parametrize(
    ("valid_from", "valid_to", "expected_code"),
    [
        ("2027-01-10T18:00", "2027-01-10T18:00", "window_reversed"),
        ("2027-01-10T18:00", "2027-01-13T18:01", "window_too_long"),
        ("2027-01-10T08:00", "2027-01-10T11:00", "window_ended"),
        ("2027-01-09T23:59", "2027-01-10T18:00", "window_starts_too_early"),
        ("2027-02-10T00:00", "2027-02-10T18:00", "window_starts_too_late"),
    ],
)
def test_invalid_window_has_its_own_code(owner, unit, time_machine, valid_from, valid_to, expected_code):
    time_machine.move_to("2027-01-10T12:00+02:00")

    assert get_refusal(post_window(owner, unit, valid_from, valid_to)) == (422, expected_code)


@pytest.mark.parametrize(
    ("valid_from", "valid_to"), [("2027-01-10T00:00", "2027-01-13T00:00"), ("2027-02-09T23:59", "2027-02-10T18:00")]
)
def test_window_at_the_limits_is_accepted(owner, unit, time_machine, valid_from, valid_to):
    time_machine.move_to("2027-01-10T12:00+02:00")

    assert post_window(owner, unit, valid_from, valid_to).status_code == 201


def test_window_is_measured_in_elapsed_hours_across_dst(owner, unit, time_machine):
    time_machine.move_to("2027-10-27T10:00+03:00")

    assert get_refusal(post_window(owner, unit, "2027-10-27T12:00", "2027-10-30T12:00")) == (422, "window_too_long")


@pytest.mark.parametrize(("party_size", "expected_code"), [(0, "min_value"), (11, "max_value")])
def test_party_size_is_from_one_to_ten(owner_client, unit, party_size, expected_code):
    response = owner_client.post("/passes", build_permit_body(unit, partySize=party_size))

    assert response.json()["fields"] == {"partySize": expected_code}


def test_secret_never_leaves_the_server(owner_client, permit):
    assert GatePass.objects.get().secret not in owner_client.get(f"/passes/{permit['id']}").text


def test_permit_reads_as_expired_after_its_window(owner_client, permit, time_machine):
    time_machine.move_to(timedelta(hours=5))

    assert get_results(owner_client.get("/passes"))[0]["status"] == "expired"


def test_permit_lists_its_entries_and_exits(owner_client, guard_client, permit):
    scan_and_record(guard_client, permit, "in")
    scan_and_record(guard_client, permit, "out")

    movements = get_results(owner_client.get(f"/passes/{permit['id']}/movements"))

    assert [movement["direction"] for movement in movements] == ["out", "in"]


def test_active_and_inside_permits_are_listed_first(owner_client, guard_client, unit, time_machine):
    permits = {
        name: create_permit(owner_client, unit, holderName=name) for name in ["Active", "Inside", "Left", "Revoked"]
    }
    create_permit(owner_client, unit, holderName="Expired", validTo=format_instant(hours=1))
    for name, direction in [("Inside", "in"), ("Left", "in"), ("Left", "out")]:
        scan_and_record(guard_client, permits[name], direction)
    owner_client.post(f"/passes/{permits['Revoked']['id']}/revoke")
    time_machine.move_to(timedelta(hours=2))

    names = [permit["holderName"] for permit in get_results(owner_client.get("/passes"))]

    assert names == ["Inside", "Active", "Expired", "Revoked", "Left"]


def test_second_page_continues_from_current_to_earlier_permits(owner_client, unit):
    permit_ids = [create_permit(owner_client, unit)["id"] for _ in range(22)]
    owner_client.post(f"/passes/{permit_ids[-1]}/revoke")

    second_page = owner_client.get(owner_client.get("/passes").json()["next"])

    assert [permit["id"] for permit in get_results(second_page)] == [permit_ids[0], permit_ids[-1]]


def test_co_owner_sees_the_permit(unit, permit):
    assert get_results(create_client(create_owner(unit)).get("/passes")) == [permit]


def test_permit_from_before_the_current_ownership_is_hidden(owner_client, unit, permit):
    unit.owned_since = timezone.now()
    unit.save()

    assert get_results(owner_client.get("/passes")) == []


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("GET", "/movements"), ("POST", "/revoke")])
def test_permit_of_another_unit_is_not_found(other_owner_client, permit, method, suffix):
    assert get_refusal(other_owner_client.generic(method, f"/passes/{permit['id']}{suffix}")) == (404, "not_found")


def test_permit_for_another_unit_is_refused(other_owner_client, unit):
    assert get_refusal(other_owner_client.post("/passes", build_permit_body(unit))) == (404, "unit_not_owned")


def test_list_takes_two_statements(owner_client, unit):
    for _ in range(20):
        create_permit(owner_client, unit)

    assert count_statements(lambda: owner_client.get("/passes")) == 2
