from contextlib import ExitStack, closing

import httpx
import pytest
import redis
from django.db import connection

from tests.processes import (
    TIMEOUT_SECONDS,
    build_database_url,
    create_api_process,
    create_redis_process,
    wait_until,
)
from tests.scenario import Scenario
from tests.socket_client import SocketClient


@pytest.fixture
def start_time():
    """Keep the real clock, which the server processes use to check tokens."""


@pytest.fixture
def scenario(db):
    return Scenario()


@pytest.fixture(scope="module")
def redis_process(tmp_path_factory):
    with create_redis_process(tmp_path_factory.mktemp("redis")) as process:
        yield process


@pytest.fixture(scope="module")
def api_environment(django_db_setup, redis_process):
    return {
        "DATABASE_URL": build_database_url(connection.settings_dict["NAME"]),
        "REDIS_URL": f"redis://{redis_process.address}/0",
    }


@pytest.fixture(scope="module")
def api_process(api_environment, tmp_path_factory):
    with create_api_process(tmp_path_factory.mktemp("api"), api_environment) as process:
        yield process


@pytest.fixture
def http_client(transactional_db, api_process):
    with httpx.Client(base_url=f"http://{api_process.address}", timeout=TIMEOUT_SECONDS) as client:
        yield client


@pytest.fixture
def connect_socket(transactional_db, api_process, redis_process):
    redis_client = redis.Redis.from_url(f"redis://{redis_process.address}")

    with ExitStack() as stack:

        def connect(auth):
            socket = SocketClient(f"http://{api_process.address}", auth)
            wait_until(redis_client.pubsub_channels)
            return stack.enter_context(closing(socket))

        yield connect
