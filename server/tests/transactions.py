from contextlib import contextmanager

from django.db import transaction


@contextmanager
def roll_back_changes():
    """Uses a savepoint, because `atomic` would refuse the durable blocks of the attempt limits."""
    savepoint_id = transaction.savepoint()
    try:
        yield
    finally:
        transaction.savepoint_rollback(savepoint_id)
        transaction.savepoint_commit(savepoint_id)
