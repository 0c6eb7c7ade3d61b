from collections import namedtuple

from deskmate.main import create_api
from deskmate.openapi import build_openapi_document
from deskmate.registry import FEATURES

Operation = namedtuple("Operation", ["name", "method", "path"])

DOCUMENT = build_openapi_document(create_api(), FEATURES)
OPERATIONS = [
    Operation(definition["operationId"], method.upper(), path)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
