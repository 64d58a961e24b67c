"""The QR payload: v1.<passId>.<expiryEpoch>.<hmac>."""

import base64
import hmac
import re
from datetime import UTC, datetime
from typing import NamedTuple

from geeran.gate.models import GatePass

PASS_ID_LENGTH = 10
PAYLOAD_PATTERN = re.compile(rf"v1\.([0-9]{{{PASS_ID_LENGTH}}})\.([0-9]{{1,10}})\.[A-Za-z0-9_-]{{43}}")


class PayloadClaims(NamedTuple):
    pass_id: str
    expires_at: datetime


def build_payload(gate_pass: GatePass, expires_at: datetime) -> str:
    message = f"v1.{gate_pass.id}.{int(expires_at.timestamp())}"
    signature = hmac.digest(gate_pass.secret.encode(), message.encode(), "sha256")
    return f"{message}.{base64.urlsafe_b64encode(signature).decode().rstrip('=')}"


def parse_payload(payload: str) -> PayloadClaims | None:
    """Return the unverified claims of `payload`, or None if it is malformed."""
    match = PAYLOAD_PATTERN.fullmatch(payload)
    return PayloadClaims(match[1], datetime.fromtimestamp(int(match[2]), UTC)) if match else None


def is_payload_authentic(payload: str, *, gate_pass: GatePass, expires_at: datetime) -> bool:
    return hmac.compare_digest(payload, build_payload(gate_pass, expires_at))
