import re

from apps.accounts.tests.factories import PASSWORD


def extract_code(email):
    return re.search(r"^[A-Z0-9]{8}$", email.body, re.MULTILINE).group()


def build_auth_header(tokens):
    return {"Authorization": f"Bearer {tokens['access']}"}


def post_sign_in(client, email, password=PASSWORD, **request_options):
    return client.post("/auth/signin", {"email": email, "password": password}, **request_options)


def post_refresh(client, tokens):
    return client.post("/auth/refresh", {"refresh": tokens["refresh"]})


def get_me(client, tokens):
    return client.get("/me", headers=build_auth_header(tokens))


def repeat_post(client, path, body, *, count):
    for _ in range(count):
        client.post(path, body)
