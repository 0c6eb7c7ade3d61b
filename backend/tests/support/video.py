"""A real Janus, and the signalling half of a client. Playwright tests cover the media itself."""

import os
from uuid import uuid4

import pytest

from dev.janus import run_janus

PAYLOAD_TYPES = {"audio": (111, "opus/48000/2"), "video": (96, "VP8/90000")}


def build_offer(media_kinds=("audio", "video")):
    lines = ["v=0", "o=- 1 1 IN IP4 127.0.0.1", "s=-", "t=0 0"]
    lines.append("a=group:BUNDLE " + " ".join(map(str, range(len(media_kinds)))))
    for mid, kind in enumerate(media_kinds):
        payload_type, codec = PAYLOAD_TYPES[kind]
        lines += [
            f"m={kind} 9 UDP/TLS/RTP/SAVPF {payload_type}",
            "c=IN IP4 0.0.0.0",
            "a=ice-ufrag:test",
            "a=ice-pwd:" + "p" * 24,
            "a=fingerprint:sha-256 " + ":".join(["AB"] * 32),
            "a=setup:actpass",
            f"a=mid:{mid}",
            "a=sendonly",
            "a=rtcp-mux",
            f"a=rtpmap:{payload_type} {codec}",
            f"a=ssrc:{mid + 1} cname:test",
        ]
    return "\r\n".join(lines) + "\r\n"


async def request_video(member, sdp=None):
    return await member.call(
        "video:start", connectionId=str(uuid4()), sdp=sdp or build_offer(), layers=[]
    )


async def publish_video(member):
    await request_video(member)
    return await member.socket.receive("video:publisherAnswer")


@pytest.fixture(scope="session")
def janus():
    with run_janus() as process:
        if process is None:
            message = "Video tests need the `janus` executable on PATH"
            pytest.fail(message) if os.environ.get("CI") else pytest.skip(message)
        yield process
