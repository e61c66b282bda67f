"""Publishes to the sockets of every worker, after the current transaction commits.

A Redis failure is logged and never fails the caller.
"""

import json
from collections.abc import Iterable, Mapping
from enum import StrEnum
from functools import cache
from uuid import UUID

import socketio
from django.conf import settings
from django.db import transaction

from apps.common.renderers import JSONRenderer
from apps.realtime.rooms import get_session_room, get_user_room

REDIS_OPTIONS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}


class Event(StrEnum):
    PROGRAM_UPDATED = "program:updated"
    MESSAGE_NEW = "message:new"
    MESSAGE_READ = "message:read"
    FEEDBACK_SUBMITTED = "feedback:submitted"
    PATIENT_UPDATED = "patient:updated"


@cache
def get_publisher() -> socketio.RedisManager:
    return socketio.RedisManager(settings.REDIS_URL, write_only=True, redis_options=REDIS_OPTIONS)


def emit_event(event: Event, payload: Mapping[str, object], *, user_ids: Iterable[UUID]) -> None:
    """Send `payload`, rendered like a response body, to the sockets of `user_ids`."""
    rooms = [get_user_room(user_id) for user_id in user_ids]
    if not rooms:
        # Socket.IO would broadcast to every socket.
        return
    data = json.loads(JSONRenderer().render(payload))
    transaction.on_commit(lambda: get_publisher().emit(event.value, data, to=rooms), robust=True)


def disconnect_user(user_id: UUID) -> None:
    _close_room(get_user_room(user_id))


def disconnect_session(session_id: str) -> None:
    _close_room(get_session_room(session_id))


def _close_room(room: str) -> None:
    transaction.on_commit(lambda: get_publisher().close_room(room), robust=True)
