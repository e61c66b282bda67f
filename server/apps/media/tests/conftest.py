import pytest


@pytest.fixture
def post_file(therapist_client):
    return lambda file: therapist_client.post("/media", {"file": file}, format="multipart")


@pytest.fixture
def store_file(post_file, media_root):
    """Return a function that uploads a file and returns the directory of its renditions."""
    return lambda file: media_root / "private" / post_file(file).json()["key"]
