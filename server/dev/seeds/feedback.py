from dev.seeds.backdating import backdate_records
from dev.seeds.people import SamplePeople
from dev.seeds.problem_pictures import draw_dark_path, upload_picture
from geeran.accounts.models import User
from geeran.feedback.models import Feedback, FeedbackType
from geeran.feedback.services import add_reply, close_feedback, create_feedback


def add_thread(feedback: Feedback, *replies: tuple[User, str], age_hours: int) -> None:
    for author, text in replies:
        add_reply(feedback_id=feedback.id, author=author, text=text)
    backdate_records([feedback, *feedback.replies.all()], age_hours=age_hours)


def seed_feedback(people: SamplePeople) -> None:
    owner, staff = people.owner, people.staff
    recycling = create_feedback(
        owner=owner,
        feedback_type=FeedbackType.SUGGESTION,
        subject="Recycling bins by the clubhouse",
        body="Separate bins for bottles and paper would be well used at weekends.",
    )
    add_thread(recycling, (staff, "Thank you. Three bins now stand at the clubhouse entrance."), age_hours=300)
    close_feedback(feedback_id=recycling.id)

    lamp = create_feedback(
        owner=owner,
        feedback_type=FeedbackType.COMPLAINT,
        subject="The path to the pool is dark",
        body="One of the two lamps has been out for a week, and the children walk back that way.",
        photo_key=upload_picture(owner, draw_dark_path),
    )
    add_thread(
        lamp,
        (staff, "Sorry about that. Is it the lamp nearer to B12?"),
        (owner, "Yes, just after the steps."),
        (staff, "The electrician will replace it tomorrow before sunset."),
        age_hours=48,
    )

    noise = create_feedback(
        owner=people.neighbours[0],
        feedback_type=FeedbackType.COMPLAINT,
        subject="أعمال تشطيب بعد المواعيد",
        body="صوت التكسير في المبنى المجاور يستمر حتى العاشرة مساءً منذ ثلاثة أيام.",
    )
    add_thread(noise, age_hours=20)

    shade = create_feedback(
        owner=people.neighbours[2],
        feedback_type=FeedbackType.SUGGESTION,
        subject="Shade over the playground",
        body="The slide is too hot to use after ten in the morning. A sail shade would help.",
    )
    add_thread(shade, age_hours=3)
