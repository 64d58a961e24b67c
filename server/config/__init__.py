# Importing the Celery app makes it the one that @shared_task binds to.
from config.celery import app as celery_app

__all__ = ["celery_app"]
