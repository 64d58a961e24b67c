from django.conf import settings
from django.db import migrations
from django.db.models import OuterRef, Subquery


def fill_guard_names(apps, schema_editor):
    guards = apps.get_model(settings.AUTH_USER_MODEL).objects.filter(id=OuterRef("guard_id"))
    apps.get_model("gate", "GateEvent").objects.update(guard_name=Subquery(guards.values("full_name")))


class Migration(migrations.Migration):
    dependencies = [("gate", "0003_add_guard_name")]

    operations = [migrations.RunPython(fill_guard_names, migrations.RunPython.noop)]
