"""Only its signature opens a media URL. matrix.txt shows which roles are given one."""

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from starlette.testclient import TestClient

from apps.media.paths import Rendition, get_storage_path
from config.asgi import application
from tests.routes import send_request
from tests.scenario import ROLES

download_client = TestClient(application)


@pytest.fixture
def attachment_url(api_client, scenario):
    storage_path = get_storage_path(scenario.attachment.id, Rendition.IMAGE)
    default_storage.save(storage_path, ContentFile(b"image"))
    response = send_request(api_client, scenario, "patient", "GET /patients/{patient}/messages")
    return response.json()["results"][0]["attachmentUrl"]


def test_url_from_response_serves_attachment(attachment_url):
    assert download_client.get(attachment_url).content == b"image"


@pytest.mark.parametrize("role", ROLES)
def test_access_token_does_not_replace_signature(scenario, attachment_url, role):
    unsigned_url = attachment_url.partition("?")[0]

    response = download_client.get(unsigned_url, headers=scenario.build_headers(role))

    assert response.status_code == 403
