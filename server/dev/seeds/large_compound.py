"""Grows the sample compound to benchmark size by cloning its rows in SQL. The ORM would take an hour."""

import json
import random
from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection
from django.db.models import GeneratedField, Model, QuerySet

from dev.seeds import seed_sample_compound
from geeran.accounts.models import Session, User
from geeran.accounts.sessions import start_session
from geeran.announcements.models import Announcement
from geeran.facilities.models import Booking
from geeran.feedback.models import Feedback, Reply
from geeran.gate.models import GateEvent, GatePass, Tenant
from geeran.maintenance.models import MaintenanceRequest, StatusChange
from geeran.notifications.models import Device, Notification
from geeran.rentals.models import RentalListing
from geeran.units.models import Ownership, Registration, Unit

USUAL_COUNTS = {"units": 3_000, "owners": 5_000, "passes": 100_000, "events": 500_000, "requests": 30_000}
SIGNED_IN_OWNER_COUNT = 300
FIRST_NAMES = "{Ahmed,Mona,Karim,Salma,Omar,Dina,Tarek,Laila,محمد,هالة,يوسف,نادية,شريف}"
SYLLABLES = "{ba,di,fa,ga,ha,ka,la,ma,na,ra,sa,ta,wa,za,bi,ri,mi,li,no,so}"
PROBLEMS = "{The kitchen sink leaks,A socket sparks,The stairs need cleaning,A sprinkler is broken,الباب لا يغلق}"


def build_array_lookup(array: str, index: str = "i") -> str:
    return f"('{array}'::text[])[1 + mod({index}, {array.count(',') + 1})]"


def build_id(kind: str, index: str = "i") -> str:
    return f"md5('{kind}' || ({index}))::uuid"


def build_age(row_count: int) -> str:
    """Spreads `row_count` rows over the last year, with row 0 the newest."""
    return f"now() - interval '365 days' * ((i + 1.0) / {row_count})"


SURNAME = " || ".join(build_array_lookup(SYLLABLES, f"i / {20**power}") for power in range(3))
NAME = f"{build_array_lookup(FIRST_NAMES)} || ' ' || initcap({SURNAME})"


def run_sql(statement: str) -> list[tuple[str, ...]]:
    with connection.cursor() as cursor:
        cursor.execute(statement)
        return cursor.fetchall() if cursor.description else []


@contextmanager
def defer_indexes(table: str) -> Iterator[None]:
    """Building indexes and checking foreign keys once is many times faster than for each row."""
    indexes = run_sql(
        "SELECT indexrelid::regclass::text, pg_get_indexdef(indexrelid) FROM pg_index"
        f" WHERE indrelid = '{table}'::regclass AND NOT indisunique"
    )
    foreign_keys = run_sql(
        "SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint"
        f" WHERE conrelid = '{table}'::regclass AND contype = 'f'"
    )
    for name, _ in indexes:
        run_sql(f"DROP INDEX {name}")
    for name, _ in foreign_keys:
        run_sql(f"ALTER TABLE {table} DROP CONSTRAINT {name}")
    yield
    for _, definition in indexes:
        run_sql(definition)
    for name, definition in foreign_keys:
        run_sql(f"ALTER TABLE {table} ADD CONSTRAINT {name} {definition}")


def clone_rows(templates: QuerySet[Model], row_count: int, **expressions: str) -> None:
    """Insert `row_count` copies of one of `templates`. `expressions` are SQL by column, in which `i` is the index."""
    meta = templates.model._meta
    expressions = {"id": build_id(str(meta.model_name)), "created_at": build_age(row_count), **expressions}
    columns = [str(field.column) for field in meta.concrete_fields if not isinstance(field, GeneratedField)]
    values = ", ".join(expressions.get(column, f'template."{column}"') for column in columns)
    with defer_indexes(meta.db_table):
        run_sql(
            f"INSERT INTO {meta.db_table} ({', '.join(map(connection.ops.quote_name, columns))}) SELECT {values}"
            f" FROM {meta.db_table} AS template, generate_series({row_count - 1}, 0, -1) AS i"
            f" WHERE template.{meta.pk.column} = '{templates[0].pk}'"
        )


