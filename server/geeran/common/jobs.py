import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_after_commit(task: "Task[Any, None]", *arguments: object) -> None:
    """Enqueue `task` once the transaction commits. If Redis is down it is dropped, and the request succeeds."""

    def enqueue_task() -> None:
        try:
            task.delay(*arguments)
        except OperationalError:
            logger.warning("Redis is unavailable, so %s was not enqueued.", task.name)

    transaction.on_commit(enqueue_task)
