"""Follows docs/deployment.md with the production settings and real processes."""

import re
import subprocess
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

import pytest

from geeran.media.tests.support import encode_image
from tests.stack import SERVER_DIRECTORY, Stack, prepare_stack, start_stack

pytestmark = pytest.mark.xdist_group("deployment")

GUIDE = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()
UNIT_LIST = "Building;Unit number;Owner name;Phone\nB12;4;Mona Adel;1005550101\nB12;5;;\n"


@dataclass
class Compound:
    stack: Stack
    tokens: dict[str, str]
    registration_under_review: dict
    permit: dict
    photo_key: str


def call_api(stack, token, route, body=None, **options):
    method, path = route.split()
    return stack.create_client(token).request(method, path, json=body, **options).raise_for_status()


def run_documented_commands(stack, heading, working_directory):
    """Run the first shell block under `heading` with the stack's variables."""
    script = re.search(rf"^#+ {heading}\n.*?```sh\n(.*?)```", GUIDE, re.MULTILINE | re.DOTALL)[1]
    subprocess.run(["sh", "-eu", "-c", script], cwd=working_directory, env=stack.environment, check=True)


def scan_and_record(stack, guard_token, permit):
    scan = call_api(stack, guard_token, "POST /scans", {"payload": permit["payload"]}).json()
    return call_api(stack, guard_token, f"POST /scans/{scan['id']}/record", {"direction": "in"}).json()


def set_up_compound(stack):
    stack.run_command("create_staff", "--email", "staff@example.com", "--full-name", "Laila Kamel")
    (stack.directory / "units.csv").write_text(UNIT_LIST)
    stack.run_command("import_units", str(stack.directory / "units.csv"))
    staff = stack.sign_in("staff@example.com")
    call_api(stack, staff, "POST /users", {"email": "guard@example.com", "fullName": "Sayed Mahmoud", "role": "guard"})
    guard, owner = stack.sign_in("guard@example.com"), stack.sign_in("owner@example.com")

    details = {"fullName": "Mona Adel", "phone": "0100 555 0101", "building": "B12", "unitNumber": "4"}
    call_api(stack, owner, "POST /registrations", details)
    [registration] = call_api(stack, staff, "GET /registrations").json()["results"]
    call_api(stack, staff, f"POST /registrations/{registration['id']}/approve")
    [unit] = call_api(stack, owner, "GET /me").json()["units"]

    now = datetime.now(UTC)
    visit = {"unitId": unit["id"], "holderName": "Karim Fathy", "relation": "guest", "partySize": 2, "multiEntry": True}
    window = {"validFrom": now.isoformat(), "validTo": (now + timedelta(hours=4)).isoformat()}
    permit = call_api(stack, owner, "POST /passes", visit | window).json()
    scan_and_record(stack, guard, permit)

    photo_key = call_api(stack, owner, "POST /media", files={"file": ("sink.jpg", encode_image())}).json()["key"]
    request = {"unitId": unit["id"], "category": "plumbing", "description": "The sink leaks.", "photoKeys": [photo_key]}
    call_api(stack, owner, "POST /maintenance-requests", request | {"preferredDate": date(2099, 1, 1).isoformat()})
    return Compound(stack, {"staff": staff, "guard": guard, "owner": owner}, registration, permit, photo_key)


@pytest.fixture(scope="module")
def compound():
    with start_stack(api_arguments=["--threads", "2"]) as stack:
        yield set_up_compound(stack)


@pytest.fixture(scope="module")
def restored_stack(compound, tmp_path_factory):
    backup_directory = tmp_path_factory.mktemp("backup")
    run_documented_commands(compound.stack, "Back up", backup_directory)
    with prepare_stack({"SECRET_KEY": compound.stack.environment["SECRET_KEY"]}) as stack:
        run_documented_commands(stack, "Restore", backup_directory)
        stack.start_api(["--threads", "2"])
        yield stack


def test_registration_is_compared_with_the_imported_contact(compound):
    assert compound.registration_under_review["isPhoneMatching"]


def test_empty_database_leads_to_a_recorded_entry(compound):
    [event] = call_api(compound.stack, compound.tokens["staff"], "GET /gate-events").json()["results"]

    assert (event["holderName"], event["unitLabel"], event["direction"]) == ("Karim Fathy", "B12 · 4", "in")


def test_process_output_has_no_credential(compound):
    call_api(compound.stack, compound.tokens["owner"], f"GET /passes/{compound.permit['id']}")
    credentials = [*compound.tokens.values(), *compound.stack.inbox.codes.values(), compound.permit["id"]]

    # Process IDs can have as many digits as a code.
    output = re.sub(r"\[\d+\]|pid: \d+|\(\d+\)", "", compound.stack.log_path.read_text())

    assert "Listening at" in output
    assert [credential for credential in credentials if credential in output] == []


def test_guide_explains_every_finding_of_the_deployment_check(compound):
    findings = set(re.findall(r"\((\w+\.[WE]\d+)\)", compound.stack.run_command("check", "--deploy")))

    assert findings == set(re.findall(r"`(\w+\.[WE]\d+)`", GUIDE))


@pytest.mark.parametrize("path", ["/users", "/units", "/maintenance-requests", "/gate-events/export"])
def test_restored_backup_has_the_same_records(compound, restored_stack, path):
    original, restored = (
        call_api(stack, compound.tokens["staff"], f"GET {path}").content for stack in (compound.stack, restored_stack)
    )

    assert b"B12" in original
    assert restored == original


def test_restored_backup_has_the_same_photos(compound, restored_stack):
    original, restored = (
        call_api(stack, compound.tokens["owner"], f"GET /media/{compound.photo_key}").content
        for stack in (compound.stack, restored_stack)
    )

    assert restored == original


def test_pass_from_before_the_backup_still_opens_the_gate(compound, restored_stack):
    assert scan_and_record(restored_stack, compound.tokens["guard"], compound.permit)["result"] == "ok"
