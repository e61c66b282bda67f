import pytest

from apps.programs.tests.requests import build_item, post_program, post_template


@pytest.mark.parametrize(
    "fields",
    [
        {"sets": 1, "reps": 1, "holdSec": 0, "perDay": 1, "daysOfWeek": [0]},
        {"sets": 20, "reps": 100, "holdSec": 300, "perDay": 6, "daysOfWeek": [6]},
        {"note": "ن" * 4000},
    ],
)
def test_item_at_its_limits_is_accepted(therapist_client, patient, fields):
    response = post_program(therapist_client, patient, items=[build_item(**fields)])

    assert response.json()["items"][0].items() >= fields.items()


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"sets": 0}, {"items.0.sets": ["min_value"]}),
        ({"sets": 21}, {"items.0.sets": ["max_value"]}),
        ({"reps": 0}, {"items.0.reps": ["min_value"]}),
        ({"reps": 101}, {"items.0.reps": ["max_value"]}),
        ({"holdSec": -1}, {"items.0.holdSec": ["min_value"]}),
        ({"holdSec": 301}, {"items.0.holdSec": ["max_value"]}),
        ({"perDay": 0}, {"items.0.perDay": ["min_value"]}),
        ({"perDay": 7}, {"items.0.perDay": ["max_value"]}),
        ({"daysOfWeek": []}, {"items.0.daysOfWeek": ["min_length"]}),
        ({"daysOfWeek": [9] * 8}, {"items.0.daysOfWeek": ["max_length"]}),
        ({"daysOfWeek": [-1]}, {"items.0.daysOfWeek.0": ["min_value"]}),
        ({"daysOfWeek": [7]}, {"items.0.daysOfWeek.0": ["max_value"]}),
        ({"side": "one_side"}, {"items.0.side": ["invalid_choice"]}),
        ({"note": "ن" * 4001}, {"items.0.note": ["max_length"]}),
    ],
)
def test_item_past_a_limit_is_rejected(therapist_client, patient, fields, expected_errors):
    response = post_program(therapist_client, patient, items=[build_item(**fields)])

    assert response.json()["fields"] == expected_errors


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "ع" * 120},
        {"notes": "ن" * 4000},
        {"startDate": "2027-01-04", "endDate": "2027-01-04"},
    ],
)
def test_program_at_its_limits_is_accepted(therapist_client, patient, fields):
    assert post_program(therapist_client, patient, **fields).json().items() >= fields.items()


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"title": " "}, {"title": ["blank"]}),
        ({"title": "ع" * 121}, {"title": ["max_length"]}),
        ({"notes": "ن" * 4001}, {"notes": ["max_length"]}),
        ({"startDate": "2027-02-30"}, {"startDate": ["invalid"]}),
        ({"startDate": "2027-01-04", "endDate": "2027-01-03"}, {"endDate": ["before_start_date"]}),
    ],
)
def test_program_past_a_limit_is_rejected(therapist_client, patient, fields, expected_errors):
    assert post_program(therapist_client, patient, **fields).json()["fields"] == expected_errors


def test_program_with_50_items_is_accepted(therapist_client, patient):
    response = post_program(therapist_client, patient, items=[build_item()] * 50)

    assert len(response.json()["items"]) == 50


def test_program_with_51_items_is_rejected(therapist_client, patient):
    response = post_program(therapist_client, patient, items=[build_item()] * 51)

    assert response.json()["fields"] == {"items": ["max_length"]}
    assert "50" in response.json()["message"]


def test_template_at_its_limits_is_accepted(therapist_client):
    response = post_template(therapist_client, title="ع" * 120, items=[build_item()] * 50)

    assert response.status_code == 201


def test_template_past_its_limits_is_rejected(therapist_client):
    response = post_template(therapist_client, title="ع" * 121, items=[build_item()] * 51)

    assert response.json()["fields"] == {"title": ["max_length"], "items": ["max_length"]}


@pytest.mark.parametrize("reps", ["١٢", "۱۲"])
def test_arabic_digits_are_read_as_a_number(therapist_client, patient, reps):
    response = post_program(therapist_client, patient, items=[build_item(reps=reps)])

    assert response.json()["items"][0]["reps"] == 12


def test_days_of_week_are_stored_sorted_and_distinct(therapist_client, patient):
    response = post_program(therapist_client, patient, items=[build_item(daysOfWeek=[5, 1, 5])])

    assert response.json()["items"][0]["daysOfWeek"] == [1, 5]
