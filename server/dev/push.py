"""Stands in for the push gateway: it prints each push and keeps it for the app's fake PushService to collect."""

import json
from collections.abc import Sequence
from typing import cast

import redis
from django.conf import settings
from django.http import HttpRequest, JsonResponse

from geeran.notifications.push import MAX_BATCH_SIZE, PushMessage, PushResult

RETENTION_SECONDS = 600

redis_client = redis.Redis.from_url(settings.REDIS_URL)


def get_queue_key(push_handle: str) -> str:
    return f"{settings.REDIS_KEY_PREFIX}:fake-push:{push_handle}"


class FakePushSender:
    def send_batch(self, messages: Sequence[PushMessage]) -> PushResult:
        for message in messages:
            print(f"Push to {message.push_handle}: {message.title} – {message.body}")
            redis_client.rpush(get_queue_key(message.push_handle), json.dumps(message._asdict()))
            redis_client.expire(get_queue_key(message.push_handle), RETENTION_SECONDS)
        return PushResult(invalid_handles=set(), failed_handles=set())


def collect_pushes(request: HttpRequest, push_handle: str) -> JsonResponse:
    pushes = cast("list[bytes]", redis_client.lpop(get_queue_key(push_handle), MAX_BATCH_SIZE) or [])
    return JsonResponse([json.loads(push) for push in pushes], safe=False)
