from functools import partial

import pytest

from geeran.emergency.models import EmergencyContact
from tests.support import create_client, get_refusal, get_results, run_concurrently


def add_contact(client, label="Security", **overrides):
    return client.post("/emergency-contacts", {"label": label, "number": "19123"} | overrides)


def list_values(client, field_name):
    return [contact[field_name] for contact in get_results(client.get("/emergency-contacts"))]


@pytest.fixture
def contact_paths(staff_client):
    return [f"/emergency-contacts/{add_contact(staff_client, label).json()['id']}" for label in ["AA", "BB", "CC"]]


@pytest.fixture
def full_list(db):
    EmergencyContact.objects.bulk_create(EmergencyContact(number="123", order=index) for index in range(50))


@pytest.mark.parametrize(("typed", "expected"), [("١٩ ١٢٣", "19123"), ("0100 555 0120", "+201005550120")])
def test_number_is_normalized(staff_client, typed, expected):
    assert add_contact(staff_client, number=typed).json()["number"] == expected


@pytest.mark.parametrize("number", ["12", "123456", "call us"])
def test_number_that_cannot_be_dialled_is_refused(staff_client, number):
    assert add_contact(staff_client, number=number).json()["fields"] == {"number": "invalid_phone"}


def test_new_contact_goes_last(guard_client, contact_paths):
    assert list_values(guard_client, "label") == ["AA", "BB", "CC"]


@pytest.mark.parametrize(("order", "expected"), [(0, ["BB", "AA", "CC"]), (9, ["AA", "CC", "BB"])])
def test_order_moves_the_contact(staff_client, contact_paths, order, expected):
    staff_client.patch(contact_paths[1], {"order": order})

    assert list_values(staff_client, "label") == expected


def test_deletion_leaves_no_gap_in_the_order(staff_client, contact_paths):
    staff_client.delete(contact_paths[0])

    assert list_values(staff_client, "order") == [0, 1]


def test_management_mark_moves_to_the_latest_contact(staff_client, contact_paths):
    for path in contact_paths[:2]:
        staff_client.patch(path, {"isManagement": True})

    assert list_values(staff_client, "isManagement") == [False, True, False]


@pytest.mark.django_db(transaction=True)
def test_concurrent_additions_leave_one_management_number(staff):
    run_concurrently([partial(add_contact, create_client(staff), isManagement=True) for _ in range(4)])

    assert list_values(create_client(staff), "isManagement") == [False, False, False, True]


def test_full_list_is_one_page(owner_client, full_list):
    assert len(list_values(owner_client, "id")) == 50


def test_full_list_takes_no_further_contact(staff_client, full_list):
    assert get_refusal(add_contact(staff_client)) == (409, "too_many_contacts")
