import asyncio

import pytest
from sqlalchemy import select

from deskmate.auth.codes import delete_expired_codes
from deskmate.auth.models import SignInCode

EMAIL = "mei@example.com"
INVALID_CODE = {"code": "invalid_code", "message": "Code wrong or expired"}


@pytest.fixture
def request_code(client, mailer):
    async def request(email=EMAIL):
        response = await client.post("/auth/code", json={"email": email})
        assert response.status_code == 204
        return mailer.get_last_code()

    return request


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_first_sign_in_creates_an_account_without_a_profile(client, request_code):
    user = (await verify_code(client, await request_code())).json()["user"]

    assert (user["email"], user["role"]) == (EMAIL, "learner")
    assert (user["isProfileComplete"], user["hasPassword"]) == (False, False)


async def test_token_authenticates_the_existing_account(client, create_client, user, request_code):
    response = await verify_code(client, await request_code(user.email), user.email)

    profile = (await create_client(response.json()["token"]).get("/me")).json()

    assert profile["id"] == str(user.id)


@pytest.mark.parametrize("typed_email", [" Mei@Example.COM ", "ｍｅｉ＠ｅｘａｍｐｌｅ．ｃｏｍ"])
async def test_email_ignores_case_width_and_surrounding_spaces(client, request_code, typed_email):
    response = await verify_code(client, await request_code(typed_email), EMAIL)

    assert response.json()["user"]["email"] == EMAIL


async def test_code_accepts_full_width_digits_and_spaces(client, request_code):
    typed_code = " ".join(chr(ord("０") + int(digit)) for digit in await request_code())

    assert (await verify_code(client, typed_code)).status_code == 200


async def test_code_works_once(client, request_code):
    code = await request_code()

    responses = await asyncio.gather(verify_code(client, code), verify_code(client, code))

    assert sorted(response.status_code for response in responses) == [200, 403]


async def test_code_does_not_work_for_another_address(client, request_code):
    code = await request_code()

    assert (await verify_code(client, code, "jun@example.com")).json() == INVALID_CODE


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 200), (600, 403)])
async def test_code_expires_after_10_minutes(client, clock, request_code, seconds, expected_status):
    code = await request_code()
    clock.advance(seconds=seconds)

    assert (await verify_code(client, code)).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 403)])
async def test_code_allows_5_attempts(client, request_code, wrong_count, expected_status):
    code = await request_code()
    await asyncio.gather(*(verify_code(client, get_wrong_code(code)) for _ in range(wrong_count)))

    assert (await verify_code(client, code)).status_code == expected_status


async def test_new_code_replaces_the_previous_one(client, clock, request_code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: clock.now.minute)
    first_code = await request_code()
    clock.advance(minutes=1)
    await request_code()

    assert (await verify_code(client, first_code)).json() == INVALID_CODE


async def test_code_is_not_stored_in_clear_text(request_code, open_context):
    code = await request_code()

    async with open_context() as context:
        stored_hash = (await context.execute(select(SignInCode.code_hash))).scalar_one()

    assert stored_hash != code
    assert len(stored_hash) == 64


async def test_second_code_within_a_minute_is_refused(client, clock, request_code):
    await request_code()
    clock.advance(seconds=45)

    response = await client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (429, "code_recently_sent")
    assert response.headers["Retry-After"] == "15"


async def test_eleventh_code_in_a_day_is_refused(client, clock, request_code):
    for _ in range(10):
        await request_code()
        clock.advance(minutes=1)

    response = await client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (429, "daily_code_limit")


async def test_many_learners_behind_one_ip_address_all_get_a_code(request_code, mailer):
    await asyncio.gather(*(request_code(f"pupil{number}@example.com") for number in range(60)))

    assert len(mailer.mails) == 60


@pytest.mark.parametrize("email", ["", "mei", "mei@", "a@b.com\r\nBcc: c@d.com", "a\0@b.com", 7])
async def test_invalid_address_gets_no_mail(client, mailer, email):
    response = await client.post("/auth/code", json={"email": email})

    assert response.json()["message"].startswith("email: ")
    assert mailer.mails == []


async def test_mail_is_written_in_the_requested_language(client, mailer):
    await client.post("/auth/code", json={"email": EMAIL, "language": "zh"})

    assert mailer.mails[0].subject == f"{mailer.get_last_code()} 是你的 Deskmate 登录验证码"


async def test_job_deletes_only_expired_codes(request_code, clock, run_job, open_context):
    await request_code("old@example.com")
    clock.advance(minutes=10)
    await request_code("new@example.com")

    await run_job(delete_expired_codes)

    async with open_context() as context:
        emails = (await context.execute(select(SignInCode.email))).scalars().all()
    assert emails == ["new@example.com"]
