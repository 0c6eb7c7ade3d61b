"""No generated request or socket event gets a server error, or a reply outside its schema.

`pytest tests/contract -s --examples 70` sends over 10,000 of them.
"""

import json
from collections import Counter
from dataclasses import replace
from random import Random

import httpx
import jsonschema_rs
import pytest
import requests
from sqlalchemy import delete, select

from deskmate.auth.tokens import issue_token
from deskmate.cli import CONTENT_DIRECTORY
from deskmate.content.importer import import_content
from deskmate.core.models import RateLimitCounter
from deskmate.realtime.server import MAX_SOCKET_MESSAGE_BYTES
from deskmate.users.models import User
from dev.demo import load_demo_data
from tests.contract.generation import CLIENT_EVENT_NAMES, SCHEMAS, generate_cases, load_schema
from tests.contract.operations import DOCUMENT, OPERATIONS
from tests.contract.seeded_ids import fetch_ids_by_table, replace_ids

# These end the caller's sign-in, so each case gets a new account.
SINGLE_USE_OPERATION_NAMES = {"delete_account", "set_password", "sign_out"}
SERVER_ERROR_CODES = {"internal_error", "service_unavailable"}
REQUEST_OPTION_NAMES = {"method", "url", "params", "headers", "json", "data", "files"}
JSON_TYPES = (dict, list, str, int, float, type(None))
CALLER_EMAILS = ["mei@example.com", "jun@example.com", "xiaoyu@example.com"]


@pytest.fixture
def example_count(request):
    return request.config.getoption("--examples")


@pytest.fixture
async def learners(open_context, user):
    """Load the demo data, and return signed-in accounts that own some of it."""
    async with open_context() as context:
        await import_content(context, directory=CONTENT_DIRECTORY)
        await load_demo_data(context)
        result = await context.execute(
            select(User.id).where(User.email.in_(CALLER_EMAILS)).order_by(User.email)
        )
        tokens = {
            user_id: await issue_token(context, user_id=user_id) for user_id in result.scalars()
        }
    return [replace(user, id=user_id, token=token) for user_id, token in tokens.items()]


@pytest.fixture
def prepare_operation(open_context):
    async def prepare():
        """Reset the rate limits, and return the ids of the rows that exist now."""
        async with open_context() as context:
            await context.execute(delete(RateLimitCounter))
            return await fetch_ids_by_table(context)

    return prepare


def find_schema_errors(schema, value):
    validator = jsonschema_rs.Draft202012Validator(
        schema | {"components": DOCUMENT["components"]}, validate_formats=True
    )
    return [error.message for error in validator.iter_errors(value)]


def find_response_errors(operation, response):
    if response.is_server_error:
        return [response.text]
    responses = DOCUMENT["paths"][operation.path][operation.method.lower()]["responses"]
    definition = responses["default" if response.is_error else str(response.status_code)]
    if not response.content:
        return ["Expected a body"] if "content" in definition else []
    media_type = response.headers["Content-Type"].partition(";")[0]
    schema = definition["content"][media_type].get("schema", {})
    return find_schema_errors(schema, response.json()) if media_type == "application/json" else []


def find_acknowledgement_errors(event_name, reply):
    if reply["ok"]:
        schema = SCHEMAS["ClientEventReplies"]["properties"][event_name]
        return find_schema_errors(schema, reply["data"])
    if reply["error"]["code"] in SERVER_ERROR_CODES:
        return [reply["error"]]
    return find_schema_errors(SCHEMAS["ErrorResponse"], reply["error"])


def is_sendable(payload):
    """A message over the size limit closes the socket instead of getting an acknowledgement."""
    return isinstance(payload, JSON_TYPES) and len(json.dumps(payload)) < MAX_SOCKET_MESSAGE_BYTES


async def send_case(client, token, case):
    options = case.as_transport_kwargs(base_url="http://testserver")
    prepared = requests.Request(
        **{name: value for name, value in options.items() if name in REQUEST_OPTION_NAMES}
    ).prepare()
    headers = {**prepared.headers, "Authorization": f"Bearer {token}"}
    return await client.request(
        prepared.method, prepared.url, content=prepared.body, headers=headers
    )


async def test_generated_requests_get_documented_replies(
    app, learners, admin, create_user, prepare_operation, example_count
):
    schema, random = load_schema(), Random(0)
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app, raise_app_exceptions=False))
    failures, status_counts = [], Counter()
    # Deletions come last, so that the other operations still find rows.
    for operation in sorted(OPERATIONS, key=lambda operation: operation.method == "DELETE"):
        ids_by_table = await prepare_operation()
        for case in generate_cases(schema[operation.path][operation.method], example_count):
            account = admin if operation.path.startswith("/admin") else random.choice(learners)
            if operation.name in SINGLE_USE_OPERATION_NAMES:
                account = await create_user()
            case.path_parameters, case.query, case.body = replace_ids(
                [case.path_parameters, case.query, case.body], ids_by_table, random
            )
            response = await send_case(client, account.token, case)
            status_counts[response.status_code] += 1
            errors = find_response_errors(operation, response)
            failures += [(response.request.url, case.body, error) for error in errors]

    print(f"Sent {status_counts.total()} requests: {sorted(status_counts.items())}")
    assert failures == []


async def test_generated_socket_events_get_documented_acknowledgements(
    learners, connect_socket, prepare_operation, example_count
):
    schema, random = load_schema(), Random(0)
    # Generation blocks the event loop, which would make open sockets miss their pings.
    cases_by_name = {
        name: generate_cases(schema[f"/{name}"]["POST"], example_count)
        for name in CLIENT_EVENT_NAMES
    }
    sockets = [await connect_socket(account) for account in learners]
    failures, outcome_counts = [], Counter()
    for name, cases in cases_by_name.items():
        ids_by_table = await prepare_operation()
        for case in cases:
            if not is_sendable(case.body):
                continue
            payload = replace_ids(case.body, ids_by_table, random)
            reply = await random.choice(sockets).call(name, payload)
            outcome_counts["ok" if reply["ok"] else reply["error"]["code"]] += 1
            errors = find_acknowledgement_errors(name, reply)
            failures += [(name, payload, error) for error in errors]

    print(f"Sent {outcome_counts.total()} events: {sorted(outcome_counts.items())}")
    assert failures == []
