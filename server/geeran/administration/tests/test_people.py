from functools import partial

import pytest

from geeran.accounts.models import User
from geeran.accounts.tests.factories import StaffFactory, UserFactory
from geeran.gate.tests.support import create_permit, get_owner_code, scan_pass
from geeran.units.tests.factories import create_owner
from tests.support import count_statements, create_client, get_refusal, get_results, run_concurrently


def list_names(client, **query):
    return [person["fullName"] for person in get_results(client.get("/users", query))]


@pytest.mark.parametrize("search", ["هاله", "٠١٢٢ ٧٧٧ ٨٨٩٩", "HALA@"])
def test_search_matches_name_phone_or_address(staff_client, search):
    UserFactory(full_name="هالة مصطفى", phone="+201227778899", email="hala@example.com")

    assert list_names(staff_client, search=search) == ["هالة مصطفى"]


def test_people_are_filtered_by_role(staff_client, guard, owner):
    assert list_names(staff_client, role="guard") == [guard.full_name]


def test_address_that_never_registered_is_not_listed(staff_client, staff):
    User.objects.create(email="visitor@example.com")

    assert list_names(staff_client) == [staff.full_name]


def test_people_with_their_units_take_three_statements(staff_client):
    for _ in range(5):
        create_owner()

    assert count_statements(lambda: staff_client.get("/users")) == 3


def test_disabled_guard_cannot_scan(staff_client, guard, guard_client):
    staff_client.post(f"/users/{guard.id}/disable")

    assert get_refusal(guard_client.post("/scans", {"payload": "text"})) == (403, "pending")


def test_passes_of_a_disabled_owner_are_revoked_until_they_are_enabled(
    staff_client, guard_client, owner, owner_client, unit
):
    permit = create_permit(owner_client, unit)

    staff_client.post(f"/users/{owner.id}/disable")
    assert scan_pass(guard_client, permit)["reason"] == "revoked"

    staff_client.post(f"/users/{owner.id}/enable")
    assert scan_pass(guard_client, permit)["result"] == "ok"


@pytest.mark.parametrize("action", ["disable", "enable"])
def test_pending_account_is_decided_by_its_registration(staff_client, action):
    user = UserFactory(status="pending")

    assert get_refusal(staff_client.post(f"/users/{user.id}/{action}")) == (409, "invalid_transition")


def test_last_staff_account_cannot_be_disabled(staff_client, staff):
    assert get_refusal(staff_client.post(f"/users/{staff.id}/disable")) == (409, "last_staff")


@pytest.mark.django_db(transaction=True)
def test_two_staff_cannot_disable_each_other_at_once():
    first, second = StaffFactory.create_batch(2)
    pairs = [(first, second), (second, first)]

    run_concurrently([partial(create_client(caller).post, f"/users/{target.id}/disable") for caller, target in pairs])

    assert User.objects.filter(status="approved").count() == 1


def test_signing_out_other_devices_keeps_only_this_session(owner, owner_client):
    other_device = create_client(owner)

    owner_client.post("/auth/sign-out-others")

    assert (owner_client.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)


def test_signing_out_other_devices_invalidates_their_owner_code(owner, owner_client, guard_client, unit):
    code = get_owner_code(create_client(owner), unit)

    owner_client.post("/auth/sign-out-others")

    typed_scan = guard_client.post("/scans", {"passId": code["temporaryId"]}).json()
    assert (scan_pass(guard_client, code)["result"], typed_scan["result"]) == ("denied", "denied")


def test_signing_out_other_devices_keeps_visitor_permits(owner_client, guard_client, unit):
    permit = create_permit(owner_client, unit)

    owner_client.post("/auth/sign-out-others")

    assert scan_pass(guard_client, permit)["result"] == "ok"
