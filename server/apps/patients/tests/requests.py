CODE = "ABCD2345"
NEW_PASSWORD = "flexible-hip-77"


def post_redemption(client, *, headers=None, **fields):
    body = {"code": CODE, "password": NEW_PASSWORD, **fields}
    return client.post("/invites/redeem", body, headers=headers)
