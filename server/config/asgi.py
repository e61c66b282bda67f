# ruff: noqa: E402 (modules that import models need get_asgi_application to run first)
import gc
import os
from importlib import import_module

import socketio
from django.conf import settings
from django.core.asgi import get_asgi_application
from starlette.routing import Router

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application = get_asgi_application()

from apps.media.downloads import download_routes
from apps.patients.authentication import ActiveAccountAuthentication
from apps.realtime.server import create_socket_server
from config.body_limit import BodyLimitMiddleware

http_application = Router(
    routes=download_routes,
    redirect_slashes=False,
    # Django and Starlette annotate the same ASGI interface with different mapping types.
    default=BodyLimitMiddleware(django_application),  # type: ignore[arg-type]
)
socket_server = create_socket_server(ActiveAccountAuthentication())
application = socketio.ASGIApp(socket_server, other_asgi_app=http_application)

# Excludes the loaded modules from full garbage collections, which pause every request and socket.
import_module(settings.ROOT_URLCONF)
gc.freeze()
