"""Room members with real sockets."""

from dataclasses import dataclass
from typing import Any

from tests.support.sockets import SocketClient


@dataclass
class Member:
    account: Any
    socket: SocketClient
    room_id: str

    @property
    def id(self):
        return str(self.account.id)

    async def call(self, event, **fields):
        """Send an event about the member's room, and return its acknowledgement."""
        return await self.socket.call(event, {"roomId": self.room_id, **fields})

    async def get_error_code(self, event, **fields):
        return (await self.call(event, **fields)).get("error", {}).get("code")

    async def get_state(self):
        """Join again, which changes nothing for a member and returns the room's state."""
        return (await self.call("room:join"))["data"]


async def create_room(account, **fields):
    body = {"title": "Early birds", "topic": "Maths", "capacity": 4} | fields
    response = await account.client.post("/rooms", json=body)
    assert response.status_code == 201, response.text
    return response.json()["id"]


async def join_room(account, socket, room_id):
    member = Member(account, socket, room_id)
    assert await member.get_error_code("room:join") is None
    return member


def get_nicknames(state):
    return [member["user"]["nickname"] for member in state["members"]]
