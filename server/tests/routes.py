"""Sends a route such as `GET /programs/{draft}`, whose placeholder names a `Scenario` record."""

import re

from apps.media.tests.samples import build_image_upload
from tests.request_bodies import build_valid_body

RECORD_PLACEHOLDER = re.compile(r"\{([a-z_]+)\}")
PROVIDER_ID = "PT-10234"


def get_operation(route):
    return RECORD_PLACEHOLDER.sub("{id}", route)


def build_path(scenario, template):
    path = RECORD_PLACEHOLDER.sub(lambda match: str(getattr(scenario, match[1]).id), template)
    return path.format(providerId=PROVIDER_ID)


def send_request(client, scenario, role, route, **body_overrides):
    """Send the route's valid body as `role`."""
    method, template = route.split()
    path = build_path(scenario, template)
    send = getattr(client, method.lower())
    headers = scenario.build_headers(role)
    if path == "/media":
        return send(path, {"file": build_image_upload()}, format="multipart", headers=headers)
    body = build_valid_body(scenario, get_operation(route)) | body_overrides
    return send(path, body, headers=headers)
