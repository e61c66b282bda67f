"""The text fields whose limits the tests of their own apps leave out."""

import pytest

from tests.routes import send_request

pytestmark = pytest.mark.parametrize(
    ("route", "field", "max_length"),
    [
        ("PATCH /me", "displayName", 120),
        ("PUT /me/profile", "profession", 120),
        ("PUT /me/profile", "clinicName", 120),
        ("PUT /me/profile", "providerId", 120),
        ("PATCH /clinic", "name", 120),
        ("PATCH /templates/{shared_template}", "title", 120),
        ("PATCH /exercises/{shared_exercise}", "nameAr", 120),
        ("PATCH /exercises/{shared_exercise}", "instructionsAr", 4000),
    ],
)


@pytest.fixture
def send_text(api_client, scenario, route, field):
    return lambda text: send_request(api_client, scenario, "clinic_admin", route, **{field: text})


def test_text_at_limit_is_accepted(send_text, max_length):
    assert send_text("ع" * max_length).status_code == 200


def test_text_past_limit_is_refused(send_text, field, max_length):
    assert send_text("ع" * (max_length + 1)).json()["fields"] == {field: ["max_length"]}
