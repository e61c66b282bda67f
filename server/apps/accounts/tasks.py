from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from apps.accounts.attempt_limits import WINDOW
from apps.accounts.models import Attempt, ClinicInvite, DeviceSession, EmailCode


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    Attempt.objects.filter(created_at__lt=now - WINDOW).delete()
    ClinicInvite.objects.filter(expires_at__lt=now).delete()
    DeviceSession.objects.filter(refreshed_at__lt=now - RefreshToken.lifetime).delete()
    EmailCode.objects.filter(expires_at__lt=now).delete()
