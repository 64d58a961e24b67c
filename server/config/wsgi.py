import gc
import os
from importlib import import_module

from django.conf import settings
from django.core.wsgi import get_wsgi_application

from config import celery_app

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
application = get_wsgi_application()

# A request must not wait for Redis. The periodic tasks deliver what a failed publish leaves behind.
celery_app.conf.update(
    task_publish_retry=False,
    broker_transport_options={"max_retries": 0, "socket_timeout": 0.25, "socket_connect_timeout": 0.25},
)

# Load every view before the first request, and exempt all that was loaded from garbage collection.
# A request makes thousands of short-lived objects, so the default threshold of 700 collects too often.
import_module(settings.ROOT_URLCONF)
gc.freeze()
gc.set_threshold(10_000)
