from contextlib import asynccontextmanager

import pytest
from asgiref.sync import async_to_sync, sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from geeran.accounts.models import User
from geeran.accounts.sessions import start_session
from geeran.notifications.live import get_role_group, get_user_group, send_live_event

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@asynccontextmanager
async def open_socket(token):
    socket = WebsocketCommunicator(application, "/ws")
    await socket.connect(TIMEOUT_SECONDS)
    await socket.send_to(token)
    yield socket
    await socket.disconnect(timeout=TIMEOUT_SECONDS)


@async_to_sync
async def collect_frames(token, events, frame_count, before_events=lambda: None):
    """Return the first frame after `token`, and `frame_count` more after `events` are sent."""
    async with open_socket(token) as socket:
        frames = [await socket.receive_output(TIMEOUT_SECONDS)]
        await sync_to_async(before_events)()
        for resource, group in events:
            await sync_to_async(send_live_event)([resource], [group])
        frames += [await socket.receive_output(TIMEOUT_SECONDS) for _ in range(frame_count)]
    return [frame.get("text") or frame["code"] for frame in frames]


def test_invalid_token_closes_the_socket():
    assert collect_frames("not a token", [], 0) == [4401]


def test_socket_gets_the_events_of_its_user_and_role_only(owner, staff):
    events = [
        ("feedback", get_user_group(staff.id)),
        ("queue-counts", get_role_group("staff")),
        ("passes", get_user_group(owner.id)),
        ("announcements", get_role_group("owner")),
    ]

    frames = collect_frames(start_session(user=owner), events, 2)

    assert frames == ['{"resources": []}', '{"resources": ["passes"]}', '{"resources": ["announcements"]}']


def test_pending_user_gets_no_event_of_the_role(owner):
    User.objects.update(status="pending")
    events = [("announcements", get_role_group("owner")), ("registrations", get_user_group(owner.id))]

    assert collect_frames(start_session(user=owner), events, 1)[1] == '{"resources": ["registrations"]}'


def test_disabling_closes_the_socket(owner):
    events = [("me", get_user_group(owner.id))]

    frames = collect_frames(start_session(user=owner), events, 2, lambda: User.objects.update(status="disabled"))

    assert frames[-1] == 4401
