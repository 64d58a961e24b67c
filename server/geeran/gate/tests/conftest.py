import pytest

from geeran.gate.tests.support import create_permit


@pytest.fixture
def permit(owner_client, unit):
    return create_permit(owner_client, unit)
