import pytest

from geeran.gate.tests.support import create_tenant
from geeran.units.tests.factories import UnitFactory, create_owner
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


@pytest.mark.parametrize("search", ["c7 ٣", "dina", "lotfy"])
def test_search_matches_address_owner_or_contact(staff_client, search):
    create_owner(UnitFactory(building="C7", number="3", contact_name="Samir Lotfy"), full_name="Dina Samir")
    UnitFactory(building="C7", number="4")

    assert list_labels(staff_client, search=search) == ["C7 · 3"]


def test_added_unit_is_normalized(staff_client):
    assert staff_client.post("/units", {"building": " b7", "number": "١٢"}).json()["label"] == "B7 · 12"


def test_unit_cannot_be_added_twice(staff_client, unit):
    response = staff_client.post("/units", {"building": unit.building, "number": unit.number})

    assert get_refusal(response) == (409, "unit_exists")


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
