import pytest
from django.db import connection

from geeran.accounts.models import User
from geeran.accounts.tests.factories import StaffFactory, UserFactory
from geeran.gate.tests.support import scan_and_record, scan_pass
from geeran.maintenance.tests.support import create_request, post_action
from geeran.media.tests.support import list_stored_files, upload_photo
from geeran.rentals.tests.factories import ListingFactory
from geeran.units.services import add_owner
from geeran.units.tests.factories import RegistrationFactory, UnitFactory, create_owner
from tests.support import create_client, get_refusal, get_results


def list_tables_containing(*texts):
    tables = []
    with connection.cursor() as cursor:
        for table in connection.introspection.table_names():
            cursor.execute(f"SELECT row::text FROM {connection.ops.quote_name(table)} AS row")
            if any(text in row for (row,) in cursor.fetchall() for text in texts):
                tables.append(table)
    return tables


def get_personal_data(user):
    return user.full_name, user.phone, user.email


@pytest.fixture
def owner(db):
    """A name that no other fixture's name contains."""
    unit = UnitFactory(contact_name="Mona Adel", contact_phone="+201225550177")
    return create_owner(unit, full_name="Mona Adel", phone="+201225550177", email="mona@example.com")


@pytest.fixture
def history(owner, owner_client, guard_client, staff_client, unit, records):
    """Spreads the owner's name and phone over every feature."""
    text = f"Call {owner.full_name} on {owner.phone}."
    second_unit = UnitFactory()
    create_owner(second_unit)
    add_owner(unit=second_unit, user=owner)
    RegistrationFactory(user=owner, building="C1", unit_number="9")
    UnitFactory(building="C1", number="9", contact_name=owner.full_name)
    UnitFactory(contact_name="M. Adel", contact_phone=owner.phone)
    manual_entry = {"holderName": owner.full_name, "building": "B1", "unitNumber": second_unit.number}
    feedback = {"type": "complaint", "subject": text, "body": text, "photoKey": upload_photo(owner_client)}
    responses = [
        scan_and_record(guard_client, records.owner_code),
        guard_client.post("/gate-events", manual_entry | {"manualReason": "Flat battery"}),
        owner_client.post("/feedback", feedback, headers={"Idempotency-Key": "key"}),
        owner_client.post("/devices", {"platform": "ios", "pushHandle": "handle-of-mona"}),
        post_action(staff_client, records.request_ids["in_progress"], "notes", text=text),
        post_action(owner_client, records.request_ids["quoted"], "cancel", reason=text),
    ]
    responses.append(staff_client.post(f"/feedback/{responses[2].json()['id']}/replies", {"text": text}))
    assert all(response.status_code < 300 for response in responses)


def test_no_table_keeps_the_name_phone_or_address(owner, owner_client, history):
    assert len(list_tables_containing(*get_personal_data(owner))) >= 8

    owner_client.delete("/me")

    assert list_tables_containing(*get_personal_data(owner), "handle-of-mona") == []


def test_no_photo_file_remains(owner_client, history, settings, django_capture_on_commit_callbacks):
    upload_photo(owner_client)
    assert list_stored_files(settings)

    with django_capture_on_commit_callbacks(execute=True):
        owner_client.delete("/me")

    assert list_stored_files(settings) == []


def test_listing_of_a_co_owner_loses_only_the_photos_of_the_deleted_user(owner_client, unit):
    co_owner = create_owner(unit)
    kept_key = upload_photo(create_client(co_owner))
    listing = ListingFactory(unit=unit, owner=co_owner, photo_keys=[upload_photo(owner_client), kept_key])

    owner_client.delete("/me")

    listing.refresh_from_db()
    assert list(map(str, listing.photo_keys)) == [kept_key]


def test_completed_request_keeps_its_cost(owner_client, staff_client, records):
    owner_client.delete("/me")

    request = staff_client.get(f"/maintenance-requests/{records.request_ids['completed']}").json()

    assert (request["category"], request["cost"], request["description"]) == ("plumbing", "350.00", "")


def test_running_work_can_still_be_completed(owner_client, staff_client, records):
    owner_client.delete("/me")

    assert post_action(staff_client, records.request_ids["in_progress"], "complete").json()["status"] == "completed"


def test_gate_events_stay_without_the_name(owner_client, guard_client, staff_client, unit, records):
    scan_and_record(guard_client, records.owner_code)

    owner_client.delete("/me")

    [event] = get_results(staff_client.get("/gate-events"))
    assert (event["holderName"], event["unitLabel"], event["direction"]) == (None, unit.label, "in")


def test_passes_are_revoked(owner_client, guard_client, records):
    owner_client.delete("/me")

    assert scan_pass(guard_client, records.tenant_pass)["reason"] == "revoked"


def test_every_session_ends(owner, owner_client):
    other_device = create_client(owner)

    owner_client.delete("/me")

    assert get_refusal(other_device.get("/me")) == (401, "unauthenticated")


def test_address_is_free_for_a_new_account(owner, owner_client):
    owner_client.delete("/me")

    assert User.objects.create(email=owner.email).id != owner.id


def test_deleted_account_cannot_be_enabled(owner, owner_client, staff_client):
    owner_client.delete("/me")

    assert get_refusal(staff_client.post(f"/users/{owner.id}/enable")) == (404, "not_found")


def test_scans_of_a_deleted_guard_stay_without_the_name(guard_client, staff_client):
    guard_client.post("/scans", {"payload": "text"})

    guard_client.delete("/me")

    assert get_results(staff_client.get("/gate-events"))[0]["guardName"] == ""


def test_reply_of_deleted_staff_stays_in_the_thread(owner_client, staff_client):
    StaffFactory()
    feedback = owner_client.post("/feedback", {"type": "complaint", "subject": "Noise", "body": "Drilling at night."})
    staff_client.post(f"/feedback/{feedback.json()['id']}/replies", {"text": "We will stop it."})

    staff_client.delete("/me")

    assert get_results(owner_client.get("/feedback"))[0]["replies"][0]["text"] == "We will stop it."


def test_last_staff_account_cannot_be_deleted(staff_client):
    assert get_refusal(staff_client.delete("/me")) == (409, "last_staff")


def test_applicant_cannot_erase_a_contact_by_typing_its_phone(db):
    unit = UnitFactory(contact_name="Omar Hassan", contact_phone="+201005550104")

    create_client(UserFactory(status="pending", phone=unit.contact_phone)).delete("/me")

    unit.refresh_from_db()
    assert unit.contact_name == "Omar Hassan"


def test_seller_leaves_no_name_in_a_manual_entry(owner, owner_client, unit, guard_client, staff_client):
    RegistrationFactory(user=owner, building=unit.building, unit_number=unit.number, status="approved")
    entry = {
        "holderName": owner.full_name,
        "building": unit.building,
        "unitNumber": unit.number,
        "manualReason": "No phone",
    }
    assert guard_client.post("/gate-events", entry).status_code == 201
    staff_client.delete(f"/units/{unit.id}/owners/{owner.id}")

    owner_client.delete("/me")

    assert list_tables_containing(owner.full_name) == []


def test_open_request_passes_to_a_co_owner(owner_client, staff_client, unit):
    co_owner = create_owner(unit)
    request_id = create_request(owner_client, unit, "quoted")

    owner_client.delete("/me")

    request = staff_client.get(f"/maintenance-requests/{request_id}").json()
    assert (request["status"], request["ownerPhone"]) == ("quoted", co_owner.phone)
