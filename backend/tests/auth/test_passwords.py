import asyncio

import pytest

from dev.users import DEFAULT_PASSWORD

NEW_PASSWORD = "correct horse 42"


async def sign_in(client, email, password):
    return await client.post("/auth/password", json={"email": email, "password": password})


async def set_password(client, **passwords):
    return await client.put("/me/password", json={"newPassword": NEW_PASSWORD} | passwords)


async def fail_sign_ins(client, email, count):
    await asyncio.gather(*(sign_in(client, email, "wrong password") for _ in range(count)))


@pytest.fixture
async def code_client(client, create_client, mailer, user):
    """A second device of `user`, signed in with an e-mail code."""
    await client.post("/auth/code", json={"email": user.email})
    response = await client.post(
        "/auth/verify", json={"email": user.email, "code": mailer.get_last_code()}
    )
    return create_client(response.json()["token"])


async def test_right_password_signs_in(client, user):
    response = await sign_in(client, user.email.upper(), DEFAULT_PASSWORD)

    assert response.json()["user"]["id"] == str(user.id)


async def test_refusal_does_not_reveal_whether_an_account_exists(client, user, create_user):
    user_without_password = await create_user(password=None)
    emails = [user.email, user_without_password.email, "nobody@example.com"]

    responses = [await sign_in(client, email, "wrong password") for email in emails]

    assert {(response.status_code, response.text) for response in responses} == {
        (403, '{"code":"invalid_credentials","message":"E-mail or password is wrong"}')
    }


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
async def test_10_wrong_passwords_block_sign_in(client, user, failure_count, expected_status):
    await fail_sign_ins(client, user.email, failure_count)

    assert (await sign_in(client, user.email, DEFAULT_PASSWORD)).status_code == expected_status


async def test_block_ends_after_15_minutes(client, user, clock):
    await fail_sign_ins(client, user.email, 11)
    clock.advance(minutes=15)

    assert (await sign_in(client, user.email, DEFAULT_PASSWORD)).status_code == 200


async def test_right_passwords_do_not_count_toward_the_limit(client, user):
    responses = [await sign_in(client, user.email, DEFAULT_PASSWORD) for _ in range(11)]

    assert responses[-1].status_code == 200


async def test_first_password_needs_no_current_password(client, create_user):
    user = await create_user(password=None)

    await set_password(user.client)

    assert (await sign_in(client, user.email, NEW_PASSWORD)).json()["user"]["hasPassword"] is True


async def test_password_typed_in_full_width_characters_signs_in(client, create_user):
    user = await create_user(password="pass1234")

    assert (await sign_in(client, user.email, "ｐａｓｓ１２３４")).status_code == 200


@pytest.mark.parametrize("passwords", [{}, {"currentPassword": "wrong password"}])
async def test_change_needs_the_current_password(user, passwords):
    response = await set_password(user.client, **passwords)

    assert (response.status_code, response.json()["code"]) == (403, "wrong_password")


async def test_change_replaces_the_old_password(client, user):
    await set_password(user.client, currentPassword=DEFAULT_PASSWORD)

    assert (await sign_in(client, user.email, DEFAULT_PASSWORD)).status_code == 403


async def test_change_signs_out_only_the_other_devices(user, code_client):
    await set_password(user.client, currentPassword=DEFAULT_PASSWORD)

    assert (await user.client.get("/me")).status_code == 200
    assert (await code_client.get("/me")).status_code == 401


async def test_change_closes_the_other_devices_sockets(user, code_client, connect_socket):
    socket = await connect_socket(user)

    await set_password(code_client)

    assert await socket.receive("disconnect") == "server disconnect"


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 204), (15, 403)])
async def test_recent_code_sign_in_can_replace_a_forgotten_password(
    code_client, clock, minutes, expected_status
):
    clock.advance(minutes=minutes)

    assert (await set_password(code_client)).status_code == expected_status


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 204), (128, 204), (129, 422)]
)
async def test_password_has_8_to_128_characters(create_user, length, expected_status):
    user = await create_user(password=None)

    response = await set_password(user.client, newPassword="🔑" * length)

    assert response.status_code == expected_status
