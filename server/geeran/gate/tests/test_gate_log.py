import codecs
import csv
import io
from datetime import datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from geeran.accounts.tests.factories import GuardFactory
from geeran.gate.export import LABELS, encode_rows, escape_formula
from geeran.gate.models import DenialReason, Direction, GateEvent, PassKind, ScanMethod
from geeran.gate.tests.support import (
    create_permit,
    create_tenant,
    format_instant,
    get_owner_code,
    scan_and_record,
    scan_pass,
    send_manual_entry,
)
from geeran.notifications.models import Notification
from geeran.units.tests.factories import UnitFactory
from tests.support import count_statements, get_refusal, get_results


def create_event(guard, holder_name, **fields):
    return GateEvent.objects.create(
        guard=guard, guard_name=guard.full_name, method="qr", holder_name=holder_name, **fields
    )


def list_names(client, path="/gate-events", **query):
    return [event["holderName"] for event in get_results(client.get(path, query))]


def export_log(client, **query):
    return client.get("/gate-events/export", query).getvalue()


def read_rows(content):
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))


def revoke_from_log(client, scan):
    return client.post(f"/gate-events/{scan['id']}/revoke-pass")


def list_notifications():
    return list(Notification.objects.values_list("user", "kind", "record_id"))


def test_dates_are_compound_days_and_include_both_ends(staff_client, guard):
    for instant in ["2027-01-04T21:59Z", "2027-01-04T22:00Z", "2027-01-05T21:59Z", "2027-01-05T22:00Z"]:
        create_event(guard, instant, created_at=datetime.fromisoformat(instant))

    names = list_names(staff_client, dateFrom="2027-01-05", dateTo="2027-01-05")

    assert names == ["2027-01-05T21:59Z", "2027-01-04T22:00Z"]


def test_reversed_dates_are_refused(staff_client):
    response = staff_client.get("/gate-events", {"dateFrom": "2027-01-05", "dateTo": "2027-01-04"})

    assert get_refusal(response) == (422, "dates_reversed")


@pytest.mark.parametrize("parameter", ["search", "unitId", "guardId", "result"])
def test_each_filter_narrows_the_log(staff_client, guard, parameter):
    create_event(guard, "Karim Fathy")
    event = create_event(GuardFactory(), "أحمد", unit=UnitFactory(), reason="expired")
    query = {"search": "احمد", "unitId": event.unit_id, "guardId": event.guard_id, "result": "denied"}

    assert list_names(staff_client, **{parameter: query[parameter]}) == ["أحمد"]


@pytest.mark.parametrize(("direction", "expected_name"), [("in", "Karim Fathy"), ("out", "Salma Nour")])
def test_direction_lists_only_entries_or_exits(staff_client, guard, direction, expected_name):
    create_event(guard, "Karim Fathy", direction="in")
    create_event(guard, "Salma Nour", direction="out", reason="already_used")
    create_event(guard, "Hossam Badr")

    assert list_names(staff_client, direction=direction) == [expected_name]


def test_exit_on_a_used_permit_is_not_listed_as_denied(staff_client, guard_client, permit):
    scan_and_record(guard_client, permit)
    scan_and_record(guard_client, permit, "out")

    assert list_names(staff_client, result="denied") == []


def test_guard_cannot_ask_for_earlier_days(guard_client, guard):
    create_event(guard, "Karim Fathy", created_at=datetime.fromisoformat("2020-01-05T12:00Z"))

    assert list_names(guard_client, dateFrom="2020-01-01") == []


def test_guard_does_not_see_the_state_of_a_pass(guard_client, permit):
    scan_and_record(guard_client, permit)

    assert "gatePass" not in get_results(guard_client.get("/gate-events"))[0]


@pytest.mark.parametrize("path", ["/gate-events", "/gate-events/inside", "/gate-events/export"])
def test_staff_never_receive_a_pass_id(staff_client, guard_client, permit, path):
    scan_and_record(guard_client, permit)

    content = staff_client.get(path).getvalue().decode()

    assert permit["holderName"] in content
    assert permit["id"] not in content


@pytest.mark.parametrize("path", ["/gate-events", "/gate-events/inside"])
def test_list_takes_two_statements(staff_client, guard_client, owner_client, unit, path):
    for _ in range(3):
        scan_and_record(guard_client, create_permit(owner_client, unit))

    assert count_statements(lambda: staff_client.get(path)) == 2


@pytest.mark.parametrize("path", ["/gate-events", "/gate-events/export"])
def test_events_keep_the_name_that_the_guard_had(staff_client, guard_client, guard, unit, permit, path):
    scan_pass(guard_client, permit)
    scan_pass(guard_client, {"payload": "text"})
    send_manual_entry(guard_client, unit)

    assert guard_client.patch("/me", {"fullName": "Another Name"}).status_code == 200

    assert staff_client.get(path).getvalue().decode().count(guard.full_name) == 3


def test_export_is_utf8_with_a_byte_order_mark_and_compound_time(staff_client, guard):
    create_event(guard, "أحمد مصطفى", created_at=datetime.fromisoformat("2027-04-30T07:00Z"))

    content = export_log(staff_client)

    assert content.startswith(codecs.BOM_UTF8)
    assert [(row["Time"], row["Name"]) for row in read_rows(content)] == [("2027-04-30 10:00:00", "أحمد مصطفى")]


