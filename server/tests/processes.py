"""Server processes on loopback for the integration tests."""

import os
import socket
import subprocess
import sys
import time
from urllib.parse import urlsplit

from django.conf import settings

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate} stayed false for {TIMEOUT_SECONDS} seconds")
        time.sleep(0.05)


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def build_database_url(database_name):
    return urlsplit(os.environ["DATABASE_URL"])._replace(path=f"/{database_name}").geturl()


class ServerProcess:
    def __init__(self, command, log_path, environment=None):
        self.port = find_free_port()
        self.address = f"{HOST}:{self.port}"
        self.command = [*command, "--port", str(self.port)]
        self.log_path = log_path
        self.environment = {**os.environ, **(environment or {})}

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.stop()

    def start(self):
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                self.command,
                cwd=settings.BASE_DIR,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
            )
        wait_until(self.is_listening)

    def stop(self):
        self.process.kill()
        self.process.wait()

    def is_listening(self):
        assert self.process.poll() is None, self.log_path.read_text()
        with socket.socket() as client:
            return client.connect_ex((HOST, self.port)) == 0


def create_redis_process(directory):
    return ServerProcess(["redis-server", "--bind", HOST, "--save", ""], directory / "redis.log")


def create_api_process(directory, *, database_name, redis_address):
    """Return uvicorn with the production settings."""
    return ServerProcess(
        [sys.executable, "-m", "uvicorn", "config.asgi:application", "--host", HOST],
        directory / "uvicorn.log",
        {
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "DATABASE_URL": build_database_url(database_name),
            "REDIS_URL": f"redis://{redis_address}/0",
            "MEDIA_ROOT": str(directory / "media"),
        },
    )
