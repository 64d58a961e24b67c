from django.urls import path

from config.urls import handler400, handler404, handler500
from config.urls import urlpatterns as production_urlpatterns
from dev.push import collect_pushes

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [*production_urlpatterns, path("dev/pushes/<push_handle>", collect_pushes)]
