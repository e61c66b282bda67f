"""Server processes on loopback for the integration tests."""

import os
import socket
import sys
import time
from contextlib import suppress
from urllib.parse import urlsplit

import psutil
from django.conf import settings

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60


def wait_until(predicate, timeout_seconds=TIMEOUT_SECONDS):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate} stayed false for {timeout_seconds} seconds")
        time.sleep(0.05)


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def build_database_url(database_name):
    return urlsplit(os.environ["DATABASE_URL"])._replace(path=f"/{database_name}").geturl()


class BackgroundProcess:
    """Runs `command` for the duration of a `with` block. `popen_options` go to `Popen`."""

    def __init__(self, command, log_path, environment=None, **popen_options):
        self.command = command
        self.log_path = log_path
        self.popen_options = {
            "cwd": settings.BASE_DIR,
            "env": {**os.environ, **(environment or {})},
            **popen_options,
        }

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.stop()

    def start(self):
        with self.log_path.open("a") as log_file:
            self.process = psutil.Popen(
                self.command, stdout=log_file, stderr=log_file, **self.popen_options
            )

    def stop(self):
        for process in [self.process, *self.process.children(recursive=True)]:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self.process.wait()


class ServerProcess(BackgroundProcess):
    """A process that listens on a free port, which replaces `{port}` in `command`."""

    def __init__(self, command, log_path, environment=None, **popen_options):
        self.port = find_free_port()
        self.address = f"{HOST}:{self.port}"
        arguments = [argument.replace("{port}", str(self.port)) for argument in command]
        super().__init__(arguments, log_path, environment, **popen_options)

    def start(self):
        super().start()
        wait_until(self.is_listening)

    def is_listening(self):
        assert self.process.poll() is None, self.log_path.read_text()
        with socket.socket() as client:
            return client.connect_ex((HOST, self.port)) == 0


def create_redis_process(directory):
    command = ["redis-server", "--bind", HOST, "--port", "{port}", "--save", ""]
    return ServerProcess(command, directory / "redis.log")


def create_api_process(directory, environment, *, worker_count=1):
    """Return uvicorn with the production settings."""
    options = [f"--host={HOST}", "--port={port}", f"--workers={worker_count}"]
    return ServerProcess(
        [sys.executable, "-m", "uvicorn", "config.asgi:application", *options],
        directory / "uvicorn.log",
        {
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "MEDIA_ROOT": str(directory / "media"),
            **environment,
        },
    )
