from django.urls import include, path

urlpatterns = [
    # Django tries patterns in order, and the gate takes most requests.
    path("", include("geeran.gate.urls")),
    path("", include("geeran.common.urls")),
    path("", include("geeran.units.urls")),
    path("", include("geeran.administration.urls")),
    path("", include("geeran.administration.photo_urls")),
    path("", include("geeran.notifications.urls")),
    path("", include("geeran.media.urls")),
    path("", include("geeran.maintenance.urls")),
    path("", include("geeran.facilities.urls")),
    path("", include("geeran.rentals.urls")),
    path("", include("geeran.feedback.urls")),
    path("", include("geeran.announcements.urls")),
    path("", include("geeran.emergency.urls")),
]

handler400 = "geeran.common.error_responses.handle_bad_request"
handler404 = "geeran.common.error_responses.handle_not_found"
handler500 = "geeran.common.error_responses.handle_server_error"
