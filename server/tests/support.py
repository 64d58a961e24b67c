"""Helpers shared by the tests of every app."""

import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient

from geeran.accounts.sessions import start_session

TRANSACTION_CONTROL = ("BEGIN", "COMMIT", "SAVEPOINT", "RELEASE")


def create_client(user):
    client = APIClient()
    if user is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user=user)}")
    return client


def get_refusal(response):
    return response.status_code, response.json().get("code")


def get_results(response):
    assert response.status_code == 200, response.content
    return response.json()["results"]


def count_statements(send_request):
    """Return the number of SQL statements of a successful request, without transaction control."""
    with CaptureQueriesContext(connection) as queries:
        response = send_request()
    assert response.status_code < 300, response.content
    return sum(not query["sql"].startswith(TRANSACTION_CONTROL) for query in queries)


def run_concurrently(functions):
    """Start every function at one moment, each on its own connection. Needs django_db(transaction=True)."""
    barrier = threading.Barrier(len(functions), timeout=60)

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
