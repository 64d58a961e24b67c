from uuid import UUID

from django.db.models import Prefetch, QuerySet

from geeran.accounts.models import Role, User
from geeran.feedback.models import Feedback, FeedbackStatus, Reply
from geeran.units.models import Ownership


def list_visible_feedback(user: User) -> QuerySet[Feedback]:
    return Feedback.objects.all() if user.role == Role.STAFF else Feedback.objects.filter(owner=user)


def load_details(feedback: QuerySet[Feedback]) -> QuerySet[Feedback]:
    return feedback.select_related("owner").prefetch_related(
        Prefetch("owner__ownerships", Ownership.objects.select_related("unit").order_by("created_at")),
        Prefetch("replies", Reply.objects.select_related("author").order_by("created_at")),
    )


def can_read_photo(*, user: User, photo_key: UUID) -> bool:
    return list_visible_feedback(user).filter(photo_key=photo_key).exists()


def count_waiting_for_staff() -> int:
    return Feedback.objects.filter(status=FeedbackStatus.OPEN).count()
