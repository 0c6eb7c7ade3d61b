"""Publishes the Socket.IO payloads in the OpenAPI document, beside the HTTP schemas."""

from collections.abc import Mapping, Sequence
from typing import Any

from fastapi import APIRouter, FastAPI
from fastapi.openapi.utils import get_openapi
from pydantic import BaseModel, Field, create_model

from deskmate.core.schemas import Schema
from deskmate.feature import Feature


def build_openapi_document(app: FastAPI, features: Sequence[Feature]) -> dict[str, Any]:
    """Add three schemas that map event names to types: payloads each way, and replies."""
    client_events = [event for feature in features for event in feature.client_events]
    server_events = [event for feature in features for event in feature.server_events]
    client_payloads = _build_event_map(
        "ClientEventPayloads", {event.name: event.payload_type for event in client_events}
    )
    client_replies = _build_event_map(
        "ClientEventReplies", {event.name: event.reply_type for event in client_events}
    )
    server_payloads = _build_event_map(
        "ServerEventPayloads", {event.name: event.payload_type for event in server_events}
    )

    # FastAPI only emits schemas that an operation uses, so a temporary webhook uses the maps.
    async def describe_events(payload: client_payloads) -> None: ...  # type: ignore[valid-type]

    webhooks = APIRouter()
    webhooks.add_api_route(
        "/events",
        describe_events,
        methods=["POST"],
        responses={"2XX": {"model": client_replies}, "default": {"model": server_payloads}},
    )
    document = get_openapi(
        title=app.title, version=app.version, routes=app.routes, webhooks=webhooks.routes
    )
    del document["webhooks"]
    return document


def _build_event_map(name: str, types: Mapping[str, type[Schema]]) -> type[BaseModel]:
    fields: dict[str, Any] = {
        f"event_{index}": (payload_type, Field(alias=event_name))
        for index, (event_name, payload_type) in enumerate(types.items())
    }
    return create_model(name, **fields)
