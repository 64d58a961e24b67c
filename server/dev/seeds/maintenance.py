from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from dev.seeds import problem_pictures
from dev.seeds.backdating import backdate_records
from dev.seeds.people import SamplePeople, get_first_unit
from geeran.accounts.models import User
from geeran.common.compound_time import get_compound_today
from geeran.maintenance import services
from geeran.maintenance.models import MaintenanceCategory, MaintenanceRequest


def report_problem(owner: User, category: str, description: str, *scenes: problem_pictures.Scene) -> UUID:
    return services.create_request(
        owner=owner,
        unit_id=get_first_unit(owner).id,
        category=MaintenanceCategory(category),
        description=description,
        photo_keys=[problem_pictures.upload_picture(owner, scene) for scene in scenes],
        preferred_date=get_compound_today() + timedelta(days=1),
    ).id


def send_quote(request_id: UUID, staff: User, assignee_name: str, cost: int, comment: str) -> None:
    services.assign_request(request_id=request_id, actor=staff, assignee_name=assignee_name)
    services.quote_request(request_id=request_id, actor=staff, cost=Decimal(f"{cost}.00"), comment=comment)


def backdate_request(request_id: UUID, *, age_hours: int) -> None:
    request = MaintenanceRequest.objects.get(id=request_id)
    backdate_records([*request.timeline.all(), *request.staff_notes.all()], age_hours=age_hours)
    request.created_at = request.timeline.earliest("created_at").created_at
    request.updated_at = request.timeline.latest("created_at").created_at
    request.preferred_date -= timedelta(hours=age_hours)
    request.save()


def seed_owner_requests(owner: User, staff: User) -> None:
    socket = report_problem(
        owner, "electricity", "The socket by the fridge sparks and smells burnt.", problem_pictures.draw_scorched_socket
    )
    send_quote(socket, staff, "Mostafa", 1250, "New socket and breaker, with rewiring.")
    services.accept_quote(request_id=socket, actor=owner, cost=Decimal(1250))
    services.start_work(request_id=socket, actor=staff)
    services.add_note(request_id=socket, actor=staff, text="The kitchen power will be off for about an hour.")
    services.complete_work(request_id=socket, actor=staff)
    backdate_request(socket, age_hours=400)

    windows = report_problem(owner, "cleaning", "Please wash the outside of the upstairs windows.")
    services.cancel_request(request_id=windows, actor=staff, reason="All windows in B12 are washed next week, free.")
    backdate_request(windows, age_hours=200)

    lawn = report_problem(
        owner, "irrigation", "One sprinkler is stuck and the lawn is drying.", problem_pictures.draw_dry_garden
    )
    services.assign_request(request_id=lawn, actor=staff, assignee_name="Ragab")
    services.start_work(request_id=lawn, actor=staff)
    services.add_note(request_id=lawn, actor=staff, text="The new sprinkler head arrives tomorrow morning.")
    backdate_request(lawn, age_hours=70)

    sink = report_problem(
        owner,
        "plumbing",
        "The kitchen sink leaks into the cabinet whenever the tap runs.",
        problem_pictures.draw_leaking_trap,
        problem_pictures.draw_wet_cabinet,
    )
    send_quote(sink, staff, "Hany", 350, "Replace the trap and both seals.")
    backdate_request(sink, age_hours=30)


def seed_maintenance(people: SamplePeople) -> None:
    seed_owner_requests(people.owner, people.staff)
    hala, sherif, dina = people.neighbours

    heater = report_problem(hala, "plumbing", "السخان لا يعمل منذ أمس، والمياه تتسرب من الوصلة السفلية.")
    backdate_request(heater, age_hours=5)

    door = report_problem(sherif, "other", "The garage door stops halfway and has to be pushed up by hand.")
    services.assign_request(request_id=door, actor=people.staff, assignee_name="Mostafa")
    backdate_request(door, age_hours=96)

    terrace = report_problem(dina, "cleaning", "Deep clean of the roof terrace after the sandstorm.")
    send_quote(terrace, people.staff, "Samah", 600, "Two people for half a day.")
    services.accept_quote(request_id=terrace, actor=dina, cost=Decimal(600))
    backdate_request(terrace, age_hours=52)
