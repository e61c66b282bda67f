from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from apps.accounts.models import DeviceSession
from apps.accounts.tasks import delete_expired_credentials
from apps.accounts.tests.helpers import get_me, post_refresh
from apps.accounts.tokens import issue_tokens


@pytest.fixture
def tokens(therapist):
    return issue_tokens(therapist)


def test_subject_claim_is_user_id(therapist, tokens):
    assert AccessToken(tokens["access"])["sub"] == str(therapist.id)


def test_request_without_token_is_refused(api_client):
    response = api_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_expired_access_token_is_refused(api_client, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    response = get_me(api_client, tokens)

    assert (response.status_code, response.json()["code"]) == (401, "token_invalid")


def test_refresh_token_is_refused_as_access_token(api_client, tokens):
    assert get_me(api_client, {"access": tokens["refresh"]}).status_code == 401


def test_access_token_is_refused_as_refresh_token(api_client, tokens):
    assert post_refresh(api_client, {"refresh": tokens["access"]}).status_code == 401


def test_refresh_returns_valid_access_token(api_client, tokens):
    new_tokens = post_refresh(api_client, tokens).json()

    assert get_me(api_client, new_tokens).status_code == 200


def test_refresh_can_be_repeated_after_lost_response(api_client, tokens, time_machine):
    post_refresh(api_client, tokens)
    time_machine.move_to(timezone.now() + timedelta(days=30))

    assert post_refresh(api_client, tokens).status_code == 200


def test_first_response_of_parallel_refreshes_stays_valid(api_client, tokens):
    first_tokens = post_refresh(api_client, tokens).json()
    post_refresh(api_client, tokens)

    assert post_refresh(api_client, first_tokens).status_code == 200


def test_refresh_token_is_refused_once_its_successor_is_used(api_client, tokens):
    post_refresh(api_client, post_refresh(api_client, tokens).json())

    assert post_refresh(api_client, tokens).status_code == 401


def test_device_in_regular_use_stays_signed_in(api_client, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=80))
    new_tokens = post_refresh(api_client, tokens).json()
    time_machine.shift(timedelta(days=80))
    delete_expired_credentials()

    assert post_refresh(api_client, new_tokens).status_code == 200


def test_unused_refresh_token_expires(api_client, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=91))

    assert post_refresh(api_client, tokens).status_code == 401


def test_cleanup_deletes_expired_session(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=91))

    delete_expired_credentials()

    assert DeviceSession.objects.count() == 0


def test_refresh_for_deleted_user_is_refused(api_client, therapist, tokens):
    therapist.delete()

    assert post_refresh(api_client, tokens).status_code == 401
