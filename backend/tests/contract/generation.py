"""Generates valid and invalid inputs from the OpenAPI document, with a fixed seed."""

from contextlib import suppress

import hypothesis
import schemathesis
from hypothesis.errors import Unsatisfiable
from schemathesis.core.control import SkipTest

from tests.contract.operations import DOCUMENT

SCHEMAS = DOCUMENT["components"]["schemas"]
CLIENT_EVENT_NAMES = list(SCHEMAS["ClientEventPayloads"]["properties"])


def describe_event_as_operation(name):
    """Schemathesis knows only HTTP, so each socket event is described to it as a POST."""
    payload_schema = SCHEMAS["ClientEventPayloads"]["properties"][name]
    content = {"application/json": {"schema": payload_schema}}
    return {"post": {"requestBody": {"required": True, "content": content}, "responses": {}}}


def load_schema():
    event_paths = {f"/{name}": describe_event_as_operation(name) for name in CLIENT_EVENT_NAMES}
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    return schemathesis.openapi.from_dict(
        DOCUMENT | {"paths": DOCUMENT["paths"] | event_paths}, config=config
    )


def generate_cases(operation, example_count):
    cases = []
    for mode in schemathesis.GenerationMode:

        @hypothesis.settings(
            max_examples=example_count,
            phases=[hypothesis.Phase.generate],
            suppress_health_check=list(hypothesis.HealthCheck),
        )
        @hypothesis.given(operation.as_strategy(mode))
        def collect_case(case):
            cases.append(case)

        # An operation without input has no invalid cases.
        with suppress(SkipTest, Unsatisfiable):
            collect_case()
    return cases
