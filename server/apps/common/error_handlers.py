"""Renders every failure as `{code, message, fields?}`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.db import OperationalError, connection
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework.exceptions import APIException, ErrorDetail, NotFound, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from apps.common.errors import DatabaseUnavailableError

logger = logging.getLogger(__name__)

NON_FIELD_ERRORS_KEY = "non_field_errors"


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, Http404):
        exception = NotFound()
    elif isinstance(exception, OperationalError):
        logger.error("Database operation failed", exc_info=exception)
        _replace_broken_connections()
        exception = DatabaseUnavailableError()

    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, APIException):
        response.data = _build_error_body(exception)
    return response


def _replace_broken_connections() -> None:
    """Check the whole pool at once, because a database restart breaks every connection.

    CONN_HEALTH_CHECKS backs off after each broken connection, and exceeds the pool's timeout.
    """
    connection.pool.check()  # type: ignore[attr-defined] # missing from django-stubs


def _build_error_body(exception: APIException) -> dict[str, object]:
    if not isinstance(exception, ValidationError):
        return {"code": exception.get_codes(), "message": exception.detail}

    fields: dict[str, list[str | None]] = {}
    messages = []
    for path, detail in _flatten_details(exception.detail, path=()):
        field = ".".join(path) or NON_FIELD_ERRORS_KEY
        fields.setdefault(field, []).append(detail.code)
        messages.append(f"{field}: {detail}")
    return {"code": "validation_error", "message": " ".join(messages), "fields": fields}


def _flatten_details(
    detail: object, path: tuple[str, ...]
) -> Iterator[tuple[tuple[str, ...], ErrorDetail]]:
    """Yield each error with its field path, such as `("items", "0", "sets")`."""
    if isinstance(detail, ErrorDetail):
        yield path, detail
    elif isinstance(detail, dict):
        for key, child in detail.items():
            child_path = path if key == NON_FIELD_ERRORS_KEY else (*path, str(key))
            yield from _flatten_details(child, child_path)
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            child_path = path if isinstance(child, ErrorDetail) else (*path, str(index))
            yield from _flatten_details(child, child_path)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "message": "Malformed request."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": "Not found."}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "Internal server error."}, status=500)
