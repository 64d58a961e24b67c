"""Tells open apps which resources changed. An event carries no record, so it cannot leak one."""

from collections.abc import Iterable
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_role_group(role: str) -> str:
    return f"role.{role}"


@async_to_sync
async def send_live_event(resources: list[str], groups: Iterable[str]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    for group in groups:
        await channel_layer.group_send(group, {"type": "forward.change", "resources": resources})
