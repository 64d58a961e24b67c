import pytest
from django.utils import timezone

from geeran.maintenance.models import MaintenanceRequest
from geeran.maintenance.selectors import count_waiting_for_staff
from geeran.maintenance.services import anonymize_requests, cancel_unapproved_requests
from geeran.maintenance.tests.support import build_request_body, create_request, post_action, post_request
from geeran.media.models import Photo
from geeran.media.tests.support import upload_photo
from geeran.units.models import Unit
from geeran.units.tests.factories import UnitFactory, create_owner
from tests.support import count_statements, create_client, get_refusal, get_results


def list_ids(client, **query):
    return [request["id"] for request in get_results(client.get("/maintenance-requests", query))]


def test_new_request_is_submitted_with_its_photos_in_order(owner_client, unit):
    keys = [upload_photo(owner_client) for _ in range(2)]

    request = post_request(owner_client, unit, photoKeys=keys).json()

    assert request == {**request, "status": "submitted", "photoKeys": keys, "cost": None, "currency": "EGP"}


@pytest.mark.parametrize(
    ("description", "expected_status"), [("  123456789  ", 422), ("x" * 10, 201), ("🚰" * 1000, 201), ("x" * 1001, 422)]
)
def test_description_is_from_10_to_1000_characters(owner_client, unit, description, expected_status):
    assert post_request(owner_client, unit, description=description).status_code == expected_status


def test_request_takes_at_most_5_photos(owner_client, unit):
    response = post_request(owner_client, unit, photoKeys=[upload_photo(owner_client) for _ in range(6)])

    assert response.json()["fields"] == {"photoKeys": "max_length"}


def test_photo_key_of_another_user_is_refused(owner_client, other_owner_client, unit):
    response = post_request(owner_client, unit, photoKeys=[upload_photo(other_owner_client)])

    assert get_refusal(response) == (422, "photo_not_found")


def test_refusal_leaves_the_other_photos_attachable(owner_client, other_owner_client, unit):
    key = upload_photo(owner_client)
    post_request(owner_client, unit, photoKeys=[key, upload_photo(other_owner_client)])

    assert post_request(owner_client, unit, photoKeys=[key]).status_code == 201


def test_preferred_date_follows_the_compound_calendar(owner, unit, time_machine):
    time_machine.move_to("2027-01-10T22:30Z")

    response = post_request(create_client(owner), unit, preferredDate="2027-01-10")

    assert get_refusal(response) == (422, "preferred_date_past")


def test_request_needs_an_owned_unit(other_owner_client, unit):
    assert get_refusal(post_request(other_owner_client, unit)) == (404, "unit_not_owned")


def test_replay_with_photos_returns_the_first_request(owner_client, unit):
    body = build_request_body(unit, photoKeys=[upload_photo(owner_client)])

    first, second = (owner_client.post("/maintenance-requests", body, headers={"Idempotency-Key": "a"}) for _ in "12")

    assert second.json() == first.json()


def test_request_and_photo_are_visible_to_co_owners_and_staff_only(
    owner_client, other_owner_client, staff_client, unit
):
    key = upload_photo(owner_client)
    request_id = create_request(owner_client, unit, photoKeys=[key])
    clients = [create_client(create_owner(unit)), staff_client, other_owner_client]

    for path in (f"/maintenance-requests/{request_id}", f"/media/{key}"):
        assert [client.get(path).status_code for client in clients] == [200, 200, 404]


def test_buyer_sees_no_earlier_request(owner_client, unit):
    create_request(owner_client, unit)
    Unit.objects.update(owned_since=timezone.now())

    assert list_ids(create_client(create_owner(unit))) == []


def test_only_staff_get_the_phone_of_the_owner(owner, owner_client, staff_client, unit):
    path = f"/maintenance-requests/{create_request(owner_client, unit)}"

    assert [client.get(path).json()["ownerPhone"] for client in (staff_client, owner_client)] == [owner.phone, None]


def test_owner_list_is_newest_first(owner_client, unit):
    request_ids = [create_request(owner_client, unit) for _ in range(3)]

    assert list_ids(owner_client) == request_ids[::-1]


def test_staff_queue_has_the_open_requests_oldest_first(owner_client, staff_client, unit):
    first, _, third = (create_request(owner_client, unit, status) for status in ("quoted", "completed", "submitted"))

    assert list_ids(staff_client, status="open") == [first, third]


def test_list_filters_by_status(owner_client, unit):
    quoted_id, _ = (create_request(owner_client, unit, status) for status in ("quoted", "assigned"))

    assert list_ids(owner_client, status="quoted") == [quoted_id]


@pytest.mark.parametrize("search", ["احمد", "c9 · ٧٧", "01005550177", "HEATER", "heater c9"])
def test_search_matches_owner_unit_or_description(owner_client, staff_client, unit, search):
    create_request(owner_client, unit)
    other_unit = UnitFactory(building="C9", number="77")
    other_client = create_client(create_owner(other_unit, full_name="أحمد سمير", phone="+201005550177"))
    expected_id = create_request(other_client, other_unit, description="The water heater is cold.")

    assert list_ids(staff_client, search=search) == [expected_id]


@pytest.mark.parametrize("client_name", ["owner_client", "staff_client"])
def test_list_takes_as_many_statements_for_20_rows_as_for_1(request, owner_client, staff_client, unit, client_name):
    def count_after_adding(row_count):
        for _ in range(row_count):
            post_action(staff_client, create_request(owner_client, unit), "notes")
        return count_statements(lambda: request.getfixturevalue(client_name).get("/maintenance-requests"))

    assert count_after_adding(1) == count_after_adding(19) == 4


def test_count_for_staff_omits_requests_that_wait_for_others(owner_client, unit):
    for status in ("submitted", "assigned", "approved", "quoted", "in_progress", "completed"):
        create_request(owner_client, unit, status)

    assert count_waiting_for_staff() == 3


def test_approved_work_outlasts_the_last_owner(owner_client, unit):
    for status in ("quoted", "approved"):
        create_request(owner_client, unit, status)

    cancel_unapproved_requests(requests=MaintenanceRequest.objects.filter(unit_id=unit.id))

    assert set(MaintenanceRequest.objects.values_list("status", flat=True)) == {"cancelled", "approved"}


def test_anonymized_request_keeps_its_cost_and_loses_personal_data(owner_client, staff_client, unit):
    request_id = create_request(owner_client, unit, "assigned", photoKeys=[upload_photo(owner_client)])
    post_action(staff_client, request_id, "quote", comment="For Mona")
    post_action(staff_client, request_id, "notes")

    anonymize_requests(requests=MaintenanceRequest.objects.all())

    request = staff_client.get(f"/maintenance-requests/{request_id}").json()
    erased_values = {"ownerId": None, "ownerName": None, "description": "", "photoKeys": [], "staffNotes": []}
    assert request == {**request, **erased_values, "cost": "350.00"}
    assert (request["timeline"][-1]["comment"], Photo.objects.count()) == ("", 0)
