"""Sends generated valid and invalid requests to every route, as each role that may call it."""

import os

import pytest
import schemathesis
from django.conf import settings
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis.checks import content_type_conformance, not_a_server_error, response_schema_conformance

from tests.access import APPROVED, PUBLIC
from tests.stack import start_stack
from tests.test_route_access import ROUTE_ACCESS

pytestmark = pytest.mark.xdist_group("schema")

EXAMPLE_COUNT = int(os.environ.get("SCHEMA_EXAMPLE_COUNT", 6))
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
# These would end the sessions that the other routes use.
SESSION_ENDING_ROUTES = {"POST /auth/sign-out", "DELETE /me", "POST /users/{id}/disable"}
CALLS = [
    (route, role)
    for route, callers in ROUTE_ACCESS.items()
    for role in sorted({"owner"} if callers == PUBLIC else callers & APPROVED)
    if route not in SESSION_ENDING_ROUTES
]


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")


@pytest.fixture(scope="module")
def clients():
    with start_stack() as stack:
        stack.run_command("shell", "-c", "from dev.seeds import seed_sample_compound; seed_sample_compound()")
        yield {role: stack.create_client(stack.sign_in(f"{role}@example.com")) for role in APPROVED}


def list_record_ids(client, path):
    return [record["id"] for record in client.get(path).json().get("results", [])]


def use_real_ids(case, real_ids):
    """Generated IDs name no record, so a request with one would stop at 404."""
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            values.update({name: str(ids[0]) for name, ids in real_ids.items() if ids and name in values})


@pytest.mark.parametrize(("route", "role"), CALLS)
def test_response_is_in_the_schema_and_no_server_error(schema, clients, route, role):
    method, path = route.split()
    client = clients[role]
    real_ids = {
        "id": list_record_ids(client, path.partition("/{")[0]) if "{id}" in path else [],
        "unitId": [unit["id"] for unit in client.get("/me").json()["units"]],
        "facilityId": list_record_ids(client, "/facilities"),
    }
    strategies = [schema[path][method].as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode]

    @given(st.one_of(strategies))
    @hypothesis_settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    def check_case(case):
        use_real_ids(case, real_ids)
        headers = {"Authorization": client.headers["Authorization"]}
        case.call_and_validate(base_url=str(client.base_url), headers=headers, checks=CHECKS)

    check_case()
