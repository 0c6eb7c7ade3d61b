"""Sign-in codes through `SmtpMailer` and a real SMTP server on a loopback port."""

import asyncio
import re
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from deskmate.core.settings import SmtpSettings
from deskmate.core.smtp_mailer import SmtpMailer
from dev.processes import find_free_port

EMAIL = "mei@example.com"


class Inbox:
    def __init__(self):
        self.messages = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def use_smtp_mailer(resources, monkeypatch):
    def use(port, security="none"):
        settings = SmtpSettings(
            _env_file=None,
            smtp_host="127.0.0.1",
            smtp_port=port,
            smtp_security=security,
            smtp_from="hello@example.org",
        )
        monkeypatch.setattr(resources, "mailer", SmtpMailer(settings))

    return use


@pytest.fixture
def smtp_port(use_smtp_mailer):
    port = find_free_port()
    use_smtp_mailer(port)
    return port


@asynccontextmanager
async def run_smtp_server(port):
    inbox = Inbox()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(inbox, hostname="test"), "127.0.0.1", port):
        yield inbox


async def request_code(client, **fields):
    return await client.post("/auth/code", json={"email": EMAIL} | fields)


@pytest.mark.parametrize("language", ["en", "zh"])
async def test_mailed_code_signs_in(client, smtp_port, language):
    async with run_smtp_server(smtp_port) as inbox:
        await request_code(client, language=language)
    code = re.search(r"\d{6}", inbox.messages[0].get_body().get_content()).group()

    response = await client.post("/auth/verify", json={"email": EMAIL, "code": code})

    assert response.status_code == 200


async def test_mail_names_its_sender_and_recipient(client, smtp_port):
    async with run_smtp_server(smtp_port) as inbox:
        await request_code(client)

    [message] = inbox.messages
    assert (message["From"], message["To"]) == ("Deskmate <hello@example.org>", EMAIL)


async def test_outage_is_reported(client, smtp_port):
    response = await request_code(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_outage_does_not_use_up_the_code_limits(client, smtp_port):
    for _ in range(11):
        await request_code(client)

    async with run_smtp_server(smtp_port):
        response = await request_code(client)

    assert response.status_code == 204


async def test_unresponsive_server_is_reported(client, use_smtp_mailer, monkeypatch):
    monkeypatch.setattr("deskmate.core.smtp_mailer.SMTP_TIMEOUT_SECONDS", 1)
    port = find_free_port()
    use_smtp_mailer(port)

    async with await asyncio.get_running_loop().create_server(asyncio.Protocol, "127.0.0.1", port):
        response = await request_code(client)

    assert response.json()["code"] == "mail_unavailable"


@pytest.mark.parametrize(
    ("reply", "expected_code"),
    [("550 No such user", "email_refused"), ("451 Try again later", "mail_unavailable")],
)
async def test_refused_recipient_is_reported(client, smtp_port, reply, expected_code):
    async with run_smtp_server(smtp_port) as inbox:
        inbox.recipient_reply = reply
        response = await request_code(client)

    assert response.json()["code"] == expected_code


async def test_code_is_not_sent_in_clear_text_when_starttls_is_required(client, use_smtp_mailer):
    port = find_free_port()
    use_smtp_mailer(port, security="starttls")

    async with run_smtp_server(port) as inbox:
        response = await request_code(client)

    assert response.json()["code"] == "mail_unavailable"
    assert inbox.messages == []
