from geeran.accounts.tests.factories import UserFactory
from geeran.emergency.models import EmergencyContact
from geeran.units.tests.factories import RegistrationFactory
from tests.support import create_client


def test_account_lists_the_owned_units(owner_client, unit):
    assert [entry["label"] for entry in owner_client.get("/me").json()["units"]] == [f"B1 · {unit.number}"]


def test_account_has_the_current_utc_offset(owner, time_machine):
    time_machine.move_to("2027-07-01T12:00Z")

    assert create_client(owner).get("/me").json()["utcOffsetMinutes"] == 180


def test_disabled_account_has_the_management_number(db):
    EmergencyContact.objects.create(label="Office", number="19123", is_management=True)

    assert create_client(UserFactory(status="disabled")).get("/me").json()["managementNumber"] == "19123"


def test_update_changes_only_the_given_fields(owner, owner_client):
    account = owner_client.patch("/me", {"phone": "0122 555 0109"}).json()

    assert (account["fullName"], account["phone"]) == (owner.full_name, "+201225550109")


def test_update_cannot_change_the_role(owner_client):
    assert owner_client.patch("/me", {"role": "staff"}).json()["role"] == "owner"


def test_queue_counts_include_only_pending_registrations(staff_client):
    RegistrationFactory()
    RegistrationFactory(status="rejected")

    assert staff_client.get("/queue-counts").json()["registrations"] == 1
