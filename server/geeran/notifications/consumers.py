import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from geeran.accounts.models import UserStatus
from geeran.accounts.sessions import resume_session
from geeran.common.errors import RefusalError
from geeran.notifications.live import get_role_group, get_user_group

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


@database_sync_to_async
def find_groups(raw_token: str) -> list[str]:
    """Return the groups that the token's session may listen to: none if it is invalid or disabled."""
    try:
        user = resume_session(raw_token=raw_token).user
    except RefusalError:
        return []
    if user.status == UserStatus.DISABLED:
        return []
    return [get_user_group(user.id), *([get_role_group(user.role)] if user.is_approved else [])]


class LiveUpdatesConsumer(AsyncWebsocketConsumer):
    """The first message is the session token, which keeps it out of URLs and logs.

    The server answers {"resources": []} when it is listening, and then {"resources": [...]} for each change.
    """

    raw_token: str | None = None
    authentication_timer: "asyncio.Task[None]"

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close()

    async def send_resources(self, resources: list[str]) -> None:
        await self.send(json.dumps({"resources": resources}))

    async def join_groups(self, raw_token: str) -> bool:
        groups = await find_groups(raw_token)
        for group in groups:
            await self.channel_layer.group_add(group, self.channel_name)
        # Channels leaves self.groups on disconnect.
        self.groups = list({*(self.groups or ()), *groups})
        return bool(groups)

    async def connect(self) -> None:
        self.authentication_timer = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.authentication_timer.cancel()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.raw_token is not None:
            return
        self.raw_token = text_data or ""
        if await self.join_groups(self.raw_token):
            self.authentication_timer.cancel()
            await self.send_resources([])
        else:
            await self.close(UNAUTHORIZED_CLOSE_CODE)

    async def forward_change(self, event: dict[str, Any]) -> None:
        await self.send_resources(event["resources"])
        # A change to the account can have approved it, disabled it or ended this session.
        if "me" in event["resources"] and not await self.join_groups(self.raw_token or ""):
            await self.close(UNAUTHORIZED_CLOSE_CODE)
