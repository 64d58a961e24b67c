from functools import partial

import pytest
from django.utils import timezone

from geeran.maintenance.models import MaintenanceRequest, MaintenanceStatus
from geeran.maintenance.tests.support import create_request, post_action
from geeran.notifications.models import Notification
from geeran.units.models import Unit
from geeran.units.tests.factories import create_owner
from tests.support import get_refusal, run_concurrently

# The resulting status of each action, by the status it starts from. Any other pair is refused.
TRANSITIONS = {
    ("staff", "assign"): {"submitted": "assigned"},
    ("staff", "reassign"): {status: status for status in ["assigned", "quoted", "approved", "in_progress"]},
    ("staff", "quote"): {"assigned": "quoted", "quoted": "quoted"},
    ("owner", "accept"): {"quoted": "approved"},
    ("owner", "reject"): {"quoted": "rejected"},
    ("staff", "start"): {"assigned": "in_progress", "approved": "in_progress"},
    ("staff", "complete"): {"in_progress": "completed"},
    ("owner", "cancel"): dict.fromkeys(["submitted", "assigned", "quoted"], "cancelled"),
    ("staff", "cancel"): dict.fromkeys(["submitted", "assigned", "quoted", "approved", "in_progress"], "cancelled"),
    ("staff", "notes"): {status: status for status in MaintenanceStatus.values if status != "completed"},
}


@pytest.mark.parametrize("status", MaintenanceStatus.values)
@pytest.mark.parametrize(("role", "action"), TRANSITIONS)
def test_each_pair_of_status_and_action(owner_client, staff_client, unit, role, action, status):
    request_id = create_request(owner_client, unit, status)

    response = post_action(staff_client if role == "staff" else owner_client, request_id, action)

    if expected_status := TRANSITIONS[role, action].get(status):
        assert response.json()["status"] == expected_status
    else:
        assert get_refusal(response) == (409, "invalid_transition")


@pytest.mark.parametrize("action", ["accept", "reject", "cancel"])
def test_other_owner_cannot_act(owner_client, other_owner_client, unit, action):
    assert post_action(other_owner_client, create_request(owner_client, unit, "quoted"), action).status_code == 404


def test_reassigning_changes_the_technician(owner_client, staff_client, unit):
    request_id = create_request(owner_client, unit, "in_progress")

    assert post_action(staff_client, request_id, "reassign", assigneeName="Omar").json()["assigneeName"] == "Omar"


def test_timeline_records_each_step_with_its_actor(owner, staff, owner_client, staff_client, unit):
    request_id = create_request(owner_client, unit)
    post_action(staff_client, request_id, "assign")
    post_action(staff_client, request_id, "quote")

    timeline = post_action(owner_client, request_id, "accept").json()["timeline"]

    assert [(step["status"], step["actorName"], step["cost"]) for step in timeline] == [
        ("submitted", owner.full_name, None),
        ("assigned", staff.full_name, None),
        ("quoted", staff.full_name, "350.00"),
        ("approved", owner.full_name, "350.00"),
    ]


@pytest.mark.parametrize(("status", "expected_cost"), [("assigned", "0.00"), ("approved", "350.00")])
def test_start_is_free_only_without_a_quote(owner_client, staff_client, unit, status, expected_cost):
    request_id = create_request(owner_client, unit, status)

    assert post_action(staff_client, request_id, "start").json()["cost"] == expected_cost


@pytest.mark.parametrize(("cost", "expected_cost"), [("349.995", "350.00"), ("١٬٢٥٠٫٥", "1250.50"), (0.1, "0.10")])
def test_quote_is_rounded_to_2_places(owner_client, staff_client, unit, cost, expected_cost):
    request_id = create_request(owner_client, unit, "assigned")

    assert post_action(staff_client, request_id, "quote", cost=cost).json()["cost"] == expected_cost


@pytest.mark.parametrize("cost", ["0", "0.004", "-5", "NaN", "1e30", "", None])
def test_quote_needs_a_positive_amount(owner_client, staff_client, unit, cost):
    response = post_action(staff_client, create_request(owner_client, unit, "assigned"), "quote", cost=cost)

    assert get_refusal(response) == (422, "invalid_input")


def test_accepting_an_outdated_cost_is_refused(owner_client, staff_client, unit):
    request_id = create_request(owner_client, unit, "quoted")
    post_action(staff_client, request_id, "quote", cost="500")

    assert get_refusal(post_action(owner_client, request_id, "accept", cost="350.00")) == (409, "quote_changed")


@pytest.mark.django_db(transaction=True)
def test_accept_racing_a_new_quote_never_approves_an_unseen_cost(owner_client, staff_client, unit):
    for _ in range(10):
        request_id = create_request(owner_client, unit, "quoted")

        responses = run_concurrently(
            [
                partial(post_action, owner_client, request_id, "accept", cost="350.00"),
                partial(post_action, staff_client, request_id, "quote", cost="900.00"),
            ]
        )

        request = MaintenanceRequest.objects.get(id=request_id)
        assert sorted(response.status_code for response in responses) == [200, 409]
        assert (request.status, request.cost) in [("approved", 350), ("quoted", 900)]


def test_staff_must_give_a_reason_to_cancel(owner_client, staff_client, unit):
    response = post_action(staff_client, create_request(owner_client, unit), "cancel", reason=" ")

    assert get_refusal(response) == (422, "cancellation_reason_required")


def test_owner_cancels_without_a_body(owner_client, unit):
    assert owner_client.post(f"/maintenance-requests/{create_request(owner_client, unit)}/cancel").status_code == 200


def test_replayed_note_is_stored_once(owner_client, staff_client, unit):
    path = f"/maintenance-requests/{create_request(owner_client, unit)}/notes"
    staff_client.post(path, {"text": "Parts are ordered."}, headers={"Idempotency-Key": "a"})

    response = staff_client.post(path, {"text": "Parts are ordered."}, headers={"Idempotency-Key": "a"})

    assert [note["text"] for note in response.json()["staffNotes"]] == ["Parts are ordered."]


def test_quote_notifies_the_owner_of_the_cost(owner, owner_client, staff_client, unit):
    post_action(staff_client, create_request(owner_client, unit, "assigned"), "quote", cost="1250")

    assert list(Notification.objects.values_list("user", "parameters")) == [
        (owner.id, {"category": "plumbing", "unit": unit.label, "status": "quoted", "cost": "1,250.00"})
    ]


def test_note_notifies_the_owner(owner, owner_client, staff_client, unit):
    post_action(staff_client, create_request(owner_client, unit), "notes")

    assert Notification.objects.values_list("user", "kind").get() == (owner.id, "maintenance_note_added")


def test_action_of_an_owner_notifies_the_co_owner_alone(owner_client, unit):
    co_owner = create_owner(unit)

    post_action(owner_client, create_request(owner_client, unit, "quoted"), "accept")

    assert Notification.objects.get().user == co_owner


def test_buyer_is_not_notified_of_earlier_work(owner, owner_client, staff_client, unit):
    request_id = create_request(owner_client, unit, "in_progress")
    owner.ownerships.all().delete()
    Unit.objects.update(owned_since=timezone.now())
    create_owner(unit)

    post_action(staff_client, request_id, "complete")

    assert not Notification.objects.exists()
