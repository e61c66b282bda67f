from django.utils.crypto import salted_hmac


def compute_keyed_hash(value: str) -> str:
    """Return an HMAC of `value`, which a database dump without SECRET_KEY cannot reverse."""
    return salted_hmac("muruna.accounts", value, algorithm="sha256").hexdigest()
