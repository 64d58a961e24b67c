from functools import partial

import pytest

from geeran.facilities.models import Booking
from geeran.gate.models import GatePass
from geeran.gate.tests.support import build_permit_body, create_permit, scan_pass
from geeran.maintenance.models import MaintenanceRequest
from geeran.rentals.models import RentalListing
from geeran.units.models import Ownership, Unit
from geeran.units.tests.factories import RegistrationFactory, UnitFactory, create_owner
from tests.support import create_client, get_refusal, get_results, run_concurrently

OWNER_LISTS = ["/passes", "/tenants", "/maintenance-requests", "/bookings"]


@pytest.fixture
def ownership_path(owner, unit):
    return f"/units/{unit.id}/owners/{owner.id}"


def list_scan_reasons(guard_client, records):
    passes = [records.owner_code, records.permit, records.tenant_pass]
    return [scan_pass(guard_client, gate_pass)["reason"] for gate_pass in passes]


def list_request_statuses(records):
    return [MaintenanceRequest.objects.get(id=request_id).status for request_id in records.request_ids.values()]


def get_counts(preview):
    return [preview[f"{name}Count"] for name in ["permit", "listing", "tenant", "booking", "request"]]


def test_preview_counts_what_a_sale_ends(staff_client, ownership_path, records):
    preview = staff_client.get(ownership_path).json()

    assert (get_counts(preview), preview["successorName"]) == ([1, 1, 1, 1, 1], None)


def test_preview_names_the_co_owner_who_keeps_bookings_and_requests(staff_client, ownership_path, unit, records):
    co_owner = create_owner(unit)

    preview = staff_client.get(ownership_path).json()

    assert (get_counts(preview), preview["successorName"]) == ([1, 1, 1, 0, 0], co_owner.full_name)


def test_passes_of_the_seller_scan_red(staff_client, guard_client, ownership_path, records):
    staff_client.delete(ownership_path)

    assert list_scan_reasons(guard_client, records) == ["revoked"] * 3


def test_sale_cancels_only_unapproved_requests(staff_client, ownership_path, records):
    staff_client.delete(ownership_path)

    assert list_request_statuses(records) == ["cancelled", "in_progress", "completed"]


def test_sale_cancels_bookings_and_removes_listings(staff_client, ownership_path, records):
    staff_client.delete(ownership_path)

    assert (Booking.objects.get().status, RentalListing.objects.count()) == ("cancelled", 0)


def test_sale_erases_the_imported_contact(staff_client, ownership_path):
    Unit.objects.update(contact_name="Seller", contact_phone="+201005550101")

    staff_client.delete(ownership_path)

    assert Unit.objects.values_list("contact_name", "contact_phone").get() == ("", "")


def test_neither_buyer_nor_seller_sees_the_earlier_records(staff_client, owner_client, ownership_path, unit, records):
    assert all(get_results(owner_client.get(path)) for path in OWNER_LISTS)
    staff_client.delete(ownership_path)
    registration = RegistrationFactory(building=unit.building, unit_number=unit.number)

    staff_client.post(f"/registrations/{registration.id}/approve")

    clients = [create_client(registration.user), owner_client]
    assert not any(get_results(client.get(path)) for client in clients for path in OWNER_LISTS)


def test_tenant_passes_to_the_remaining_owner(staff_client, guard_client, ownership_path, owner, unit, records):
    create_owner(unit, status="disabled")
    create_owner(unit)

    staff_client.delete(ownership_path)
    staff_client.post(f"/users/{owner.id}/disable")

    assert list_scan_reasons(guard_client, records) == ["revoked", "revoked", None]


def test_remaining_owner_keeps_bookings_and_requests(staff_client, ownership_path, unit, records):
    create_owner(unit)

    staff_client.delete(ownership_path)

    assert (Booking.objects.get().status, list_request_statuses(records)[0]) == ("confirmed", "quoted")


def test_permit_for_another_unit_of_the_seller_stays_valid(
    staff_client, guard_client, owner, owner_client, ownership_path
):
    permit = create_permit(owner_client, Ownership.objects.create(user=owner, unit=UnitFactory()).unit)

    staff_client.delete(ownership_path)

    assert scan_pass(guard_client, permit)["result"] == "ok"


def test_ownership_ends_once(staff_client, ownership_path):
    staff_client.delete(ownership_path)

    assert get_refusal(staff_client.delete(ownership_path)) == (404, "not_found")


@pytest.mark.django_db(transaction=True)
def test_permit_created_during_a_sale_does_not_survive_it(staff_client, owner, unit, ownership_path):
    creates = [partial(create_client(owner).post, "/passes", build_permit_body(unit)) for _ in range(6)]

    run_concurrently([partial(staff_client.delete, ownership_path), *creates])

    assert not GatePass.objects.filter(status="active").exists()


def test_former_owner_is_notified(owner_client, staff_client, ownership_path):
    staff_client.delete(ownership_path)

    assert [entry["kind"] for entry in get_results(owner_client.get("/notifications"))] == ["ownership_ended"]
