from typing import Any

from django.apps import AppConfig
from django.conf import settings
from django.core import checks


def check_push_gateway(**kwargs: Any) -> list[checks.CheckMessage]:
    if settings.PUSH_SENDER:
        return []
    message = "PUSH_GATEWAY_URL is not set, so notifications reach the inbox and are not pushed."
    return [checks.Warning(message, id="notifications.W001")]


class NotificationsConfig(AppConfig):
    name = "geeran.notifications"

    def ready(self) -> None:
        checks.register(check_push_gateway, deploy=True)
