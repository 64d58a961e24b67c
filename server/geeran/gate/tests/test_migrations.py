from django.db import connection
from django.db.migrations.loader import MigrationLoader

from geeran.accounts.tests.factories import GuardFactory
from geeran.gate.models import GateEvent


def run_data_migration(name):
    loader = MigrationLoader(connection)
    [operation] = loader.get_migration("gate", name).operations
    operation.code(loader.project_state(("gate", name)).apps, None)


def test_existing_events_get_the_name_of_their_guard(db):
    guards = GuardFactory.create_batch(2)
    GateEvent.objects.bulk_create(GateEvent(guard=guard, method="qr") for guard in guards)

    run_data_migration("0004_fill_guard_names")

    assert dict(GateEvent.objects.values_list("guard", "guard_name")) == {guard.id: guard.full_name for guard in guards}
