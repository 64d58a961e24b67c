import pytest

from geeran.accounts.models import UserStatus
from geeran.accounts.tests.factories import UserFactory
from geeran.notifications.models import Notification
from geeran.units.models import Ownership, Unit
from geeran.units.tests.factories import RegistrationFactory, UnitFactory
from tests.support import count_statements, create_client, get_refusal, get_results, run_concurrently

pytestmark = pytest.mark.django_db

BODY = {"fullName": "Omar Hassan", "phone": "01005550104", "building": "b7", "unitNumber": "١٢"}


@pytest.fixture
def applicant_client():
    return create_client(UserFactory(status=UserStatus.PENDING, full_name="", phone=""))


def post_registration(client, **overrides):
    return client.post("/registrations", BODY | overrides)


def approve(staff_client, response):
    return staff_client.post(f"/registrations/{response.json()['id']}/approve")


def reject(staff_client, response):
    return staff_client.post(f"/registrations/{response.json()['id']}/reject", {"rejectionReason": "No such unit"})


def test_registration_grants_nothing(applicant_client):
    post_registration(applicant_client)

    account = applicant_client.get("/me").json()
    assert (account["status"], account["units"]) == ("pending", [])


def test_applicant_learns_nothing_about_the_unit(applicant_client, unit):
    post_registration(applicant_client, building=unit.building, unitNumber=unit.number)

    [registration] = get_results(applicant_client.get("/registrations"))
    assert not {"ownerNames", "isUnitOnRecord", "isPhoneMatching"} & registration.keys()


def test_applicant_never_receives_the_contact_on_record(applicant_client):
    UnitFactory(building="B7", number="12", contact_name="Hany Lotfy", contact_phone="+201005550105")

    registrations = [
        post_registration(applicant_client).json(),
        *get_results(applicant_client.get("/registrations")),
        applicant_client.get("/me").json()["latestRegistration"],
    ]

    assert [registration["unit"] for registration in registrations] == [None, None, None]


def test_approval_creates_the_unit_and_opens_the_account(applicant_client, staff_client):
    approve(staff_client, post_registration(applicant_client))

    account = applicant_client.get("/me").json()
    assert (account["status"], account["units"][0]["label"]) == ("approved", "B7 · 12")


def test_approval_notifies_the_applicant(applicant_client, staff_client):
    approve(staff_client, post_registration(applicant_client))

    assert Notification.objects.get().kind == "registration_approved"


def test_approving_a_co_owner_notifies_the_existing_owner(applicant_client, staff_client, owner, unit):
    approve(staff_client, post_registration(applicant_client, building=unit.building, unitNumber=unit.number))

    assert Notification.objects.get(user=owner).kind == "co_owner_added"


def test_approving_a_co_owner_keeps_owned_since(applicant_client, staff_client, unit):
    approve(staff_client, post_registration(applicant_client, building=unit.building, unitNumber=unit.number))

    assert Unit.objects.get().owned_since == unit.owned_since


def test_decided_registration_cannot_be_decided_again(applicant_client, staff_client):
    registration = post_registration(applicant_client)
    approve(staff_client, registration)

    assert get_refusal(reject(staff_client, registration)) == (409, "invalid_transition")


@pytest.mark.django_db(transaction=True)
def test_concurrent_approvals_create_one_ownership(applicant_client, staff):
    registration = post_registration(applicant_client)
    clients = [create_client(staff) for _ in range(4)]

    responses = run_concurrently([lambda client=client: approve(client, registration) for client in clients])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert Ownership.objects.count() == 1


def test_rejected_applicant_sees_the_reason(applicant_client, staff_client):
    reject(staff_client, post_registration(applicant_client))

    account = applicant_client.get("/me").json()
    assert (account["status"], account["latestRegistration"]["rejectionReason"]) == ("rejected", "No such unit")


