from dataclasses import replace

import jwt
import pytest
from sqlalchemy import func, select

from deskmate.auth.models import AuthToken
from deskmate.auth.service import set_suspension
from deskmate.auth.tokens import delete_expired_tokens, issue_token
from dev.users import DEFAULT_PASSWORD


@pytest.fixture
async def second_device(user, open_context, create_client):
    async with open_context() as context:
        token = await issue_token(context, user_id=user.id)
    return replace(user, token=token, client=create_client(token))


@pytest.fixture
def suspend_user(open_context):
    async def suspend(user, is_suspended=True):
        async with open_context() as context:
            await set_suspension(context, user_id=user.id, is_suspended=is_suspended)

    return suspend


async def sign_in(client, user):
    return await client.post(
        "/auth/password", json={"email": user.email, "password": DEFAULT_PASSWORD}
    )


async def test_malformed_token_is_refused(create_client):
    response = await create_client("not-a-token").get("/me")

    assert response.status_code == 401
    assert response.json() == {"code": "unauthorized", "message": "Please sign in again"}


async def test_token_signed_with_another_secret_is_refused(user, create_client):
    claims = jwt.decode(user.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("another-secret-of-at-least-32-characters", "HS256"))

    assert (await create_client(token).get("/me")).status_code == 401


@pytest.mark.parametrize(("days", "expected_status"), [(364, 200), (365, 401)])
async def test_token_expires_after_a_year(user, clock, days, expected_status):
    clock.advance(days=days)

    assert (await user.client.get("/me")).status_code == expected_status


async def test_sign_out_revokes_only_its_own_token(user, second_device):
    await user.client.post("/auth/sign-out")

    assert (await user.client.get("/me")).status_code == 401
    assert (await second_device.client.get("/me")).status_code == 200


async def test_sign_out_closes_only_its_own_socket(user, second_device, connect_socket):
    socket = await connect_socket(user)
    second_socket = await connect_socket(second_device)

    await user.client.post("/auth/sign-out")

    assert await socket.receive("disconnect") == "server disconnect"
    assert await second_socket.drain("disconnect") == []


async def test_suspension_revokes_tokens_and_closes_sockets(user, suspend_user, connect_socket):
    socket = await connect_socket(user)

    await suspend_user(user)

    assert (await user.client.get("/me")).status_code == 401
    assert await socket.receive("disconnect") == "server disconnect"


async def test_suspended_user_cannot_sign_in(client, user, suspend_user):
    await suspend_user(user)

    assert (await sign_in(client, user)).json()["code"] == "account_suspended"


async def test_reinstated_user_can_sign_in(client, user, suspend_user):
    await suspend_user(user)
    await suspend_user(user, is_suspended=False)

    assert (await sign_in(client, user)).status_code == 200


async def test_job_deletes_only_expired_tokens(create_user, clock, run_job, open_context):
    await create_user()
    clock.advance(days=365)
    await create_user()

    await run_job(delete_expired_tokens)

    async with open_context() as context:
        assert (await context.execute(select(func.count(AuthToken.id)))).scalar_one() == 1
