import pytest

from geeran.accounts.tests.factories import UserFactory
from geeran.announcements.tasks import fan_out_alerts
from geeran.notifications.models import Notification
from tests.support import count_statements, get_refusal, get_results

BODY = {"type": "news", "title": "Water off on Friday", "body": "From 09:00 to 12:00."}


def publish(staff_client, **overrides):
    response = staff_client.post("/announcements", BODY | overrides)
    assert response.status_code == 201, response.content
    return f"/announcements/{response.json()['id']}"


def list_titles(client):
    return [entry["title"] for entry in get_results(client.get("/announcements"))]


def test_pinned_come_first_and_then_the_newest(staff_client, owner_client):
    publish(staff_client, title="pinned", pinned=True)
    publish(staff_client, title="older")
    publish(staff_client, title="newer")

    assert list_titles(owner_client) == ["pinned", "newer", "older"]


def test_unpinning_restores_the_order(staff_client, owner_client):
    path = publish(staff_client, title="older", pinned=True)
    publish(staff_client, title="newer")

    staff_client.patch(path, {"pinned": False})

    assert list_titles(owner_client) == ["newer", "older"]


def test_read_mark_is_personal(staff_client, owner_client, other_owner_client):
    path = publish(staff_client)

    owner_client.post(f"{path}/read")

    assert [client.get(path).json()["isRead"] for client in (owner_client, other_owner_client)] == [True, False]


def test_event_keeps_its_time_and_place(staff_client):
    event = staff_client.get(publish(staff_client, type="event", eventAt="2027-07-01T19:00", place="Clubhouse")).json()

    assert (event["eventAt"], event["place"]) == ("2027-07-01T19:00:00+03:00", "Clubhouse")


@pytest.mark.parametrize("details", [{"place": "Clubhouse"}, {"eventAt": "2027-07-01T19:00", "place": " "}])
def test_event_needs_a_time_and_a_place(staff_client, details):
    response = staff_client.post("/announcements", BODY | {"type": "event"} | details)

    assert get_refusal(response) == (422, "event_details_missing")


def test_alert_notifies_only_approved_owners(staff_client, owner, guard):
    UserFactory(status="pending")
    publish(staff_client, type="alert")

    fan_out_alerts()

    assert Notification.objects.values_list("user", "kind").get() == (owner.id, "alert_published")


def test_edited_alert_is_not_sent_again(staff_client, owner):
    path = publish(staff_client, type="alert")
    fan_out_alerts()

    staff_client.patch(path, {"title": "Water off on Saturday"})
    fan_out_alerts()

    assert Notification.objects.count() == 1


def test_news_notifies_nobody(staff_client, owner):
    publish(staff_client)

    fan_out_alerts()

    assert not Notification.objects.exists()


def test_withdrawn_alert_leaves_the_inboxes(staff_client, owner_client):
    path = publish(staff_client, type="alert")
    fan_out_alerts()

    staff_client.delete(path)

    assert (list_titles(owner_client), get_results(owner_client.get("/notifications"))) == ([], [])


def test_publishing_an_alert_takes_the_statements_of_news(staff_client, owner):
    news_count = count_statements(lambda: staff_client.post("/announcements", BODY))

    assert count_statements(lambda: staff_client.post("/announcements", BODY | {"type": "alert"})) == news_count


def test_list_takes_two_statements(staff_client, owner_client):
    for _ in range(20):
        publish(staff_client)

    assert count_statements(lambda: owner_client.get("/announcements")) == 2
