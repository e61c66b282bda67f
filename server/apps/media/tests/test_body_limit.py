from starlette.testclient import TestClient

from config.asgi import application

client = TestClient(application)


def test_oversized_upload_is_refused_by_its_declared_length():
    response = client.post("/media", headers={"Content-Length": "60000000"})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_upload_at_video_limit_reaches_authentication():
    assert client.post("/media", files={"file": bytes(52_428_800)}).status_code == 401