def test_export_applies_the_filters(staff_client, guard):
    create_event(guard, "Karim Fathy")
    create_event(guard, "Salma Nour", reason="expired")

    assert [row["Name"] for row in read_rows(export_log(staff_client, result="ok"))] == ["Karim Fathy"]


def test_export_names_a_denial_only_where_no_exit_was_recorded(staff_client, guard):
    create_event(guard, "Karim Fathy", reason="already_used", direction="out")
    create_event(guard, "Salma Nour", reason="already_used")

    results = {row["Name"]: row["Result"] for row in read_rows(export_log(staff_client))}

    assert results == {"Karim Fathy": "", "Salma Nour": "Already used"}


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ({}, "gate-log.csv"),
        ({"dateFrom": "2027-01-05", "dateTo": "2027-01-05"}, "gate-log_2027-01-05.csv"),
        ({"dateFrom": "2027-01-05", "dateTo": "2027-01-09"}, "gate-log_2027-01-05_2027-01-09.csv"),
    ],
)
def test_export_is_named_after_its_dates(staff_client, query, expected_name):
    response = staff_client.get("/gate-events/export", query)

    assert response["Content-Disposition"] == f'attachment; filename="{expected_name}"'


def test_export_is_in_the_language_of_the_caller(staff_client, guard):
    create_event(guard, "Karim Fathy", direction="in")
    staff_client.patch("/me", {"language": "ar"})

    assert read_rows(export_log(staff_client))[0]["الاتجاه"] == "دخول"


def test_export_has_a_label_for_every_value():
    assert {*PassKind.values, *Direction.values, *DenialReason.values, *ScanMethod.values} <= LABELS.keys()


def test_export_escapes_every_column_that_users_type(staff_client):
    create_event(GuardFactory(full_name="@a"), "=1+1", unit=UnitFactory(building="+B", number="1"), manual_reason="-2")

    [row] = read_rows(export_log(staff_client))

    assert [row[name] for name in ["Name", "Unit", "Note", "Guard"]] == ["'=1+1", "'+B · 1", "'-2", "'@a"]


@given(st.text('=+-@;," \tA1'), st.sampled_from(",;"))
def test_no_cell_starts_a_formula_under_either_delimiter(text, delimiter):
    line = encode_rows([["Time", escape_formula(text)]]).decode()

    [cells] = csv.reader(io.StringIO(line), delimiter=delimiter)

    assert not any(cell.lstrip().startswith(tuple("=+-@")) for cell in cells)


def test_visitors_inside_start_with_overstays(staff_client, guard_client, owner_client, unit, time_machine):
    for name, hours in [("Long visit", 5), ("Short visit", 1)]:
        scan_and_record(
            guard_client, create_permit(owner_client, unit, holderName=name, validTo=format_instant(hours=hours))
        )
    time_machine.move_to(timedelta(hours=2))

    visitors = get_results(staff_client.get("/gate-events/inside"))

    assert [(visitor["holderName"], visitor["gatePass"]["isOverstaying"]) for visitor in visitors] == [
        ("Short visit", True),
        ("Long visit", False),
    ]


@pytest.mark.parametrize(("directions", "expected_count"), [(["in", "out"], 0), (["in", "out", "in"], 1)])
def test_visitor_is_inside_once_until_the_exit(
    staff_client, guard_client, owner_client, unit, directions, expected_count
):
    permit = create_permit(owner_client, unit, multiEntry=True)
    for direction in directions:
        scan_and_record(guard_client, permit, direction)

    assert len(list_names(staff_client, "/gate-events/inside")) == expected_count


def test_staff_end_a_visit_whose_exit_was_not_recorded(staff_client, guard_client, permit):
    entry = scan_and_record(guard_client, permit).json()

    staff_client.post(f"/gate-events/{entry['id']}/end-visit")

    assert list_names(staff_client, "/gate-events/inside") == []


def test_staff_revoke_the_pass_of_an_event(staff_client, guard_client, permit):
    revoke_from_log(staff_client, scan_pass(guard_client, permit))

    assert scan_pass(guard_client, permit)["reason"] == "revoked"


def test_revoking_a_permit_twice_notifies_the_issuer_once(staff_client, guard_client, owner, permit):
    scan = scan_pass(guard_client, permit)

    revoke_from_log(staff_client, scan)
    revoke_from_log(staff_client, scan)

    assert list_notifications() == [(owner.id, "permit_revoked", permit["id"])]


def test_notification_of_a_revoked_tenant_pass_names_the_tenant(staff_client, guard_client, owner_client, owner, unit):
    tenant = create_tenant(owner_client, unit)

    revoke_from_log(staff_client, scan_pass(guard_client, tenant["gatePass"]))

    assert list_notifications() == [(owner.id, "tenant_pass_revoked", tenant["id"])]


def test_seller_is_not_notified_of_a_revocation(staff_client, guard_client, owner, unit, permit):
    entry = scan_and_record(guard_client, permit).json()
    staff_client.delete(f"/units/{unit.id}/owners/{owner.id}")

    revoke_from_log(staff_client, entry)

    assert not Notification.objects.filter(kind="permit_revoked").exists()


def test_owner_pass_is_not_revoked_from_the_log(staff_client, guard_client, owner_client, unit):
    scan = scan_pass(guard_client, get_owner_code(owner_client, unit))

    assert get_refusal(revoke_from_log(staff_client, scan)) == (409, "no_shared_pass")
