import base64

import pytest

from tests.support import get_refusal


def post_raw(client, body):
    return client.generic("POST", "/auth/code", body, "application/json")


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b"null", b"\xff", b"[" * 30_000, b'{"email": "a\\u0000@example.com"}', b'{"email": "\\ud800"}'],
    ids=["truncated", "array", "null", "not UTF-8", "deep nesting", "NUL", "lone surrogate"],
)
def test_malformed_body_is_invalid_input(anonymous_client, body):
    assert get_refusal(post_raw(anonymous_client, body)) == (422, "invalid_input")


def test_oversized_body_is_too_large(anonymous_client):
    assert get_refusal(post_raw(anonymous_client, b" " * 70_000)) == (413, "too_large")


def test_invalid_field_is_named_with_its_code(anonymous_client):
    assert anonymous_client.post("/auth/code", {"email": "mona"}).json()["fields"] == {"email": "invalid"}


@pytest.mark.parametrize("cursor", ["%%%", base64.b64encode(b"p=not-a-date").decode()])
def test_malformed_cursor_is_invalid_input(owner_client, cursor):
    assert get_refusal(owner_client.get("/passes", {"cursor": cursor})) == (422, "invalid_input")


def test_unknown_route_has_the_error_body(anonymous_client):
    assert get_refusal(anonymous_client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_has_the_error_body(owner_client):
    assert get_refusal(owner_client.put("/passes")) == (405, "method_not_allowed")
