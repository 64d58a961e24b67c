from collections import Counter
from functools import partial

import pytest
from django.db import IntegrityError

from geeran.accounts.models import User
from geeran.media.models import Photo
from geeran.media.tests.support import upload_photo
from geeran.notifications.models import Notification
from geeran.rentals.models import RentalListing
from geeran.rentals.selectors import count_waiting_for_staff
from geeran.rentals.tests.factories import ListingFactory
from geeran.units.tests.factories import UnitFactory, create_owner
from tests.support import count_statements, create_client, get_refusal, get_results, run_concurrently


def post_listing(client, unit, **overrides):
    body = {"unitId": unit.id, "bedrooms": 2, "price": "15000", "period": "month", "description": "Furnished."}
    return client.post("/listings", body | overrides)


def send_action(client, listing, action, **body):
    return client.post(f"/listings/{listing.id}/{action}", body)


def list_ids(client, query=""):
    return [listing["id"] for listing in get_results(client.get(f"/listings?{query}"))]


@pytest.fixture
def create_own_listing(owner, unit):
    return partial(ListingFactory, owner=owner, unit=unit)


def test_listing_enters_browse_only_when_approved(owner_client, other_owner_client, staff_client, unit):
    listing_id = post_listing(owner_client, unit).json()["id"]
    assert list_ids(other_owner_client) == []

    staff_client.post(f"/listings/{listing_id}/approve", {"version": 1})

    assert list_ids(other_owner_client) == [listing_id]


def test_unit_of_another_owner_is_refused(owner_client):
    assert get_refusal(post_listing(owner_client, UnitFactory())) == (404, "unit_not_owned")


def test_price_in_arabic_digits_is_normalized(owner_client, unit):
    assert post_listing(owner_client, unit, price="١٢٬٥٠٠٫٥").json()["price"] == "12500.50"


@pytest.mark.parametrize("overrides", [{"price": "0"}, {"bedrooms": -1}, {"period": "year"}, {"description": " "}])
def test_invalid_field_is_named(owner_client, unit, overrides):
    assert post_listing(owner_client, unit, **overrides).json()["fields"].keys() == overrides.keys()


def test_ninth_photo_is_refused(owner_client, unit):
    response = post_listing(owner_client, unit, photoKeys=[upload_photo(owner_client) for _ in range(9)])

    assert response.json()["fields"] == {"photoKeys": "max_length"}


def test_second_live_listing_is_refused_on_approval(staff_client, create_own_listing):
    create_own_listing()

    response = send_action(staff_client, create_own_listing(status="pending"), "approve")

    assert get_refusal(response) == (409, "unit_already_listed")
    assert not Notification.objects.exists()


def test_listing_names_the_other_live_listing_of_its_unit(staff_client, create_own_listing):
    live_listing = create_own_listing()
    listings = [live_listing, create_own_listing(status="pending"), ListingFactory(status="pending")]

    live_ids = [staff_client.get(f"/listings/{listing.id}").json()["liveListingId"] for listing in listings]

    assert live_ids == [None, str(live_listing.id), None]


def test_second_live_listing_is_refused_on_resuming(owner_client, create_own_listing):
    create_own_listing()

    response = send_action(owner_client, create_own_listing(status="paused"), "resume")

    assert get_refusal(response) == (409, "unit_already_listed")


def test_database_refuses_a_second_live_listing(create_own_listing):
    create_own_listing()

    with pytest.raises(IntegrityError):
        create_own_listing()


@pytest.mark.django_db(transaction=True)
def test_concurrent_approvals_give_a_unit_one_live_listing(staff, create_own_listing):
    listings = [create_own_listing(status="pending") for _ in range(8)]

    responses = run_concurrently([partial(send_action, create_client(staff), item, "approve") for item in listings])

    assert Counter(map(get_refusal, responses)) == {(200, None): 1, (409, "unit_already_listed"): 7}


@pytest.mark.parametrize("body", [{"version": 1}, {}])
def test_approval_of_an_earlier_version_is_refused(owner_client, staff_client, create_own_listing, body):
    listing = create_own_listing(status="pending")
    owner_client.patch(f"/listings/{listing.id}", {"price": "1"})

    assert get_refusal(send_action(staff_client, listing, "approve", **body)) == (409, "listing_changed")


def test_edited_listing_is_approved_by_its_version(owner_client, staff_client, create_own_listing):
    listing = create_own_listing(status="pending")
    version = owner_client.patch(f"/listings/{listing.id}", {"price": "1"}).json()["version"]

    assert send_action(staff_client, listing, "approve", version=version).json()["status"] == "live"


def test_unedited_listing_is_approved_without_a_body(staff_client, create_own_listing):
    listing = create_own_listing(status="pending")

    assert staff_client.post(f"/listings/{listing.id}/approve").json()["status"] == "live"


