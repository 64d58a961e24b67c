"""Production settings. docs/deployment.md describes each environment variable."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

import django_stubs_ext
import environ
from botocore.config import Config

from geeran.common.log_filters import redact_pass_ids

django_stubs_ext.monkeypatch()

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
REDIS_URL = env.str("REDIS_URL")
COMPOUND_NAME: str = env.str("COMPOUND_NAME", default="Geeran")
COMPOUND_TIME_ZONE = ZoneInfo(env.str("COMPOUND_TIME_ZONE", default="Africa/Cairo"))

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "drf_spectacular",
    "geeran.common",
    "geeran.accounts",
    "geeran.notifications",
    "geeran.media",
    "geeran.units",
    "geeran.gate",
    "geeran.maintenance",
    "geeran.facilities",
    "geeran.rentals",
    "geeran.feedback",
    "geeran.announcements",
    "geeran.emergency",
    "geeran.administration",
]
# The API has no cookies, forms or HTML, so the session, CSRF and frame middleware have nothing to protect.
MIDDLEWARE = ["django.middleware.security.SecurityMiddleware"]
ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60

# Arithmetic on two datetimes of one DST zone ignores the offset change, so the server computes in UTC.
TIME_ZONE = "UTC"
USE_I18N = False

DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["CONN_MAX_AGE"] = None
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": 3,
    "server_side_binding": True,
    "prepare_threshold": 2,
    # The default of 4 models a spinning disk, and makes a search for a rare word read the whole table.
    "options": "-c random_page_cost=1.1",
    **DATABASES["default"].get("OPTIONS", {}),
}

vars().update(env.email("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="Geeran <no-reply@localhost>")

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
STORAGES: dict[str, dict[str, Any]] = {"default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}}
if S3_BUCKET := env.str("S3_BUCKET", default=""):
    # boto3 reads the credentials from AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY.
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": S3_BUCKET,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            "region_name": env.str("S3_REGION", default=None),
            # By default an unresponsive service holds a web thread, which the gate needs, for five minutes.
            "client_config": Config(connect_timeout=2, read_timeout=3, retries={"total_max_attempts": 2}),
        },
    }

# Named after the database, so that several installations can share one Redis.
REDIS_KEY_PREFIX = DATABASES["default"]["NAME"]
CHANNEL_LAYERS = {
    "default": {
        # The default layer takes a Redis connection per joining or leaving socket, and fails past 100 at once.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": REDIS_KEY_PREFIX},
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_DEFAULT_QUEUE = REDIS_KEY_PREFIX
CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": seconds, "options": {"expires": seconds}}
    for task, seconds in {
        "geeran.notifications.tasks.deliver_due_pushes": 10,
        "geeran.announcements.tasks.fan_out_alerts": 10,
        "geeran.common.tasks.delete_old_idempotency_keys": 3600,
        "geeran.accounts.tasks.delete_expired_credentials": 3600,
        "geeran.notifications.tasks.delete_old_notifications": 3600,
        "geeran.media.tasks.delete_unattached_photos": 3600,
        "geeran.gate.tasks.delete_expired_temporary_ids": 3600,
    }.items()
}

PUSH_GATEWAY_URL = env.str("PUSH_GATEWAY_URL", default="")
PUSH_APNS_TOPIC = env.str("PUSH_APNS_TOPIC", default="app.geeran.mobile")
PUSH_SENDER = "geeran.notifications.gorush.GorushSender" if PUSH_GATEWAY_URL else None

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["geeran.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["geeran.accounts.permissions.HasActionRole"],
    "DEFAULT_PARSER_CLASSES": ["geeran.common.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PAGINATION_CLASS": "geeran.common.pagination.ForwardCursorPagination",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "geeran.common.error_responses.handle_exception",
    "NUM_PROXIES": 1,
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

# The session row decides when a token stops working; see geeran.accounts.sessions.
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=3650)}

SPECTACULAR_SETTINGS = {
    "TITLE": "Geeran API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": ["geeran.common.openapi.add_shared_conventions"],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "{asctime} {levelname} {name} {message}", "style": "{"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # Refusals are routine.
    "loggers": {"django.request": {"level": "ERROR", "filters": [redact_pass_ids]}},
}
