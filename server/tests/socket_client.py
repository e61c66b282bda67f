import queue

import socketio

from tests.processes import TIMEOUT_SECONDS

SERVER_DISCONNECT = ("disconnect", "server disconnect")


class SocketClient:
    """Queues each received event as `(name, payload)`, the connection's own events included."""

    def __init__(self, url, auth):
        self.events = queue.Queue()
        self.client = socketio.Client(reconnection=False)
        self.client.on("*", lambda name, payload: self.events.put((name, payload)))
        self.client.on("connect", lambda: self.events.put(("connect", None)))
        self.client.on("connect_error", lambda error: self.events.put(("connect_error", error)))
        self.client.on("disconnect", lambda reason: self.events.put(("disconnect", reason)))
        self.client.connect(url, auth=auth, transports=["websocket"], wait=False)
        self.handshake_result = self.receive_event()

    def receive_event(self):
        return self.events.get(timeout=TIMEOUT_SECONDS)

    def close(self):
        self.client.disconnect()
