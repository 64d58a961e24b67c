from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone

from geeran.common.models import Record
from geeran.common.search import build_search_index, build_search_key_field


class Role(models.TextChoices):
    OWNER = "owner"
    GUARD = "guard"
    STAFF = "staff"


class UserStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    DISABLED = "disabled"


class Language(models.TextChoices):
    ENGLISH = "en"
    ARABIC = "ar"


class User(Record, AbstractBaseUser):
    # Sign-in is by e-mailed code, and sessions record their own use.
    password = None  # type: ignore[assignment]
    last_login = None

    email = models.TextField(unique=True)
    role = models.TextField(choices=Role, default=Role.OWNER)
    status = models.TextField(choices=UserStatus, default=UserStatus.PENDING)
    full_name = models.TextField(default="")
    phone = models.TextField(default="")
    language = models.TextField(choices=Language, default=Language.ENGLISH)
    search_key = build_search_key_field("full_name", "phone")

    USERNAME_FIELD = "email"

    class Meta:
        indexes = [
            models.Index(fields=["full_name"], name="user_by_name"),
            models.Index(fields=["role", "full_name"], name="user_by_role"),
            build_search_index("user_search"),
            build_search_index("user_email_search", "email"),
        ]

    @property
    def is_approved(self) -> bool:
        return self.status == UserStatus.APPROVED


class Session(Record):
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    last_used_at = models.DateTimeField(default=timezone.now)


class SignInCode(models.Model):
    """The current code of one address. The row is also the lock that serializes that address's sign-ins."""

    email_hash = models.TextField(primary_key=True)
    code_hash = models.TextField(default="")
    expires_at = models.DateTimeField(default=timezone.now)
    attempt_count = models.PositiveSmallIntegerField(default=0)


class SignInCodeRequest(models.Model):
    """One sent code, kept to enforce the quotas."""

    email_hash = models.TextField(db_index=True)
    client_hash = models.TextField(db_index=True)
    created_at = models.DateTimeField(default=timezone.now)
