import pytest

from geeran.feedback.selectors import count_waiting_for_staff
from geeran.media.tests.support import upload_photo
from geeran.notifications.models import Notification
from geeran.units.tests.factories import create_owner
from tests.support import count_statements, create_client, get_refusal, get_results


def post_feedback(client, **overrides):
    return client.post(
        "/feedback", {"type": "complaint", "subject": "Noise", "body": "Drilling at night.", **overrides}
    )


def create_feedback(client, **overrides):
    return post_feedback(client, **overrides).json()["id"]


def post_reply(client, feedback_id, text="We are on it.", **options):
    return client.post(f"/feedback/{feedback_id}/replies", {"text": text}, **options)


def list_ids(client, **query):
    return [feedback["id"] for feedback in get_results(client.get("/feedback", query))]


@pytest.fixture
def feedback_id(owner_client):
    return create_feedback(owner_client)


def test_new_feedback_is_open(owner_client, unit):
    feedback = post_feedback(owner_client, type="suggestion").json()

    assert feedback == {**feedback, "type": "suggestion", "status": "open", "replies": [], "unitLabels": [unit.label]}


@pytest.mark.parametrize(
    ("field", "value"),
    [("type", "praise"), ("subject", " "), ("subject", "x" * 121), ("body", "x" * 2001), ("photoKey", "x")],
)
def test_invalid_value_names_its_field(owner_client, field, value):
    assert list(post_feedback(owner_client, **{field: value}).json()["fields"]) == [field]


def test_photo_key_of_another_user_is_refused(owner_client, other_owner_client):
    response = post_feedback(owner_client, photoKey=upload_photo(other_owner_client))

    assert get_refusal(response) == (422, "photo_not_found")


def test_feedback_and_photo_are_visible_to_staff_but_not_to_a_co_owner(owner_client, staff_client, unit):
    key = upload_photo(owner_client)
    clients = [staff_client, create_client(create_owner(unit))]

    for path in (f"/feedback/{create_feedback(owner_client, photoKey=key)}", f"/media/{key}"):
        assert [client.get(path).status_code for client in clients] == [200, 404]


def test_other_owner_cannot_reply(other_owner_client, feedback_id):
    assert post_reply(other_owner_client, feedback_id).status_code == 404


def test_staff_reply_makes_feedback_answered(staff_client, feedback_id):
    assert post_reply(staff_client, feedback_id).json()["status"] == "answered"


def test_owner_reply_reopens_feedback(owner_client, staff_client, feedback_id):
    post_reply(staff_client, feedback_id)

    assert post_reply(owner_client, feedback_id).json()["status"] == "open"


def test_thread_is_oldest_first(owner, staff, owner_client, staff_client, feedback_id):
    post_reply(staff_client, feedback_id, "Which flat?")

    replies = post_reply(owner_client, feedback_id, "<b>Flat 5</b>").json()["replies"]

    assert [(reply["authorName"], reply["text"]) for reply in replies] == [
        (staff.full_name, "Which flat?"),
        (owner.full_name, "<b>Flat 5</b>"),
    ]


def test_only_a_staff_reply_notifies_the_owner(owner, owner_client, staff_client, feedback_id):
    post_reply(staff_client, feedback_id)
    post_reply(owner_client, feedback_id)

    assert list(Notification.objects.values_list("user", "record_id", "parameters")) == [
        (owner.id, feedback_id, {"subject": "Noise"})
    ]


def test_replayed_reply_is_stored_once(staff_client, feedback_id):
    post_reply(staff_client, feedback_id, headers={"Idempotency-Key": "a"})

    assert len(post_reply(staff_client, feedback_id, headers={"Idempotency-Key": "a"}).json()["replies"]) == 1


@pytest.mark.parametrize(
    ("client_name", "action"), [("owner_client", "replies"), ("staff_client", "replies"), ("staff_client", "close")]
)
def test_closed_feedback_cannot_change(request, staff_client, feedback_id, client_name, action):
    staff_client.post(f"/feedback/{feedback_id}/close")

    response = request.getfixturevalue(client_name).post(f"/feedback/{feedback_id}/{action}", {"text": "Hello"})

    assert get_refusal(response) == (409, "invalid_transition")


def test_staff_queue_has_open_feedback_oldest_first(owner_client, staff_client):
    first, second, third = (create_feedback(owner_client) for _ in range(3))
    post_reply(staff_client, second)

    assert list_ids(staff_client, status="open") == [first, third]


def test_count_for_staff_omits_answered_feedback(owner_client, staff_client, feedback_id):
    post_reply(staff_client, create_feedback(owner_client))

    assert count_waiting_for_staff() == 1


def test_search_matches_the_subject(owner_client, staff_client, feedback_id):
    expected_id = create_feedback(owner_client, subject="إضاءة الحديقة")

    assert list_ids(staff_client, search="الحديقه") == [expected_id]


def test_list_takes_as_many_statements_for_20_rows_as_for_1(staff_client):
    def count_after_adding(row_count):
        for _ in range(row_count):
            post_reply(staff_client, create_feedback(create_client(create_owner())))
        return count_statements(lambda: staff_client.get("/feedback"))

    assert count_after_adding(1) == count_after_adding(19) == 4
