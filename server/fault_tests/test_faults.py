import pytest

from fault_tests.faults import FAULTS, stop_celery, stop_mail_server, stop_redis
from fault_tests.user_pair import CONTENT_MARKER

# The encoded start of every JWT.
TOKEN_PREFIX = "eyJ"


@pytest.mark.parametrize("fault", FAULTS)
def test_every_write_is_stored_exactly_once(results, fault):
    assert results[fault].stored_once_count == 200


@pytest.mark.parametrize("fault", FAULTS)
def test_open_apps_learn_of_every_write(results, fault):
    assert results[fault].observed_count == 200


@pytest.mark.parametrize("fault", FAULTS)
def test_every_invite_is_emailed(results, fault):
    assert results[fault].emailed_invite_count == 20


@pytest.mark.parametrize("fault", [stop_redis, stop_mail_server, stop_celery])
def test_outage_fails_no_write(results, fault):
    assert results[fault].retry_count == 0


@pytest.mark.parametrize("service", ["api", "worker", "scheduler"])
@pytest.mark.parametrize("text", [CONTENT_MARKER, TOKEN_PREFIX])
def test_log_holds_no_content_or_token(results, deployment, service, text):
    assert text not in getattr(deployment, service).log_path.read_text()
