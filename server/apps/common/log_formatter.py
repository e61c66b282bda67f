import copy
import logging
import re
import traceback

QUERY_STRING_PATTERN = re.compile(r"\?\S+")
UUID_PATTERN = re.compile(r"(?<=/)[0-9a-f]{8}(-?[0-9a-f]{4}){3}-?[0-9a-f]{12}", re.IGNORECASE)
PROVIDER_ID_PATTERN = re.compile(r"(?<=/providers/)\S+")


class RedactingFormatter(logging.Formatter):
    """Omits URL parameters and exception messages, either of which can quote a user's data."""

    def format(self, record: logging.LogRecord) -> str:
        message = record.getMessage()
        if record.exc_info and (exception := record.exc_info[1]):
            message = f"{_redact_exception(message, exception)}\n{_format_traceback(exception)}"

        redacted_record = copy.copy(record)
        redacted_record.msg = _redact_url_parameters(message)
        redacted_record.args = redacted_record.exc_info = redacted_record.exc_text = None
        return super().format(redacted_record)


def _redact_url_parameters(message: str) -> str:
    message = QUERY_STRING_PATTERN.sub("", message)
    message = UUID_PATTERN.sub("{id}", message)
    return PROVIDER_ID_PATTERN.sub("{id}", message)


def _redact_exception(message: str, exception: BaseException) -> str:
    """Remove `exception`'s text, which Celery and Django interpolate into their messages."""
    return message.replace(repr(exception), type(exception).__name__).replace(str(exception), "")


def _format_traceback(exception: BaseException) -> str:
    frames = "".join(traceback.format_tb(exception.__traceback__))
    cause = f" caused by {type(exception.__cause__).__name__}" if exception.__cause__ else ""
    return f"Traceback (most recent call last):\n{frames}{type(exception).__name__}{cause}"
