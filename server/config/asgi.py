"""Serves the WebSocket only. HTTP runs on gunicorn, which refuses an oversized upload before reading it."""

import os

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup()

from geeran.notifications.consumers import LiveUpdatesConsumer  # noqa: E402

application = ProtocolTypeRouter({"websocket": URLRouter([path("ws", LiveUpdatesConsumer.as_asgi())])})  # type: ignore[list-item, arg-type]
