import pytest

from geeran.gate.models import GatePass
from geeran.gate.tests.support import build_permit_body
from tests.support import create_client, get_refusal, run_concurrently

KEY = {"Idempotency-Key": "draft-1"}


def test_replay_returns_the_first_record(owner_client, unit):
    body = build_permit_body(unit)

    first, replay = (owner_client.post("/passes", body, headers=KEY) for _ in range(2))

    assert (replay.status_code, replay.json()) == (201, first.json())


def test_same_key_with_another_body_is_a_conflict(owner_client, unit):
    owner_client.post("/passes", build_permit_body(unit), headers=KEY)

    response = owner_client.post("/passes", build_permit_body(unit, holderName="Another"), headers=KEY)

    assert get_refusal(response) == (409, "idempotency_conflict")


def test_refused_request_leaves_its_key_unused(owner_client, unit):
    owner_client.post("/passes", build_permit_body(unit, validTo="2020-01-01T00:00"), headers=KEY)

    assert owner_client.post("/passes", build_permit_body(unit), headers=KEY).status_code == 201


def test_key_is_scoped_to_the_user(owner_client, other_owner_client, unit):
    body = build_permit_body(unit)
    owner_client.post("/passes", body, headers=KEY)

    assert get_refusal(other_owner_client.post("/passes", body, headers=KEY)) == (404, "unit_not_owned")


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_with_one_key_create_one_record(owner, unit):
    body = build_permit_body(unit)
    clients = [create_client(owner) for _ in range(4)]

    responses = run_concurrently(
        [lambda client=client: client.post("/passes", body, headers=KEY) for client in clients]
    )

    assert {response.json()["id"] for response in responses} == {GatePass.objects.get().id}
