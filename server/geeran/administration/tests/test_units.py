import pytest

from geeran.gate.tests.support import create_tenant
from geeran.units.tests.factories import RegistrationFactory, UnitFactory, create_owner
from tests.support import count_statements, get_refusal, get_results


def list_labels(client, **query):
    return [unit["label"] for unit in get_results(client.get("/units", query))]


def test_units_are_in_numeric_order(staff_client):
    for building, number in [("B12", "1"), ("B2", "10"), ("B2", "9")]:
        UnitFactory(building=building, number=number)

    assert list_labels(staff_client) == ["B2 · 9", "B2 · 10", "B12 · 1"]


def test_second_page_continues_within_a_building(staff_client):
    for number in range(1, 23):
        UnitFactory(number=str(number))

    second_page = staff_client.get(staff_client.get("/units").json()["next"])

    assert [unit["number"] for unit in get_results(second_page)] == ["21", "22"]


@pytest.mark.parametrize("search", ["TW-9 3 A", "tw 9 3a", "TW9 03"])
def test_search_accepts_the_spellings_that_forms_accept(staff_client, search):
    UnitFactory(building="TW9", number="3A")

    assert list_labels(staff_client, search=search) == ["TW9 · 3A"]


@pytest.mark.parametrize("search", ["c7 ٣", "c-7 3", "dina", "lotfy"])
def test_search_matches_address_owner_or_contact(staff_client, search):
    create_owner(UnitFactory(building="C7", number="3", contact_name="Samir Lotfy"), full_name="Dina Samir")
    UnitFactory(building="C7", number="4")

    assert list_labels(staff_client, search=search) == ["C7 · 3"]


def test_added_unit_is_normalized(staff_client):
    assert staff_client.post("/units", {"building": " b7", "number": "١٢"}).json()["label"] == "B7 · 12"


def test_unit_cannot_be_added_twice(staff_client, unit):
    response = staff_client.post("/units", {"building": unit.building, "number": unit.number})

    assert get_refusal(response) == (409, "unit_exists")


def test_owner_sees_the_corrected_address(staff_client, owner_client, unit):
    staff_client.patch(f"/units/{unit.id}", {"building": " c7", "number": "٣"})

    assert owner_client.get("/me").json()["units"][0]["label"] == "C7 · 3"


def test_address_of_another_unit_is_refused(staff_client, unit):
    UnitFactory(building="C7", number="3")

    response = staff_client.patch(f"/units/{unit.id}", {"building": "c7", "number": "3"})

    assert get_refusal(response) == (409, "unit_exists")


@pytest.mark.parametrize(("status", "expected_building"), [("approved", "C7"), ("pending", "C77")])
def test_only_an_approved_registration_follows_the_address(staff_client, status, expected_building):
    unit = UnitFactory(building="C77", number="3")
    registration = RegistrationFactory(building="C77", unit_number="3", status=status)

    staff_client.patch(f"/units/{unit.id}", {"building": "C7"})

    registration.refresh_from_db()
    assert registration.building == expected_building


def test_approving_the_owner_for_the_corrected_address_adds_no_ownership(staff_client, owner, unit):
    registration = RegistrationFactory(user=owner, building="C7", unit_number=unit.number)
    staff_client.patch(f"/units/{unit.id}", {"building": "C7"})

    response = staff_client.post(f"/registrations/{registration.id}/approve")

    assert (response.status_code, owner.ownerships.count()) == (200, 1)


def test_registration_is_compared_with_the_edited_contact(staff_client, unit):
    RegistrationFactory(building=unit.building, unit_number=unit.number, user__phone="+201005550188")

    staff_client.patch(f"/units/{unit.id}", {"contactName": "Dina Lotfy", "contactPhone": "0100 555 0188"})

    assert get_results(staff_client.get("/registrations"))[0]["isPhoneMatching"]


def test_empty_values_erase_the_contact(staff_client):
    unit = UnitFactory(contact_name="Dina Lotfy", contact_phone="+201005550188")

    edited_unit = staff_client.patch(f"/units/{unit.id}", {"contactName": "", "contactPhone": " "}).json()

    assert (edited_unit["contactName"], edited_unit["contactPhone"]) == ("", "")


def test_unit_shows_its_owners_and_tenants_without_a_pass_id(staff_client, owner, owner_client, unit):
    tenant = create_tenant(owner_client, unit)

    response = staff_client.get(f"/units/{unit.id}")

    assert response.json()["owners"][0]["fullName"] == owner.full_name
    assert response.json()["tenants"][0]["name"] == tenant["name"]
    assert tenant["passId"] not in response.content.decode()


def test_unit_list_takes_four_statements(staff_client):
    for _ in range(5):
        create_owner()

    assert count_statements(lambda: staff_client.get("/units")) == 4
