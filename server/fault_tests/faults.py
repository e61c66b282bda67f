"""Each function breaks one service during a workload, and restarts nothing but that service."""

import re
import time
from contextlib import contextmanager

import psutil

from tests.processes import wait_until

# Longer than the connection pool's timeout.
POSTGRES_OUTAGE_SECONDS = 15
# Longer than the scheduler's shortest interval, so that it fails to queue a task.
REDIS_OUTAGE_SECONDS = 35


@contextmanager
def stop_temporarily(process):
    process.stop()
    try:
        yield
    finally:
        process.start()


def kill_api_worker(deployment, workload):
    start_count = deployment.count_api_worker_starts()
    log = deployment.api.log_path.read_text()
    process_id = re.findall(r"Started server process \[(\d+)\]", log)[-1]
    psutil.Process(int(process_id)).kill()
    # uvicorn's supervisor replaces the worker.
    wait_until(lambda: deployment.count_api_worker_starts() > start_count)


def crash_postgres(deployment, workload):
    with stop_temporarily(deployment.postgres):
        time.sleep(POSTGRES_OUTAGE_SECONDS)


def stop_redis(deployment, workload):
    with stop_temporarily(deployment.redis):
        time.sleep(REDIS_OUTAGE_SECONDS)
        workload.wait_for_completion()


def stop_mail_server(deployment, workload):
    with stop_temporarily(deployment.smtp):
        workload.wait_for_completion()
        wait_until(lambda: "Delivery of email" in deployment.worker.log_path.read_text())


def stop_celery(deployment, workload):
    with stop_temporarily(deployment.worker), stop_temporarily(deployment.scheduler):
        workload.wait_for_completion()


FAULTS = [kill_api_worker, crash_postgres, stop_redis, stop_mail_server, stop_celery]
