from django.urls import path

from geeran.common.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
