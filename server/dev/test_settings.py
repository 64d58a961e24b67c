import os

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES, REST_FRAMEWORK

# A database per run, so that two runs on one machine do not collide.
DATABASES["default"]["TEST"] = {"NAME": f"test_geeran_{os.getpid()}"}
REST_FRAMEWORK["TEST_REQUEST_DEFAULT_FORMAT"] = "json"
CELERY_BROKER_URL = "memory://"
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
