"""Development settings: the production settings with defaults for local services."""

import os
from pathlib import Path

VAR_DIRECTORY = Path(__file__).resolve().parent.parent / "var"

ENVIRONMENT_DEFAULTS = {
    "SECRET_KEY": "insecure-development-key-that-signs-only-local-tokens",
    # A phone reaches this server at the computer's LAN address.
    "ALLOWED_HOSTS": "*",
    "SECURE_SSL_REDIRECT": "false",
    "DATABASE_URL": "postgres://postgres:postgres@127.0.0.1:5432/muruna",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "MEDIA_ROOT": str(VAR_DIRECTORY / "media"),
    "EMAIL_URL": "filemail://",
    "EMAIL_FILE_PATH": str(VAR_DIRECTORY / "mail"),
    "DEFAULT_FROM_EMAIL": "Muruna <no-reply@muruna.example>",
    "PROVIDER_DIRECTORY": "dev.provider_directory.FakeProviderDirectory",
}
for name, value in ENVIRONMENT_DEFAULTS.items():
    os.environ.setdefault(name, value)

from config.settings import *  # noqa: E402, F403 (reads the environment defaults on import)
from config.settings import INSTALLED_APPS  # noqa: E402 (as above)

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]

EMAIL_FILE_PATH = os.environ["EMAIL_FILE_PATH"]