def test_rejected_applicant_can_resubmit(applicant_client, staff_client):
    reject(staff_client, post_registration(applicant_client))

    post_registration(applicant_client, unitNumber="13")

    assert applicant_client.get("/me").json()["status"] == "pending"


def test_pending_applicant_corrects_the_registration(applicant_client):
    post_registration(applicant_client)
    post_registration(applicant_client, unitNumber="13")

    assert [entry["unitNumber"] for entry in get_results(applicant_client.get("/registrations"))] == ["13"]


def test_disabled_user_cannot_register():
    assert get_refusal(post_registration(create_client(UserFactory(status=UserStatus.DISABLED)))) == (403, "pending")


def test_owner_stays_approved_when_a_further_unit_is_rejected(owner_client, staff_client):
    reject(staff_client, post_registration(owner_client))

    assert owner_client.get("/me").json()["status"] == "approved"


def test_owner_cannot_register_an_owned_unit(owner_client, unit):
    assert get_refusal(post_registration(owner_client, building=unit.building, unitNumber=unit.number)) == (
        409,
        "already_owner",
    )


def test_owner_cannot_register_a_further_unit_twice(owner_client):
    post_registration(owner_client)

    assert get_refusal(post_registration(owner_client)) == (409, "registration_pending")


def test_owner_has_at_most_ten_pending_registrations(owner, owner_client):
    RegistrationFactory.create_batch(10, user=owner, building="C1")

    assert get_refusal(post_registration(owner_client)) == (409, "too_many_registrations")


def test_disabled_staff_see_no_registrations():
    RegistrationFactory()

    assert get_results(create_client(UserFactory(role="staff", status="disabled")).get("/registrations")) == []


def test_staff_see_the_current_owners(staff_client, owner, unit):
    RegistrationFactory(building=unit.building, unit_number=unit.number)

    assert get_results(staff_client.get("/registrations"))[0]["ownerNames"] == [owner.full_name]


def test_staff_see_the_unit_with_its_contact_on_record(applicant_client, staff_client):
    unit = UnitFactory(building="B7", number="12", contact_name="Hany Lotfy", contact_phone="+201005550105")
    post_registration(applicant_client)

    [registration] = get_results(staff_client.get("/registrations"))

    assert registration["unit"] == {"id": str(unit.id), "contactName": "Hany Lotfy", "contactPhone": "+201005550105"}


@pytest.mark.parametrize(
    ("contact_phone", "expected"), [("+201005550104", True), ("+201005550105", False), ("", False)]
)
def test_staff_see_whether_the_phone_matches(applicant_client, staff_client, contact_phone, expected):
    UnitFactory(building="B7", number="12", contact_phone=contact_phone)
    post_registration(applicant_client)

    assert get_results(staff_client.get("/registrations"))[0]["isPhoneMatching"] is expected


@pytest.mark.parametrize("search", ["اسامه", "أُسامة", "0100 555", "b7 · ١٢"])
def test_search_ignores_spelling_variants(applicant_client, staff_client, search):
    post_registration(applicant_client, fullName="أسامة حسن")
    RegistrationFactory(building="C1")

    results = get_results(staff_client.get("/registrations", {"search": search}))

    assert [entry["fullName"] for entry in results] == ["أسامة حسن"]


def test_search_treats_wildcards_as_text(staff_client):
    RegistrationFactory()

    assert get_results(staff_client.get("/registrations", {"search": "%"})) == []


def test_queue_pages_run_oldest_first(staff_client):
    registrations = RegistrationFactory.create_batch(21)

    first_page = staff_client.get("/registrations", {"status": "pending"}).json()
    results = first_page["results"] + get_results(staff_client.get(first_page["next"]))

    assert [entry["id"] for entry in results] == [str(registration.id) for registration in registrations]


def test_queue_takes_two_statements(staff_client):
    RegistrationFactory.create_batch(20)

    assert count_statements(lambda: staff_client.get("/registrations")) == 2
