from apps.accounts.tests.helpers import get_me, post_refresh
from apps.accounts.tokens import issue_tokens


def post_sign_out(client, tokens):
    return client.post("/auth/signout", {"refresh": tokens["refresh"]})


def test_sign_out_revokes_refresh_token(api_client, therapist):
    tokens = issue_tokens(therapist)

    post_sign_out(api_client, tokens)

    assert post_refresh(api_client, tokens).status_code == 401


def test_sign_out_revokes_access_token_immediately(api_client, therapist):
    tokens = issue_tokens(therapist)

    post_sign_out(api_client, tokens)

    assert get_me(api_client, tokens).status_code == 401


def test_other_device_stays_signed_in(api_client, therapist):
    other_tokens = issue_tokens(therapist)

    post_sign_out(api_client, issue_tokens(therapist))

    assert get_me(api_client, other_tokens).status_code == 200


def test_sign_out_with_invalid_token_succeeds(api_client):
    assert post_sign_out(api_client, {"refresh": "invalid"}).status_code == 204
