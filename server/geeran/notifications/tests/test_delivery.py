from datetime import timedelta

import pytest

from geeran.accounts.models import User
from geeran.notifications.delivery import claim_due_notifications, deliver_notifications
from geeran.notifications.models import Device, Notification
from geeran.notifications.tests.support import FakeGorush, create_notification, register_device
from tests.support import create_client


@pytest.fixture
def gorush(settings):
    with FakeGorush() as server:
        settings.PUSH_GATEWAY_URL = server.url
        settings.PUSH_SENDER = "geeran.notifications.gorush.GorushSender"
        yield server


@pytest.fixture
def notification(owner, owner_client):
    register_device(owner_client)
    return create_notification(owner)


def deliver_after(time_machine, **delay):
    time_machine.move_to(timedelta(**delay))
    deliver_notifications()


def test_notification_is_pushed_once(gorush, notification, time_machine):
    deliver_notifications()
    deliver_after(time_machine, hours=1)

    assert [(push["tokens"], push["message"]) for push in gorush.notifications] == [
        (["handle"], "Karim has entered the compound.")
    ]


def test_push_is_in_the_language_of_the_recipient(gorush, notification):
    User.objects.update(language="ar")

    deliver_notifications()

    assert gorush.notifications[0]["title"] == "وصل زائرك"


def test_push_does_not_carry_the_pass_id(gorush, notification):
    deliver_notifications()

    assert notification.record_id not in str(gorush.notifications[0])


def test_ios_push_has_the_topic_and_nested_data(gorush, notification, owner_client):
    register_device(owner_client, platform="ios")

    deliver_notifications()

    [push] = gorush.notifications
    assert (push["platform"], push["topic"]) == (1, "app.geeran.mobile")
    assert push["data"] == {"body": {"notificationId": str(notification.id)}}


def test_batches_are_full_and_within_the_limit(gorush, notification, owner):
    for _ in range(249):
        create_notification(owner)

    deliver_notifications()

    assert [len(batch) for batch in gorush.batches] == [100, 100, 50]


@pytest.mark.parametrize(
    "error", ["BadDeviceToken", "Unregistered", "InvalidRegistration", "Requested entity was not found."]
)
def test_invalid_handle_is_removed(gorush, notification, error):
    gorush.errors_by_token["handle"] = error

    deliver_notifications()

    assert not Device.objects.exists()


@pytest.mark.parametrize("token", ["handle", ""], ids=["named handle", "no handle"])
def test_temporary_failure_is_retried(gorush, notification, time_machine, token):
    gorush.errors_by_token[token] = "remote error: tls: revoked certificate"
    deliver_notifications()

    deliver_after(time_machine, seconds=31)

    assert len(gorush.notifications) == 2


@pytest.mark.parametrize("status", [400, 401, 500])
def test_refused_batch_is_delivered_later(gorush, notification, time_machine, status):
    gorush.status = status
    deliver_notifications()
    gorush.status = 200

    deliver_after(time_machine, seconds=31)

    assert len(gorush.notifications) == 1


def test_retry_waits_as_long_as_the_notification_is_old(gorush, notification, time_machine):
    gorush.status = 500
    time_machine.move_to(notification.created_at + timedelta(minutes=4), tick=False)

    deliver_notifications()

    assert Notification.objects.get().push_due_at == notification.created_at + timedelta(minutes=8)


def test_claim_of_a_killed_worker_is_delivered_later(gorush, notification, time_machine):
    claim_due_notifications()

    deliver_after(time_machine, seconds=31)

    assert len(gorush.notifications) == 1


def test_day_old_notification_leaves_the_outbox_unpushed(gorush, notification, time_machine):
    deliver_after(time_machine, days=1, seconds=1)

    assert (gorush.notifications, Notification.objects.get().push_due_at) == ([], None)


def test_muted_kind_is_not_pushed(gorush, notification, owner_client):
    owner_client.put("/notification-settings", {"mutedKinds": ["permit_used"]})

    deliver_notifications()

    assert gorush.notifications == []


def test_signed_out_phone_gets_no_push(gorush, notification, owner_client):
    owner_client.post("/auth/sign-out")

    deliver_notifications()

    assert gorush.notifications == []


def test_phone_that_another_account_took_over_gets_no_push(gorush, notification, other_owner_client):
    register_device(other_owner_client)

    deliver_notifications()

    assert gorush.notifications == []


def test_each_phone_of_an_account_gets_the_push(gorush, notification, owner):
    register_device(create_client(owner), "second-handle")

    deliver_notifications()

    assert sorted(push["tokens"][0] for push in gorush.notifications) == ["handle", "second-handle"]


def test_outbox_empties_without_a_gateway(settings, notification):
    settings.PUSH_SENDER = None

    deliver_notifications()

    assert Notification.objects.get().push_due_at is None
