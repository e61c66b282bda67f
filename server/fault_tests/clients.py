"""Clients that follow the app's rules for retrying requests and reconnecting sockets."""

import threading
import time
from contextlib import suppress

import httpx
import socketio

from tests.processes import TIMEOUT_SECONDS

RETRY_DELAY_SECONDS = 0.25


class RetryingClient:
    """Repeats a request after a network error or a 5xx response, and raises on a 4xx."""

    def __init__(self, base_url, access_token):
        self.access_token = access_token
        self.http_client = httpx.Client(
            base_url=base_url,
            headers={"Authorization": f"Bearer {access_token}"},
            timeout=TIMEOUT_SECONDS,
        )
        self.retry_count = 0

    def send_request(self, method, url, body=None):
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            with suppress(httpx.TransportError):
                response = self.http_client.request(method, url, json=body)
                if not response.is_server_error:
                    return response.raise_for_status().json()
            self.retry_count += 1
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {url} failed for {TIMEOUT_SECONDS} seconds")

    def fetch_all_pages(self, url):
        results = []
        while url:
            page = self.send_request("GET", url)
            results += page["results"]
            url = page["next"]
        return results


class PatientObserver:
    """A therapist's open app. It learns from events and refetches on connecting, but never polls.

    `seen_keys` holds the ids of the patient's messages and the dates of their feedback.
    """

    def __init__(self, base_url, access_token, patient_id):
        self.base_url = base_url
        self.client = RetryingClient(base_url, access_token)
        self.patient_id = patient_id
        self.seen_keys = set()
        self.connection_count = 0
        self.is_closed = threading.Event()
        self.thread = threading.Thread(target=self._keep_connected, daemon=True)
        self.thread.start()

    def close(self):
        self.is_closed.set()
        self.thread.join()

    def _keep_connected(self):
        while not self.is_closed.wait(RETRY_DELAY_SECONDS):
            with suppress(socketio.exceptions.ConnectionError):
                self._receive_until_disconnect()

    def _receive_until_disconnect(self):
        socket = socketio.Client(reconnection=False)
        socket.on("message:new", lambda event: self.seen_keys.add(event["message"]["id"]))
        socket.on("feedback:submitted", lambda event: self.seen_keys.add(event["date"]))
        socket.connect(
            self.base_url, auth={"token": self.client.access_token}, transports=["websocket"]
        )
        self._refetch_records()
        self.connection_count += 1
        while socket.connected and not self.is_closed.is_set():
            time.sleep(RETRY_DELAY_SECONDS)
        socket.disconnect()

    def _refetch_records(self):
        messages = self.client.fetch_all_pages(f"/patients/{self.patient_id}/messages")
        entries = self.client.fetch_all_pages(f"/patients/{self.patient_id}/feedback")
        self.seen_keys.update([message["id"] for message in messages])
        self.seen_keys.update([entry["date"] for entry in entries])