def test_edit_does_not_overwrite_a_concurrent_edit(owner_client, unit, create_own_listing):
    path = f"/listings/{create_own_listing().id}"
    create_client(create_owner(unit)).patch(path, {"price": "1", "version": 1})

    response = owner_client.patch(path, {"price": "2", "version": 1})

    assert get_refusal(response) == (409, "listing_edit_conflict")
    assert owner_client.get(path).json()["price"] == "1.00"


def test_retry_of_a_saved_edit_is_no_conflict(owner_client, create_own_listing):
    path = f"/listings/{create_own_listing().id}"
    owner_client.patch(path, {"price": "1", "version": 1})

    assert owner_client.patch(path, {"price": "1", "version": 1}).json()["version"] == 2


def test_unchanged_paused_listing_resumes_without_review(owner_client, create_own_listing):
    listing = create_own_listing()
    send_action(owner_client, listing, "pause")
    owner_client.patch(f"/listings/{listing.id}", {"price": "15000"})

    assert send_action(owner_client, listing, "resume").json()["status"] == "live"


@pytest.mark.parametrize("status", ["live", "paused", "rejected"])
def test_edit_returns_the_listing_to_review(owner_client, create_own_listing, status):
    listing = create_own_listing(status=status, rejection_reason="No photos.")

    edited = owner_client.patch(f"/listings/{listing.id}", {"bedrooms": 3}).json()

    assert (edited["status"], edited["rejectionReason"]) == ("pending", "")


@pytest.mark.parametrize("status", ["pending", "rejected"])
@pytest.mark.parametrize("action", ["pause", "resume"])
def test_owner_cannot_skip_the_review(owner_client, create_own_listing, status, action):
    response = send_action(owner_client, create_own_listing(status=status), action)

    assert get_refusal(response) == (409, "invalid_transition")


def test_taking_a_listing_down_notifies_its_owner(owner, staff_client, create_own_listing):
    send_action(staff_client, create_own_listing(), "reject", rejectionReason="Wrong price.")

    assert Notification.objects.values_list("user", "kind").get() == (owner.id, "listing_rejected")


def test_co_owner_lists_the_units_listings_in_any_status(unit, create_own_listing):
    listing = create_own_listing(status="rejected")
    co_owner = create_owner(unit)

    assert list_ids(create_client(co_owner), f"ownerId={co_owner.id}") == [str(listing.id)]


def test_owner_cannot_list_the_pending_listings_of_another(owner, other_owner_client, create_own_listing):
    create_own_listing(status="pending")

    assert list_ids(other_owner_client, f"ownerId={owner.id}&status=pending") == []


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/pause")])
def test_live_listing_of_another_owner_cannot_be_changed(owner_client, method, suffix):
    response = owner_client.generic(method, f"/listings/{ListingFactory().id}{suffix}")

    assert get_refusal(response) == (404, "not_found")


def test_listing_of_a_disabled_owner_is_hidden(owner_client):
    listing = ListingFactory()
    User.objects.filter(id=listing.owner_id).update(status="disabled")

    assert list_ids(owner_client) == []
    assert owner_client.get(f"/listings/{listing.id}").status_code == 404


@pytest.mark.parametrize(
    ("query", "expected_prices"),
    [
        ("bedrooms=1", ["9000.00"]),
        ("minBedrooms=3", ["30000.00", "2000.00"]),
        ("maxPrice=9000", ["9000.00"]),
        ("minPrice=9000.01", ["30000.00"]),
        ("period=day&maxPrice=9000", ["2000.00"]),
    ],
)
def test_browse_is_filtered(owner_client, query, expected_prices):
    ListingFactory(bedrooms=1, price="9000")
    ListingFactory(bedrooms=3, price="2000", period="day")
    ListingFactory(bedrooms=4, price="30000")

    assert [listing["price"] for listing in get_results(owner_client.get(f"/listings?{query}"))] == expected_prices


@pytest.mark.parametrize(("status", "expected_status_code"), [("live", 200), ("pending", 404), ("paused", 404)])
def test_other_owners_read_photos_only_while_live(owner_client, other_owner_client, unit, status, expected_status_code):
    key = upload_photo(owner_client)
    post_listing(owner_client, unit, photoKeys=[key])
    RentalListing.objects.update(status=status)

    assert other_owner_client.get(f"/media/{key}").status_code == expected_status_code


def test_deleting_a_listing_deletes_its_photos(owner_client, unit):
    listing = post_listing(owner_client, unit, photoKeys=[upload_photo(owner_client)]).json()

    owner_client.delete(f"/listings/{listing['id']}")

    assert not Photo.objects.exists()


def test_review_queue_is_oldest_first(staff_client):
    ListingFactory()
    expected_ids = [str(listing.id) for listing in ListingFactory.create_batch(2, status="pending")]

    assert (list_ids(staff_client, "status=pending"), count_waiting_for_staff()) == (expected_ids, 2)


def test_list_takes_two_statements(owner_client):
    ListingFactory.create_batch(20)

    assert count_statements(lambda: owner_client.get("/listings")) == 2
