from datetime import UTC, datetime

from hypothesis import assume, given
from hypothesis import strategies as st

from geeran.gate.models import GatePass
from geeran.gate.payloads import build_payload, is_payload_authentic, parse_payload

GATE_PASS = GatePass(id="0123456789", secret="secret")
PAYLOAD = build_payload(GATE_PASS, datetime(2027, 1, 10, tzinfo=UTC))


def is_accepted(payload):
    claims = parse_payload(payload)
    return claims is not None and is_payload_authentic(payload, gate_pass=GATE_PASS, expires_at=claims.expires_at)


@given(st.integers(min_value=0, max_value=4_102_444_800))
def test_payload_round_trips_its_claims(epoch):
    expires_at = datetime.fromtimestamp(epoch, UTC)

    assert parse_payload(build_payload(GATE_PASS, expires_at)) == (GATE_PASS.id, expires_at)


@given(st.integers(0, len(PAYLOAD) - 1), st.sampled_from("0123456789abcXYZ-_.٣"))
def test_changing_any_character_invalidates_the_payload(index, character):
    assume(PAYLOAD[index] != character)

    assert not is_accepted(PAYLOAD[:index] + character + PAYLOAD[index + 1 :])


def test_payload_signed_with_another_secret_is_not_accepted():
    other_pass = GatePass(id=GATE_PASS.id, secret="other")

    assert not is_accepted(build_payload(other_pass, datetime(2027, 1, 10, tzinfo=UTC)))
