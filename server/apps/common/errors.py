from rest_framework import status
from rest_framework.exceptions import APIException, ValidationError


class ApiError(APIException):
    """Base class of domain errors. A subclass sets `default_code` and `default_detail`."""

    status_code: int = status.HTTP_400_BAD_REQUEST


class DatabaseUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "The database is unavailable. Retry the request."


class FieldError(ValidationError):
    """A validation error with `code` on the request field `field`."""

    def __init__(self, field: str, code: str, message: str) -> None:
        super().__init__({field: [message]}, code=code)
