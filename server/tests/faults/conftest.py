import pytest

from geeran.notifications.tests.support import FakeGorush
from tests.stack import prepare_stack


@pytest.fixture
def gorush():
    with FakeGorush() as server:
        yield server


@pytest.fixture
def stack(gorush):
    """The sample people under the production settings. A test starts the processes that it needs."""
    with prepare_stack({"PUSH_GATEWAY_URL": gorush.url}) as new_stack:
        new_stack.run_command("migrate")
        new_stack.run_command("shell", "-c", "from dev.seeds.people import seed_people; seed_people()")
        yield new_stack