def clone_people(counts: dict[str, int]) -> None:
    unit_id, user_id = build_id("unit", f"mod(i, {counts['units']})"), build_id("user")
    address = {"building": "'K' || i / 30", "number": "(1 + mod(i, 30))::text"}
    clone_rows(Unit.objects.all(), counts["units"], **address, owned_since="now() - interval '2 years'")
    owners = User.objects.filter(role="owner", status="approved")
    contact = {"email": "'owner' || i || '@example.com'", "phone": "'+2010' || lpad((i * 1999)::text, 8, '0')"}
    clone_rows(owners, counts["owners"], full_name=NAME, **contact)
    clone_rows(Ownership.objects.all(), counts["owners"], unit_id=unit_id, user_id=user_id)
    clone_rows(Registration.objects.filter(status="approved"), counts["owners"], user_id=user_id)

    start_session(user=owners[0])
    Device.objects.create(session=Session.objects.get(), platform="android", push_handle="template")
    clone_rows(Session.objects.all(), counts["owners"], user_id=user_id)
    clone_rows(Device.objects.all(), counts["owners"], push_handle="'handle-' || i", session_id=build_id("session"))


def clone_records(counts: dict[str, int]) -> None:
    owner_index = f"mod(i, {counts['owners']})"
    owner_id, unit_id = build_id("user", owner_index), build_id("unit", f"mod({owner_index}, {counts['units']})")
    scope = {"owner_id": owner_id, "unit_id": unit_id}

    pass_age = build_age(counts["passes"])
    window = {"valid_from": pass_age, "valid_to": f"{pass_age} + interval '6 hours'", "is_inside": "i < 50"}
    pass_id = "lpad(({})::text, 10, '0')"
    permits = GatePass.objects.filter(kind="visitor", status="used")
    clone_rows(
        permits,
        counts["passes"],
        id=pass_id.format("i"),
        issuer_id=owner_id,
        unit_id=unit_id,
        holder_name=NAME,
        **window,
    )
    clone_rows(Tenant.objects.all(), counts["units"], unit_id=unit_id, gate_pass_id=pass_id.format("i + 100"))
    outcome = {
        "reason": "CASE WHEN mod(i, 20) = 7 THEN 'expired' END",
        "direction": "CASE WHEN mod(i, 20) <> 7 THEN 'in' END",
    }
    events = GateEvent.objects.filter(direction="in", method="qr")
    clone_rows(
        events, counts["events"], unit_id=unit_id, gate_pass_id=pass_id.format("i / 5"), holder_name=NAME, **outcome
    )
    inbox = Notification.objects.filter(kind="permit_used")
    clone_rows(inbox, counts["passes"] // 2, user_id=owner_id, push_due_at="NULL")

    # The newest 2% of requests and feedback are still open.
    is_open = f"i < {counts['requests'] // 50}"
    status = f"CASE WHEN {is_open} THEN 'submitted' ELSE 'completed' END"
    description = f"{build_array_lookup(PROBLEMS)} || ', says ' || {NAME}"
    clone_rows(
        MaintenanceRequest.objects.all(),
        counts["requests"],
        **scope,
        status=status,
        description=description,
        photo_keys="'{}'",
    )
    clone_rows(StatusChange.objects.all(), counts["requests"] * 5, request_id=build_id("maintenancerequest", "i / 5"))
    status = f"CASE WHEN i < {counts['owners'] // 50} THEN 'open' ELSE 'closed' END"
    clone_rows(
        Feedback.objects.all(),
        counts["owners"],
        owner_id=owner_id,
        status=status,
        subject=description,
        photo_key="NULL",
    )
    clone_rows(Reply.objects.all(), counts["owners"], feedback_id=build_id("feedback"))

    day = build_age(counts["requests"])
    clone_rows(
        Booking.objects.all(),
        counts["requests"],
        **scope,
        date=f"({day})::date - 7",
        starts_at=f"{day} - interval '7 days'",
        ends_at=f"{day} - interval '7 days'",
    )
    offer = {"bedrooms": "mod(i, 5)", "price": "5000 + mod(i * 37, 400) * 100", "photo_keys": "'{}'"}
    clone_rows(RentalListing.objects.filter(status="live"), counts["units"] // 10, **scope, **offer)
    news_count = counts["units"] // 10
    clone_rows(Announcement.objects.filter(type="news"), news_count, sort_key=build_age(news_count))


def seed_large_compound(scale: int) -> None:
    """Seed `scale` times the usual compound, and print session tokens by role as JSON."""
    counts = {name: count * scale for name, count in USUAL_COUNTS.items()}
    seed_sample_compound()
    run_sql("SET maintenance_work_mem = '512MB'")
    clone_people(counts)
    clone_records(counts)
    run_sql("VACUUM ANALYZE")

    # From the units that have no listing yet.
    indexes = random.Random(1).sample(range(counts["units"] // 10, counts["units"]), SIGNED_IN_OWNER_COUNT)
    users = {
        "owner": User.objects.filter(email__in=[f"owner{index}@example.com" for index in indexes]),
        "guard": User.objects.filter(role="guard", status="approved"),
        "staff": User.objects.filter(role="staff", status="approved"),
    }
    print(json.dumps({role: [start_session(user=user) for user in members] for role, members in users.items()}))
