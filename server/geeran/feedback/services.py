from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from geeran.accounts.models import Role, User
from geeran.common.errors import CommonReason, RefusalError
from geeran.feedback.models import Feedback, FeedbackStatus, FeedbackType
from geeran.media.services import attach_photos
from geeran.notifications.models import NotificationKind
from geeran.notifications.services import notify_users, publish_change


def lock_unclosed_feedback(feedback_id: UUID) -> Feedback:
    feedback = get_object_or_404(Feedback.objects.select_for_update(no_key=True), id=feedback_id)
    if feedback.status == FeedbackStatus.CLOSED:
        raise RefusalError(CommonReason.INVALID_TRANSITION)
    return feedback


def save_status(feedback: Feedback, status: FeedbackStatus) -> None:
    feedback.status = status
    feedback.updated_at = timezone.now()
    feedback.save()
    publish_change("feedback", "queue-counts", user_ids=[feedback.owner_id], roles=[Role.STAFF])


@transaction.atomic
def create_feedback(
    *, owner: User, feedback_type: FeedbackType, subject: str, body: str, photo_key: UUID | None = None
) -> Feedback:
    if photo_key:
        attach_photos(user=owner, keys=[photo_key], field="photoKey")
    feedback = Feedback(owner=owner, type=feedback_type, subject=subject, body=body, photo_key=photo_key)
    save_status(feedback, FeedbackStatus.OPEN)
    return feedback


@transaction.atomic
def add_reply(*, feedback_id: UUID, author: User, text: str) -> None:
    feedback = lock_unclosed_feedback(feedback_id)
    feedback.replies.create(author=author, text=text)
    if author.id == feedback.owner_id:
        save_status(feedback, FeedbackStatus.OPEN)
        return
    notify_users(
        user_ids=[feedback.owner_id],
        kind=NotificationKind.FEEDBACK_REPLIED,
        record_id=feedback.id,
        parameters={"subject": feedback.subject},
    )
    save_status(feedback, FeedbackStatus.ANSWERED)


@transaction.atomic
def close_feedback(*, feedback_id: UUID) -> None:
    save_status(lock_unclosed_feedback(feedback_id), FeedbackStatus.CLOSED)
