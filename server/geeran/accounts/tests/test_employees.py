import pytest
from django.core.management import CommandError, call_command

from geeran.accounts.models import User
from tests.support import get_refusal

pytestmark = pytest.mark.django_db

GUARD_BODY = {"email": "guard@example.com", "fullName": "Gate Guard", "phone": "0111 234 5678", "role": "guard"}


def test_create_staff_makes_an_approved_account():
    call_command("create_staff", email="Laila@Example.com", full_name="Laila Kamel")

    assert User.objects.values_list("email", "role", "status").get() == ("laila@example.com", "staff", "approved")


def test_create_staff_names_an_invalid_option():
    with pytest.raises(CommandError, match="email"):
        call_command("create_staff", email="laila", full_name="Laila Kamel")


def test_staff_create_an_approved_guard(staff_client):
    guard = staff_client.post("/users", GUARD_BODY).json()

    assert (guard["role"], guard["status"], guard["phone"]) == ("guard", "approved", "+201112345678")


def test_address_that_signed_in_without_registering_becomes_the_guard(staff_client):
    user = User.objects.create(email=GUARD_BODY["email"])

    assert staff_client.post("/users", GUARD_BODY).json()["id"] == str(user.id)


def test_rejected_applicant_becomes_the_guard(staff_client):
    User.objects.create(email=GUARD_BODY["email"], full_name="Gate Guard", status="rejected")

    assert staff_client.post("/users", GUARD_BODY).json()["role"] == "guard"


def test_address_of_an_owner_is_taken(staff_client, owner):
    assert get_refusal(staff_client.post("/users", GUARD_BODY | {"email": owner.email})) == (409, "email_taken")
