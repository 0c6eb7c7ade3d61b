"""Walks every route, so that a new one cannot be left open by mistake."""

import re
from uuid import uuid4

from tests.contract.operations import DOCUMENT, OPERATIONS

PUBLIC_OPERATION_NAMES = {
    "get_health",
    "get_time",
    # Image URLs are loaded without headers. Their ids cannot be guessed.
    "get_upload_file",
    "send_sign_in_code",
    "sign_in_with_code",
    "sign_in_with_password",
}


async def collect_error_codes(client, operations):
    error_codes = {}
    for operation in operations:
        path = re.sub(r"\{\w+\}", str(uuid4()), operation.path)
        response = await client.request(operation.method, path)
        error_codes[operation.name] = response.json()["code"] if response.is_error else None
    return error_codes


async def test_only_public_routes_answer_an_anonymous_caller(client):
    error_codes = await collect_error_codes(client, OPERATIONS)

    open_names = {name for name, code in error_codes.items() if code != "unauthorized"}

    assert open_names == PUBLIC_OPERATION_NAMES


async def test_every_admin_route_refuses_a_learner(user):
    operations = [operation for operation in OPERATIONS if operation.path.startswith("/admin")]

    error_codes = await collect_error_codes(user.client, operations)

    assert set(error_codes.values()) == {"admin_required"}


def test_operation_ids_are_unique():
    assert len({operation.name for operation in OPERATIONS}) == len(OPERATIONS)


def test_schema_names_are_unique():
    # Pydantic qualifies the names of two classes that collide with their module paths.
    assert [name for name in DOCUMENT["components"]["schemas"] if "deskmate__" in name] == []
