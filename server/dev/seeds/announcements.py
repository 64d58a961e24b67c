from datetime import timedelta

from django.utils import timezone

from dev.seeds.people import SamplePeople
from geeran.announcements.services import mark_read, publish_announcement
from geeran.announcements.tasks import fan_out_alerts
from geeran.common.compound_time import get_compound_now


def seed_announcements(people: SamplePeople) -> None:
    now = timezone.now()
    gardens = publish_announcement(
        type="news",
        title="مواعيد جديدة لري الحدائق",
        body="يبدأ ري الحدائق من الأسبوع القادم في السادسة صباحًا بدلًا من المساء. نرجو عدم ركن السيارات بجوار الرشاشات.",
        created_at=now - timedelta(days=9),
    )
    gate = publish_announcement(
        type="news",
        title="The north gate now takes QR permits",
        body="Visitors can use either gate. Send them a permit from the Gate tab, and they will not need to wait.",
        created_at=now - timedelta(days=4),
    )
    publish_announcement(
        type="event",
        title="Family film night by the lake",
        body="Bring a blanket. Tea and popcorn are on the residents' association, and children are welcome.",
        event_at=get_compound_now().replace(hour=19, minute=30, second=0) + timedelta(days=5),
        place="Lakeside lawn",
        created_at=now - timedelta(days=1),
    )
    publish_announcement(
        type="alert",
        title="Water off on Friday",
        body="The main tank is being cleaned on Friday from 09:00 to 12:00.\n\n"
        "Buildings A3, B7 and B12 will have no water in that time. Please store what you need the night before.",
        pinned=True,
        created_at=now - timedelta(hours=2),
    )
    fan_out_alerts()
    for announcement in (gardens, gate):
        mark_read(user=people.owner, announcement=announcement)
