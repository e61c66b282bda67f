"""Runs each fault once during 200 writes. Usage: pytest fault_tests --capture=no"""

import time
from contextlib import ExitStack, closing, suppress
from dataclasses import dataclass

import pytest

from fault_tests.deployment import start_deployment
from fault_tests.faults import FAULTS
from fault_tests.user_pair import UserPair
from fault_tests.workload import Workload
from tests.processes import wait_until

USER_PAIR_COUNT = 10
WRITE_COUNT_BEFORE_FAULT = 40
# A failed email is due again after 30 seconds, and the scheduler looks for it every 30 seconds.
EMAIL_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class FaultResult:
    stored_once_count: int
    observed_count: int
    emailed_invite_count: int
    retry_count: int
    # From the end of the fault.
    seconds_until_observed: float
    seconds_until_emailed: float


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    with start_deployment(tmp_path_factory.mktemp("deployment")) as running_deployment:
        yield running_deployment


@pytest.fixture(scope="session")
def user_pairs(deployment):
    with ExitStack() as stack:
        pairs = [
            stack.enter_context(closing(UserPair(deployment.api_url)))
            for _ in range(USER_PAIR_COUNT)
        ]
        wait_until(lambda: all(pair.observer.connection_count for pair in pairs))
        yield pairs


@pytest.fixture(scope="session")
def results(deployment, user_pairs):
    return {fault: run_fault(fault, deployment, user_pairs) for fault in FAULTS}


def run_fault(fault, deployment, user_pairs):
    previous_retry_count = sum(pair.retry_count for pair in user_pairs)
    workload = Workload(user_pairs)
    workload.wait_for_writes(WRITE_COUNT_BEFORE_FAULT)
    fault(deployment, workload)
    fault_end_time = time.monotonic()
    workload.wait_for_completion()

    def count_observed_writes():
        return sum(write.is_observed() for write in workload.writes)

    def count_emailed_invites():
        return len(deployment.get_email_recipients().intersection(workload.invited_emails))

    # After a timeout, the counts show what is missing.
    with suppress(TimeoutError):
        wait_until(lambda: count_observed_writes() == len(workload.writes))
    observed_time = time.monotonic()
    with suppress(TimeoutError):
        wait_until(
            lambda: count_emailed_invites() == len(workload.invited_emails), EMAIL_TIMEOUT_SECONDS
        )

    row_counts = deployment.count_stored_texts()
    result = FaultResult(
        stored_once_count=sum(row_counts[write.text] == 1 for write in workload.writes),
        observed_count=count_observed_writes(),
        emailed_invite_count=count_emailed_invites(),
        retry_count=sum(pair.retry_count for pair in user_pairs) - previous_retry_count,
        seconds_until_observed=round(observed_time - fault_end_time, 1),
        seconds_until_emailed=round(time.monotonic() - fault_end_time, 1),
    )
    print(f"\n{fault.__name__}: {result}")
    return result
