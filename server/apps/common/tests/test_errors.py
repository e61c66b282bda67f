import pytest
from rest_framework import serializers
from rest_framework.exceptions import ValidationError

from apps.common.error_handlers import handle_api_exception


class ItemSerializer(serializers.Serializer):
    sets = serializers.IntegerField(max_value=20)


class ItemListSerializer(serializers.Serializer):
    items = ItemSerializer(many=True)


def test_nested_field_error_has_path_code_and_limit():
    serializer = ItemListSerializer(data={"items": [{"sets": 1}, {"sets": 21}]})
    serializer.is_valid()

    response = handle_api_exception(ValidationError(serializer.errors), context={})

    assert response.data == {
        "code": "validation_error",
        "message": "items.1.sets: Ensure this value is less than or equal to 20.",
        "fields": {"items.1.sets": ["max_value"]},
    }


def test_unknown_path_gets_error_body(api_client):
    assert api_client.get("/unknown").json() == {"code": "not_found", "message": "Not found."}


@pytest.mark.parametrize(
    "body",
    [
        pytest.param('{"email": ', id="truncated"),
        pytest.param('{"email": NaN}', id="nan"),
        pytest.param('{"email": 1e999}', id="overflow"),
        pytest.param('{"language": "\\ud800"}', id="surrogate"),
        pytest.param("[" * 5000 + "]" * 5000, id="nesting"),
    ],
)
def test_malformed_json_is_refused(api_client, body):
    response = api_client.post("/auth/signup", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


@pytest.mark.parametrize("body", ["null", "[]", '"text"'])
def test_body_that_is_not_an_object_is_refused(api_client, body):
    response = api_client.post("/auth/signup", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")
