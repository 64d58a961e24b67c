from celery import shared_task
from django.utils import timezone

from geeran.accounts.models import Session, SignInCode, SignInCodeRequest
from geeran.accounts.sessions import IDLE_TIMEOUT
from geeran.accounts.sign_in import EMAIL_QUOTAS


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lt=now).delete()
    SignInCodeRequest.objects.filter(created_at__lt=now - max(EMAIL_QUOTAS)).delete()
    Session.objects.filter(last_used_at__lt=now - IDLE_TIMEOUT).delete()
