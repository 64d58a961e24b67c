"""Sends pushes through a gorush gateway that runs with `sync: true` and `hide_token: false`."""

import logging
import re
from collections.abc import Sequence
from typing import Any

import httpx
from django.conf import settings

from geeran.notifications.models import Platform
from geeran.notifications.push import PushMessage, PushResult

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 10
ANDROID_CHANNEL_ID = "default"
# How APNs and FCM say that a handle is no longer valid.
INVALID_HANDLE_ERROR = re.compile(
    "BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|InvalidRegistration"
    "|Requested entity was not found|not a valid FCM registration token",
    re.IGNORECASE,
)


def build_notification(message: PushMessage) -> dict[str, Any]:
    """The notification's ID also collapses a repeated delivery into the first."""
    data = {"notificationId": message.notification_id}
    notification = {
        "notif_id": message.notification_id,
        "tokens": [message.push_handle],
        "title": message.title,
        "message": message.body,
        "priority": "high",
        "sound": "default",
    }
    if message.platform == Platform.IOS:
        # On iOS, expo-notifications reads a push's data from its "body" key.
        ios_fields = {"topic": settings.PUSH_APNS_TOPIC, "collapse_id": message.notification_id, "data": {"body": data}}
        return {**notification, "platform": 1, **ios_fields}
    android = {"notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": message.notification_id}}
    return {**notification, "platform": 2, "data": data, "android": android}


class GorushSender:
    def __init__(self) -> None:
        self.url = f"{settings.PUSH_GATEWAY_URL.rstrip('/')}/api/push"

    def send_batch(self, messages: Sequence[PushMessage]) -> PushResult:
        handles = {message.push_handle for message in messages}
        body = {"notifications": [build_notification(message) for message in messages]}
        try:
            logs = httpx.post(self.url, json=body, timeout=TIMEOUT_SECONDS).raise_for_status().json()["logs"]
        except (httpx.HTTPError, ValueError, KeyError) as error:
            logger.error("The push gateway did not accept a batch: %s", type(error).__name__)
            return PushResult(invalid_handles=set(), failed_handles=handles)

        failures = [log for log in logs if log["type"] == "failed-push"]
        invalid_handles = {log["token"] for log in failures if INVALID_HANDLE_ERROR.search(log["error"])}
        failed_handles = {log["token"] for log in failures} - invalid_handles
        # A failure that names no handle, such as bad FCM credentials, can concern any of them.
        return PushResult(invalid_handles, handles if "" in failed_handles else failed_handles)
