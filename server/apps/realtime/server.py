"""The Socket.IO server. Clients only receive: it handles no client event."""

import asyncio
import time

import socketio
from asgiref.sync import sync_to_async
from django.conf import settings
from django.db import OperationalError, connection
from rest_framework.exceptions import APIException
from rest_framework_simplejwt.tokens import Token

from apps.accounts.authentication import AccountAuthentication
from apps.accounts.errors import InvalidTokenError
from apps.accounts.models import User
from apps.accounts.tokens import SESSION_ID_CLAIM
from apps.common.errors import DatabaseUnavailableError
from apps.realtime.manager import DisconnectingRedisManager
from apps.realtime.rooms import get_session_room, get_user_room


class AuthenticatedNamespace(socketio.AsyncNamespace):  # type: ignore[misc] # untyped base
    def __init__(self, authentication: AccountAuthentication) -> None:
        super().__init__("/")
        self.authentication = authentication
        self.expiry_tasks: dict[str, asyncio.Task[None]] = {}

    async def on_connect(self, socket_id: str, environ: object, auth: object = None) -> None:
        try:
            user, token = await sync_to_async(self.authenticate_handshake)(auth)
        except APIException as error:
            raise socketio.exceptions.ConnectionRefusedError(error.get_codes()) from error
        await self.enter_room(socket_id, get_user_room(user.id))
        await self.enter_room(socket_id, get_session_room(token[SESSION_ID_CLAIM]))
        self.expiry_tasks[socket_id] = asyncio.create_task(
            self.disconnect_at_expiry(socket_id, token["exp"])
        )

    async def on_disconnect(self, socket_id: str, reason: str) -> None:
        if expiry_task := self.expiry_tasks.pop(socket_id, None):
            expiry_task.cancel()

    def authenticate_handshake(self, auth: object) -> tuple[User, Token]:
        if not isinstance(auth, dict) or not isinstance(auth.get("token"), str):
            raise InvalidTokenError
        token = self.authentication.get_validated_token(auth["token"].encode(errors="replace"))
        try:
            return self.authentication.get_user(token), token
        except OperationalError as error:
            raise DatabaseUnavailableError from error
        finally:
            # No request cycle returns this thread's connection to the pool.
            connection.close()

    async def disconnect_at_expiry(self, socket_id: str, expiry_timestamp: int) -> None:
        await asyncio.sleep(expiry_timestamp - time.time())
        # Unregister first, or on_disconnect would cancel this task in mid-disconnect.
        del self.expiry_tasks[socket_id]
        await self.server.disconnect(socket_id, ignore_queue=True)


def create_socket_server(authentication: AccountAuthentication) -> socketio.AsyncServer:
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=DisconnectingRedisManager(settings.REDIS_URL),
        transports=["websocket"],
        # The handshake carries a token and no cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )
    server.register_namespace(AuthenticatedNamespace(authentication))
    return server
