"""Checks every route against every kind of caller. Each app lists its routes in tests/route_access.py."""

import re
import runpy
import uuid

import pytest
from django.conf import settings
from drf_spectacular.generators import EndpointEnumerator

from geeran.accounts.tests.factories import UserFactory
from tests.access import APPROVED, PUBLIC, UNAPPROVED
from tests.support import create_client

ROUTE_ACCESS = {
    route: callers
    for table_path in sorted(settings.BASE_DIR.glob("geeran/*/tests/route_access.py"))
    for route, callers in runpy.run_path(str(table_path))["ROUTE_ACCESS"].items()
}
ACCESS_CODES = {"unauthenticated", "pending", "forbidden"}


def create_caller(caller):
    if caller in APPROVED:
        return create_client(UserFactory(role=caller))
    return create_client(UserFactory(status=caller) if caller in UNAPPROVED else None)


def get_access_refusal(route, caller):
    method, path = route.split()
    record_id = "0123456789" if path.startswith("/passes/") else str(uuid.uuid4())
    response = create_caller(caller).generic(method, re.sub(r"{\w+}", record_id, path))
    code = response.json()["code"] if response.status_code >= 400 else None
    return code if code in ACCESS_CODES else None


def get_expected_refusal(route, caller):
    if caller in ROUTE_ACCESS[route]:
        return None
    if caller == "anonymous":
        return "unauthenticated"
    return "pending" if caller in UNAPPROVED else "forbidden"


def test_every_route_is_in_the_table():
    endpoints = EndpointEnumerator().get_api_endpoints()

    assert {f"{method} {path}".replace("{pk}", "{id}") for path, _, method, _ in endpoints} == set(ROUTE_ACCESS)


@pytest.mark.django_db
@pytest.mark.parametrize("route", ROUTE_ACCESS)
def test_route_admits_only_its_listed_callers(route):
    refusals = {caller: get_access_refusal(route, caller) for caller in PUBLIC}

    assert refusals == {caller: get_expected_refusal(route, caller) for caller in PUBLIC}
