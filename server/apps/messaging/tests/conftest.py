from datetime import UTC, datetime

import pytest


@pytest.fixture
def frozen_clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 9, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def thread_url(patient):
    return f"/patients/{patient.id}/messages"
