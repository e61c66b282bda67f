"""Attempt limits, counted in PostgreSQL so that they hold across workers."""

from collections.abc import Collection, Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import connection, transaction
from django.utils import timezone
from rest_framework.request import Request

from apps.accounts.authentication import get_request_user
from apps.accounts.client_address import get_client_address
from apps.accounts.errors import FailedAttemptError, IncorrectPasswordError, TooManyAttemptsError
from apps.accounts.hashing import compute_keyed_hash
from apps.accounts.models import Attempt

WINDOW_MINUTES = 15
WINDOW = timedelta(minutes=WINDOW_MINUTES)
MAX_PASSWORD_FAILURES_PER_ACCOUNT = 10
MAX_PASSWORD_FAILURES_PER_ADDRESS = 100
MAX_CODE_FAILURES_PER_ADDRESS = 20
MAX_CODE_EMAILS_PER_ACCOUNT = 5
MAX_INVITE_EMAILS_PER_THERAPIST = 50


@dataclass(frozen=True)
class AttemptLimit:
    key: str
    max_count: int

    def acquire_lock(self) -> None:
        """Serialize attempts on `key` until the current transaction ends."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [self.key_hash])

    def check_count(self) -> None:
        """Raise TooManyAttemptsError if the window already holds `max_count` attempts."""
        window_start = timezone.now() - WINDOW
        attempts = Attempt.objects.filter(key_hash=self.key_hash, created_at__gt=window_start)
        timestamps = list(attempts.values_list("created_at", flat=True))
        if len(timestamps) >= self.max_count:
            raise TooManyAttemptsError(
                wait=(min(timestamps) - window_start).total_seconds(),
                detail=f"The limit is {self.max_count} attempts in {WINDOW_MINUTES} minutes.",
            )

    def record_attempt(self) -> None:
        Attempt.objects.create(key_hash=self.key_hash)

    @property
    def key_hash(self) -> str:
        return compute_keyed_hash(self.key)


def limit_password_attempts(request: Request, account_key: str) -> AbstractContextManager[None]:
    """Guard a block that checks the password of the account identified by `account_key`."""
    address = get_client_address(request)
    return _limit_failures(
        AttemptLimit(f"password:{address}", MAX_PASSWORD_FAILURES_PER_ADDRESS),
        AttemptLimit(f"password:{address}:{account_key}", MAX_PASSWORD_FAILURES_PER_ACCOUNT),
    )


def limit_code_attempts(request: Request) -> AbstractContextManager[None]:
    """Guard a block that checks an invite, confirmation or reset code."""
    address = get_client_address(request)
    return _limit_failures(AttemptLimit(f"code:{address}", MAX_CODE_FAILURES_PER_ADDRESS))


def verify_current_password(request: Request, password: str) -> None:
    """Raise IncorrectPasswordError unless `password` is that of the signed-in user."""
    user = get_request_user(request)
    with limit_password_attempts(request, str(user.id)):
        if not user.check_password(password):
            raise IncorrectPasswordError


def limit_code_emails(account_key: str) -> None:
    """Count a request for an emailed code, or raise TooManyAttemptsError at the limit."""
    _count_attempt(_build_code_email_limit(account_key))


def limit_invite_emails(therapist_id: UUID) -> None:
    """Count an invite email, or raise TooManyAttemptsError at the limit."""
    _count_attempt(_build_invite_email_limit(therapist_id))


def delete_email_attempts(user_ids: Collection[UUID]) -> None:
    limits = [_build_code_email_limit(str(user_id)) for user_id in user_ids]
    limits += [_build_invite_email_limit(user_id) for user_id in user_ids]
    Attempt.objects.filter(key_hash__in=[limit.key_hash for limit in limits]).delete()


def _build_code_email_limit(account_key: str) -> AttemptLimit:
    return AttemptLimit(f"email:{account_key}", MAX_CODE_EMAILS_PER_ACCOUNT)


def _build_invite_email_limit(therapist_id: UUID) -> AttemptLimit:
    return AttemptLimit(f"invite:{therapist_id}", MAX_INVITE_EMAILS_PER_THERAPIST)


@transaction.atomic
def _count_attempt(limit: AttemptLimit) -> None:
    limit.acquire_lock()
    limit.check_count()
    limit.record_attempt()


@contextmanager
def _limit_failures(*limits: AttemptLimit) -> Iterator[None]:
    """Refuse to run the block at a limit, and count a FailedAttemptError that it raises.

    The error is re-raised after the commit, so the caller must not be in a transaction.
    """
    with transaction.atomic(durable=True):
        for limit in limits:
            limit.acquire_lock()
            limit.check_count()
        try:
            yield
        except FailedAttemptError as error:
            failure = error
            for limit in limits:
                limit.record_attempt()
        else:
            return
    raise failure
