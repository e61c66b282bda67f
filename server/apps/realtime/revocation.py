"""Revokes tokens together with the sockets that they opened."""

from django.db import transaction

from apps.accounts.models import DeviceSession, EmailCodePurpose, User
from apps.realtime.events import disconnect_session, disconnect_user


@transaction.atomic
def revoke_all_sessions(user: User) -> None:
    """Revoke every token and password reset code of `user`, and close their sockets."""
    user.device_sessions.all().delete()
    user.email_codes.filter(purpose=EmailCodePurpose.PASSWORD_RESET).delete()
    disconnect_user(user.id)


def revoke_session(session_id: str) -> None:
    DeviceSession.objects.filter(id=session_id).delete()
    disconnect_session(session_id)
