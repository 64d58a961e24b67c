"""The interface between delivery and a push gateway."""

from collections.abc import Sequence
from typing import NamedTuple, Protocol

from django.conf import settings
from django.utils.module_loading import import_string

MAX_BATCH_SIZE = 100


class PushMessage(NamedTuple):
    """Names its notification and not its record, because a record's ID can be a pass ID."""

    notification_id: str
    platform: str
    push_handle: str
    title: str
    body: str


class PushResult(NamedTuple):
    # Handles that will never work again.
    invalid_handles: set[str]
    # Handles whose push may succeed later.
    failed_handles: set[str]


class PushSender(Protocol):
    def send_batch(self, messages: Sequence[PushMessage]) -> PushResult:
        """Send at most MAX_BATCH_SIZE messages."""


def create_push_sender() -> PushSender | None:
    return import_string(settings.PUSH_SENDER)() if settings.PUSH_SENDER else None
