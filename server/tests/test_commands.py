import os
import subprocess
import sys

import psycopg
import pytest
from django.conf import settings
from django.db import connection

from tests.processes import HOST, build_database_url, find_free_port

PRODUCTION_ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "SECRET_KEY": "0123456789abcdef" * 4,
    "ALLOWED_HOSTS": "api.clinic.example",
    "SECURE_SSL_REDIRECT": None,
}


def run_command(*arguments, **overrides):
    """Run manage.py with `overrides` in its environment. None unsets a variable."""
    environment = {**os.environ, **overrides}
    return subprocess.run(
        [sys.executable, settings.BASE_DIR / "manage.py", *arguments],
        env={name: value for name, value in environment.items() if value is not None},
        capture_output=True,
        text=True,
    )


@pytest.fixture
def missing_database_url(transactional_db):
    name = f"{connection.settings_dict['NAME']}_prepared"
    yield build_database_url(name)
    with connection.cursor() as cursor:
        cursor.execute(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')


def test_production_settings_pass_deployment_checks():
    result = run_command("check", "--deploy", **PRODUCTION_ENVIRONMENT)

    assert result.stdout + result.stderr == "System check identified no issues (0 silenced).\n"


def test_production_settings_require_secret_key():
    result = run_command("check", **{**PRODUCTION_ENVIRONMENT, "SECRET_KEY": None})

    assert "Set the SECRET_KEY environment variable" in result.stderr


def test_prepare_database_creates_database_with_exercises(
    missing_database_url, redis_process, media_root
):
    run_command(
        "prepare_database",
        DATABASE_URL=missing_database_url,
        MEDIA_ROOT=str(media_root),
        REDIS_URL=f"redis://{redis_process.address}",
    ).check_returncode()

    with psycopg.connect(missing_database_url) as database:
        assert database.execute("SELECT count(*) > 0 FROM exercises_exercise").fetchone() == (True,)


@pytest.mark.parametrize(("name", "scheme"), [("DATABASE_URL", "postgres"), ("REDIS_URL", "redis")])
def test_prepare_database_names_variable_of_unreachable_service(redis_process, name, scheme):
    environment = {
        "REDIS_URL": f"redis://{redis_process.address}",
        name: f"{scheme}://{HOST}:{find_free_port()}/0",
    }

    result = run_command("prepare_database", **environment)

    assert f"Start it or set {name}" in result.stderr
