"""Issues and verifies e-mailed sign-in codes."""

import logging
import math
import secrets
import threading
from datetime import datetime, timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from geeran.accounts.models import SignInCode, SignInCodeRequest, User
from geeran.accounts.reasons import AccountReason
from geeran.common.errors import CommonReason, RefusalError

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
EMAIL_QUOTAS = {timedelta(minutes=1): 1, timedelta(hours=1): 5, timedelta(days=1): 10}
# Generous, because a whole compound can share one carrier address.
CLIENT_QUOTAS = {timedelta(hours=1): 600}

# A slow SMTP server must not occupy all of a worker's threads, which the gate needs too.
SENDING_SLOTS = threading.Semaphore(2)
SLOT_TIMEOUT_SECONDS = 2

MESSAGE_TEMPLATE = """\
{code} is your Geeran sign-in code for {compound}. It works once, for 10 minutes.
If you did not ask for it, you can ignore this message.

{code} هو رمز الدخول إلى تطبيق جيران. يُستخدم مرة واحدة خلال 10 دقائق.
إذا لم تطلب هذا الرمز، تجاهل هذه الرسالة.
"""


def compute_keyed_hash(value: str) -> str:
    return salted_hmac("geeran.sign_in", value, algorithm="sha256").hexdigest()


def check_quotas(requests: QuerySet[SignInCodeRequest], quotas: dict[timedelta, int], now: datetime) -> None:
    request_times = requests.filter(created_at__gt=now - max(quotas)).order_by("-created_at")
    times = list(request_times.values_list("created_at", flat=True)[: max(quotas.values())])
    release_times = [times[limit - 1] + period for period, limit in quotas.items() if len(times) >= limit]
    wait_seconds = math.ceil((max(release_times, default=now) - now).total_seconds())
    if wait_seconds > 0:
        raise RefusalError(CommonReason.RATE_LIMITED, retry_after_seconds=wait_seconds)


def send_code_message(*, email: str, code: str) -> None:
    message = MESSAGE_TEMPLATE.format(code=code, compound=settings.COMPOUND_NAME)
    try:
        send_mail("Your Geeran sign-in code · رمز الدخول", message, None, [email])
    except OSError as error:
        logger.error("Sending a sign-in code failed with %s", type(error).__name__)
        raise RefusalError(AccountReason.EMAIL_UNAVAILABLE) from error


@transaction.atomic
def replace_and_send_code(*, email: str, client_address: str) -> None:
    """Replace the code of `email` and send it. An SMTP failure rolls back both the code and the quota."""
    email_hash, client_hash = compute_keyed_hash(email), compute_keyed_hash(client_address)
    stored_code, _ = SignInCode.objects.select_for_update().get_or_create(email_hash=email_hash)
    now = timezone.now()
    check_quotas(SignInCodeRequest.objects.filter(email_hash=email_hash), EMAIL_QUOTAS, now)
    check_quotas(SignInCodeRequest.objects.filter(client_hash=client_hash), CLIENT_QUOTAS, now)

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    stored_code.code_hash = compute_keyed_hash(f"{email}:{code}")
    stored_code.expires_at = now + CODE_LIFETIME
    stored_code.attempt_count = 0
    stored_code.save()
    SignInCodeRequest.objects.create(email_hash=email_hash, client_hash=client_hash)
    send_code_message(email=email, code=code)


def issue_sign_in_code(*, email: str, client_address: str) -> None:
    if not SENDING_SLOTS.acquire(timeout=SLOT_TIMEOUT_SECONDS):
        raise RefusalError(AccountReason.EMAIL_UNAVAILABLE)
    try:
        replace_and_send_code(email=email, client_address=client_address)
    finally:
        SENDING_SLOTS.release()


def verify_sign_in_code(*, email: str, code: str) -> User:
    """Consume the code and return the user of `email`, who is created on first sign-in."""
    with transaction.atomic():
        stored_code = SignInCode.objects.select_for_update().filter(email_hash=compute_keyed_hash(email)).first()
        if stored_code is None or stored_code.expires_at <= timezone.now():
            raise RefusalError(AccountReason.EXPIRED_SIGN_IN_CODE, field="code")
        if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
            raise RefusalError(AccountReason.TOO_MANY_ATTEMPTS, field="code")
        if constant_time_compare(stored_code.code_hash, compute_keyed_hash(f"{email}:{code}")):
            stored_code.delete()
            return User.objects.get_or_create(email=email)[0]
        stored_code.attempt_count += 1
        stored_code.save(update_fields=["attempt_count"])
    # Raised after the commit, so that the attempt counts.
    raise RefusalError(AccountReason.WRONG_SIGN_IN_CODE, field="code")
