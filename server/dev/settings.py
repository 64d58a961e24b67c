"""Production settings with local defaults, so that development needs no environment variable."""

import os
from pathlib import Path

DATA_DIRECTORY = Path(os.environ.get("GEERAN_DATA_DIRECTORY", Path(__file__).resolve().parent.parent / ".data"))

os.environ.setdefault("SECRET_KEY", "development-only-key-that-protects-nothing-and-is-long-enough")
os.environ.setdefault("ALLOWED_HOSTS", "*")
os.environ.setdefault("DATABASE_URL", "postgres:///geeran")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.setdefault("EMAIL_URL", "smtp://127.0.0.1:1025")
os.environ.setdefault("COMPOUND_NAME", "Palm Court")
os.environ.setdefault("MEDIA_ROOT", str(DATA_DIRECTORY / "media"))

from config.settings import *  # noqa: E402, F403
from config.settings import INSTALLED_APPS, MIDDLEWARE  # noqa: E402

INSTALLED_APPS += ["dev"]
ROOT_URLCONF = "dev.urls"
PUSH_SENDER = "dev.push.FakePushSender"
# The fake sender prints each push. Celery would log that as a warning.
CELERY_WORKER_REDIRECT_STDOUTS = False

# The browser preview calls the API from another origin. A phone does not.
MIDDLEWARE += ["corsheaders.middleware.CorsMiddleware"]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]
CORS_EXPOSE_HEADERS = ["Retry-After"]
