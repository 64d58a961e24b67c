from datetime import timedelta

import pytest
from django.conf import settings

from config import celery_app
from geeran.accounts.models import Session, SignInCode, SignInCodeRequest
from geeran.accounts.tasks import delete_expired_credentials
from geeran.common.models import IdempotencyKey
from geeran.common.tasks import delete_old_idempotency_keys
from geeran.gate.models import TemporaryPassId
from geeran.gate.tasks import delete_expired_temporary_ids
from geeran.gate.tests.support import build_permit_body, get_owner_code
from geeran.notifications.models import Notification
from geeran.notifications.tasks import delete_old_notifications
from geeran.notifications.tests.support import create_notification


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    assert set(settings.CELERY_BEAT_SCHEDULE) - set(celery_app.tasks) == set()


@pytest.mark.parametrize(
    ("task", "model", "lifetime"),
    [
        (delete_expired_credentials, SignInCode, timedelta(minutes=10)),
        (delete_expired_credentials, SignInCodeRequest, timedelta(days=1)),
        (delete_expired_credentials, Session, timedelta(days=90)),
        (delete_old_idempotency_keys, IdempotencyKey, timedelta(days=30)),
        (delete_expired_temporary_ids, TemporaryPassId, timedelta(days=1, seconds=90)),
        (delete_old_notifications, Notification, timedelta(days=180)),
    ],
)
def test_row_is_deleted_only_after_its_lifetime(owner, owner_client, unit, time_machine, task, model, lifetime):
    owner_client.post("/auth/code", {"email": owner.email})
    owner_client.post("/passes", build_permit_body(unit), headers={"Idempotency-Key": "key"})
    get_owner_code(owner_client, unit)
    create_notification(owner)

    time_machine.move_to(lifetime - timedelta(minutes=1))
    task()
    assert model.objects.count() == 1
    time_machine.shift(timedelta(minutes=2))
    task()
    assert model.objects.count() == 0
