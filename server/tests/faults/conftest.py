import pytest

from geeran.notifications.tests.support import FakeGorush
from tests.stack import create_temporary_database, prepare_stack


@pytest.fixture
def gorush():
    with FakeGorush() as server:
        yield server


@pytest.fixture(scope="module")
def database_url():
    with prepare_stack() as seeding_stack:
        seeding_stack.run_command("migrate")
        seeding_stack.run_command("shell", "-c", "from dev.seeds.people import seed_people; seed_people()")
        yield seeding_stack.environment["DATABASE_URL"]


@pytest.fixture
def stack(gorush, database_url):
    """A copy of the sample people under the production settings. A test starts the processes that it needs."""
    with (
        create_temporary_database(template=database_url.rpartition("/")[2].partition("?")[0]) as copy_url,
        prepare_stack({"DATABASE_URL": copy_url, "PUSH_GATEWAY_URL": gorush.url}) as new_stack,
    ):
        yield new_stack
