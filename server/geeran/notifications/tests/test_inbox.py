import pytest

from geeran.notifications.models import Notification, NotificationKind
from geeran.notifications.tests.support import create_notification
from geeran.notifications.texts import render_text
from tests.support import count_statements, get_refusal, get_results

ALL_PARAMETERS = dict.fromkeys(["unit", "name", "subject", "title", "facility", "time", "cost"], "value") | {
    "category": "plumbing",
    "date": "2027-01-15",
    "status": "quoted",
}


@pytest.mark.parametrize("language", ["en", "ar"])
@pytest.mark.parametrize("kind", NotificationKind)
def test_every_kind_has_a_text_that_uses_its_parameters(kind, language):
    assert "value" in render_text(Notification(kind=kind, parameters=ALL_PARAMETERS), language).body


@pytest.mark.parametrize(("language", "expected"), [("en", "Fri 15 Jan"), ("ar", "الجمعة 15 يناير")])
def test_date_names_its_weekday_and_month(language, expected):
    notification = Notification(kind=NotificationKind.BOOKING_CANCELLED, parameters=ALL_PARAMETERS)

    assert expected in render_text(notification, language).body


def test_completion_at_no_cost_reads_as_free():
    parameters = ALL_PARAMETERS | {"status": "completed", "cost": "0.00"}
    notification = Notification(kind=NotificationKind.MAINTENANCE_UPDATED, parameters=parameters)

    assert render_text(notification, "en").body == "The work is complete, free of charge."


def test_user_text_is_not_read_as_a_template(owner, owner_client):
    create_notification(owner, parameters={"name": "{name}|{0}"})

    assert get_results(owner_client.get("/notifications"))[0]["body"] == "{name}|{0} has entered the compound."


def test_inbox_is_in_the_requested_language(owner, owner_client):
    create_notification(owner)

    assert get_results(owner_client.get("/notifications", {"language": "ar"}))[0]["title"] == "وصل زائرك"


def test_reading_returns_the_record_to_open(owner, owner_client):
    entry = owner_client.post(f"/notifications/{create_notification(owner).id}/read").json()

    assert (entry["isRead"], entry["kind"], entry["recordId"]) == (True, "permit_used", "0123456789")


def test_notification_of_another_user_is_not_found(owner, other_owner_client):
    response = other_owner_client.post(f"/notifications/{create_notification(owner).id}/read")

    assert get_refusal(response) == (404, "not_found")


def test_read_all_marks_only_the_own_inbox(owner, owner_client, staff):
    create_notification(owner)
    create_notification(staff)

    owner_client.post("/notifications/read-all")

    assert Notification.objects.get(is_read=True).user == owner


def test_nothing_is_muted_by_default(owner_client):
    assert owner_client.get("/notification-settings").json() == {"mutedKinds": []}


def test_inbox_takes_two_statements(owner, owner_client):
    for _ in range(20):
        create_notification(owner)

    assert count_statements(lambda: owner_client.get("/notifications")) == 2
