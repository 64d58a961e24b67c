import re
import threading
from collections import Counter
from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone

from geeran.accounts.models import SignInCode
from tests.support import create_client, get_refusal, run_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "mona@example.com"


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    time_machine.move_to(timezone.now(), tick=False)


def request_code(email=EMAIL):
    return create_client(None).post("/auth/code", {"email": email})


def receive_code():
    assert request_code().status_code == 204
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body).group()


def verify_code(code, email=EMAIL):
    return create_client(None).post("/auth/verify", {"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def break_smtp(settings):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", 1


def test_first_sign_in_creates_a_pending_owner():
    user = verify_code(receive_code()).json()["user"]

    assert (user["email"], user["role"], user["status"]) == (EMAIL, "owner", "pending")


def test_token_opens_the_account(anonymous_client):
    token = verify_code(receive_code()).json()["token"]

    assert anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()["email"] == EMAIL


def test_code_in_arabic_digits_is_accepted():
    code = receive_code().translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert verify_code(code, email=" MONA@example.com").status_code == 200


def test_code_is_not_stored_in_clear():
    code = receive_code()

    assert SignInCode.objects.get().code_hash != code


def test_wrong_code_is_refused():
    assert get_refusal(verify_code(build_wrong_code(receive_code()))) == (401, "wrong_sign_in_code")


def test_code_works_once():
    code = receive_code()
    verify_code(code)

    assert get_refusal(verify_code(code)) == (401, "expired_sign_in_code")


def test_code_expires_after_ten_minutes(time_machine):
    code = receive_code()
    time_machine.shift(timedelta(minutes=10))

    assert get_refusal(verify_code(code)) == (401, "expired_sign_in_code")


def test_new_code_replaces_the_earlier_one(time_machine, monkeypatch):
    codes = iter([42917, 555555])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(codes))
    earlier_code = receive_code()
    time_machine.shift(timedelta(minutes=1))
    receive_code()

    assert get_refusal(verify_code(earlier_code)) == (401, "wrong_sign_in_code")


def test_right_code_is_refused_after_five_wrong_ones():
    code = receive_code()
    for _ in range(5):
        verify_code(build_wrong_code(code))

    assert get_refusal(verify_code(code)) == (401, "too_many_attempts")


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_stop_at_five():
    wrong_code = build_wrong_code(receive_code())

    responses = run_concurrently([lambda: verify_code(wrong_code)] * 16)

    codes = Counter(response.json()["code"] for response in responses)
    assert codes == {"wrong_sign_in_code": 5, "too_many_attempts": 11}


@pytest.mark.parametrize(
    ("request_count", "interval", "expected_wait"),
    [
        (1, timedelta(seconds=20), timedelta(seconds=40)),
        (5, timedelta(minutes=2), timedelta(minutes=50)),
        (10, timedelta(hours=1), timedelta(hours=14)),
    ],
    ids=["minute", "hour", "day"],
)
def test_quota_of_an_address_sets_retry_after(time_machine, request_count, interval, expected_wait):
    for _ in range(request_count):
        receive_code()
        time_machine.shift(interval)

    response = request_code()

    assert (response.status_code, int(response["Retry-After"])) == (429, expected_wait.total_seconds())


def test_quota_of_a_client_spans_addresses(monkeypatch):
    monkeypatch.setattr("geeran.accounts.sign_in.CLIENT_QUOTAS", {timedelta(hours=1): 2})

    statuses = [request_code(f"user{index}@example.com").status_code for index in range(3)]

    assert statuses == [204, 204, 429]


def test_smtp_failure_spends_no_quota(settings):
    break_smtp(settings)

    assert [get_refusal(request_code()) for _ in range(2)] == [(503, "email_unavailable")] * 2


def test_smtp_failure_keeps_the_earlier_code(settings, time_machine):
    code = receive_code()
    time_machine.shift(timedelta(minutes=1))
    break_smtp(settings)
    request_code()

    assert verify_code(code).status_code == 200


def test_address_with_a_stray_arabic_letter_is_invalid():
    assert request_code("mona@example.comش").json()["fields"] == {"email": "invalid"}


def test_code_request_is_refused_while_smtp_holds_its_share_of_threads(monkeypatch):
    monkeypatch.setattr("geeran.accounts.sign_in.SENDING_SLOTS", threading.Semaphore(0))
    monkeypatch.setattr("geeran.accounts.sign_in.SLOT_TIMEOUT_SECONDS", 0)

    assert get_refusal(request_code()) == (503, "email_unavailable")
