from django.conf import settings
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

LOOPBACK_ADDRESS = "127.0.0.1"


def get_client_address(request: Request) -> str:
    """Return the client's IP address, reading X-Forwarded-For only behind a trusted proxy."""
    # Without --no-proxy-headers, uvicorn itself replaces the address of a loopback peer with
    # the header's value, and sets the port to 0.
    if settings.TRUSTED_PROXY_COUNT == 0 and request.META.get("REMOTE_PORT") == 0:
        return LOOPBACK_ADDRESS
    return BaseThrottle().get_ident(request)
