"""The services of compose.yaml and a mail server, on loopback, with the production settings."""

import os
import secrets
import subprocess
import sys
from collections import Counter
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from mailbox import Maildir

import psycopg
from django.conf import settings

from fault_tests.postgres import PostgresProcess, start_postgres
from tests.processes import (
    HOST,
    BackgroundProcess,
    ServerProcess,
    create_api_process,
    create_redis_process,
    wait_until,
)

API_WORKER_COUNT = 2
CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "config"]


@dataclass(frozen=True)
class Deployment:
    postgres: PostgresProcess
    redis: ServerProcess
    smtp: ServerProcess
    api: ServerProcess
    worker: BackgroundProcess
    scheduler: BackgroundProcess
    mailbox: Maildir

    @property
    def api_url(self):
        return f"http://{self.api.address}"

    def count_stored_texts(self):
        """Count the rows that hold each message body and feedback comment."""
        with psycopg.connect(self.postgres.url) as database:
            rows = database.execute(
                "SELECT body FROM messaging_message "
                "UNION ALL SELECT comment FROM feedback_dailyfeedback"
            )
            return Counter(text for (text,) in rows)

    def get_email_recipients(self):
        return {email["To"] for email in self.mailbox}

    def count_api_worker_starts(self):
        return self.api.log_path.read_text().count("Application startup complete")


@contextmanager
def start_deployment(directory):
    mailbox = Maildir(directory / "mail")
    with ExitStack() as stack:
        postgres = stack.enter_context(start_postgres(directory / "postgres.log"))
        redis = stack.enter_context(create_redis_process(directory))
        smtp = stack.enter_context(_create_smtp_process(directory))
        environment = {
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "SECRET_KEY": secrets.token_hex(32),
            "ALLOWED_HOSTS": HOST,
            "SECURE_SSL_REDIRECT": "false",
            "DATABASE_URL": postgres.url,
            "REDIS_URL": f"redis://{redis.address}/0",
            "EMAIL_URL": f"smtp://{smtp.address}",
            "MEDIA_ROOT": str(directory / "media"),
            "PROVIDER_DIRECTORY": "",
        }
        _run_management_command("migrate", environment)
        _run_management_command("load_exercises", environment)

        api = create_api_process(directory, environment, worker_count=API_WORKER_COUNT)
        worker = BackgroundProcess(
            [*CELERY_COMMAND, "worker", "--concurrency=2"], directory / "worker.log", environment
        )
        scheduler = BackgroundProcess(
            [*CELERY_COMMAND, "beat", f"--schedule={directory / 'schedule'}"],
            directory / "scheduler.log",
            environment,
        )
        for process in (api, worker, scheduler):
            stack.enter_context(process)
        deployment = Deployment(postgres, redis, smtp, api, worker, scheduler, mailbox)
        wait_until(lambda: deployment.count_api_worker_starts() >= API_WORKER_COUNT)
        yield deployment


def _create_smtp_process(directory):
    options = ["--nosetuid", f"--listen={HOST}:{{port}}", "--class=aiosmtpd.handlers.Mailbox"]
    command = [sys.executable, "-m", "aiosmtpd", *options, str(directory / "mail")]
    return ServerProcess(command, directory / "smtp.log")


def _run_management_command(name, environment):
    command = [sys.executable, settings.BASE_DIR / "manage.py", name]
    subprocess.check_output(command, env=os.environ | environment)
