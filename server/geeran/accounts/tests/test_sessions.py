from datetime import timedelta

from geeran.accounts.models import UserStatus
from tests.support import create_client, get_refusal


def test_session_ends_after_90_idle_days(owner_client, time_machine):
    time_machine.move_to(timedelta(days=90, seconds=1))

    assert get_refusal(owner_client.get("/me")) == (401, "unauthenticated")


def test_use_extends_a_session(owner_client, time_machine):
    time_machine.move_to(timedelta(days=80))
    owner_client.get("/me")
    time_machine.shift(timedelta(days=80))

    assert owner_client.get("/me").status_code == 200


def test_sign_out_revokes_the_token(owner_client):
    owner_client.post("/auth/sign-out")

    assert get_refusal(owner_client.get("/me")) == (401, "unauthenticated")


def test_sign_out_keeps_other_sessions(owner, owner_client):
    create_client(owner).post("/auth/sign-out")

    assert owner_client.get("/me").status_code == 200


def test_status_is_read_on_every_request(owner, owner_client):
    owner.status = UserStatus.DISABLED
    owner.save()

    assert get_refusal(owner_client.get("/passes")) == (403, "pending")


def test_malformed_token_is_refused(anonymous_client):
    response = anonymous_client.get("/me", headers={"Authorization": "Bearer not.a.token"})

    assert get_refusal(response) == (401, "unauthenticated")


def test_phone_does_not_cache_a_response(owner_client):
    assert owner_client.get("/passes")["Cache-Control"] == "no-store"
