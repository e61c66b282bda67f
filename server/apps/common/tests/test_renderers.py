from apps.common.renderers import JSONRenderer


def test_nested_keys_are_camelized():
    body = JSONRenderer().render({"program_items": [{"days_of_week": (0, 1)}]})

    assert body == b'{"programItems":[{"daysOfWeek":[0,1]}]}'


def test_values_are_not_camelized():
    assert JSONRenderer().render({"side": "one_side"}) == b'{"side":"one_side"}'


def test_response_is_compressed(therapist_client):
    response = therapist_client.get("/me", headers={"Accept-Encoding": "gzip"})

    assert response["Content-Encoding"] == "gzip"
