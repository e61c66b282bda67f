import logging

import pytest

from apps.common.log_formatter import RedactingFormatter


def format_record(**attributes):
    return RedactingFormatter().format(logging.makeLogRecord(attributes))


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("/patient-summaries?q=Sam%20Test", "GET /patient-summaries 200"),
        ("/patients/0b0e7d5c-55b6-4f0e-9d0c-3f8a1c2b4d6e", "GET /patients/{id} 200"),
        ("/providers/PT-10234", "GET /providers/{id} 200"),
    ],
)
def test_url_parameters_are_omitted(url, expected):
    assert format_record(msg="GET %s %d", args=(url, 200)) == expected


@pytest.mark.parametrize("message_format", ["Task failed: %r", "Task failed: %s"])
def test_exception_is_logged_without_its_message(message_format):
    error = ValueError("Sam Test")

    output = format_record(msg=message_format, args=(error,), exc_info=(ValueError, error, None))

    assert "Sam Test" not in output
    assert output.endswith("ValueError")
