"""The sample compound. Every person in it is fictional."""

from django.db import transaction

from dev.seeds.announcements import seed_announcements
from dev.seeds.emergency import seed_emergency
from dev.seeds.facilities import seed_facilities
from dev.seeds.feedback import seed_feedback
from dev.seeds.gate import seed_gate
from dev.seeds.maintenance import seed_maintenance
from dev.seeds.people import seed_people
from dev.seeds.rentals import seed_rentals
from geeran.notifications.models import Notification, NotificationKind


@transaction.atomic
def seed_sample_compound() -> None:
    people = seed_people()
    seed_gate(people)
    seed_maintenance(people)
    seed_feedback(people)
    seed_announcements(people)
    seed_facilities(people)
    seed_rentals(people)
    seed_emergency(people)

    # Seeding notified the owners of a whole history at once. They have read all but the alert.
    Notification.objects.update(push_due_at=None)
    Notification.objects.exclude(kind=NotificationKind.ALERT_PUBLISHED).update(is_read=True)
