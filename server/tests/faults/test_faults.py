"""Real processes, with one dependency or process failing."""

import os
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from types import SimpleNamespace

import httpx
import psycopg
import pytest

from geeran.gate.tests.support import build_permit_body
from tests.faults.proxy import create_database_proxy, create_redis_proxy
from tests.stack import wait_until

pytestmark = pytest.mark.xdist_group("faults")

OWNER_COUNT = 250
CREATE_OWNERS = f"""
from geeran.accounts.models import Session, User
from geeran.notifications.models import Device
for index in range({OWNER_COUNT}):
    session = Session.objects.create(user=User.objects.create(email=f"{{index}}@example.com", status="approved"))
    Device.objects.create(session=session, platform="android", push_handle=f"handle-{{index}}")
"""


def sign_in(stack, name):
    return stack.create_client(stack.sign_in(f"{name}@example.com"))


def build_body(owner_client):
    return build_permit_body(SimpleNamespace(**owner_client.get("/me").json()["units"][0]))


def start_worker(stack):
    return stack.start_process("celery", "--app", "config", "worker", "--pool", "solo", "--without-mingle")


def start_beat(stack):
    stack.start_process("celery", "--app", "config", "beat", "--scheduler", "celery.beat:Scheduler")


def run_sql(stack, statement):
    with psycopg.connect(stack.environment["DATABASE_URL"]) as connection:
        return connection.execute(statement).fetchall()


def install_proxy(stack, variable, create_proxy):
    proxy = stack.cleanup.enter_context(create_proxy(stack.environment[variable]))
    stack.environment[variable] = proxy.rewrite_url(stack.environment[variable])
    return proxy


@pytest.mark.parametrize("fault", ["stop", "freeze"])
def test_gate_works_without_redis_and_the_push_follows(stack, gorush, fault):
    redis = install_proxy(stack, "REDIS_URL", create_redis_proxy)
    stack.start_api()
    start_worker(stack)
    start_beat(stack)
    getattr(redis, fault)()

    owner, guard = sign_in(stack, "owner"), sign_in(stack, "guard")
    owner.post("/devices", json={"platform": "android", "pushHandle": "handle"}).raise_for_status()
    permit = owner.post("/passes", json=build_body(owner)).raise_for_status().json()
    scan = guard.post("/scans", json={"payload": permit["payload"]}).raise_for_status().json()
    guard.post(f"/scans/{scan['id']}/record", json={"direction": "in"}).raise_for_status()
    assert gorush.notifications == []
    redis.resume()

    wait_until(lambda: "Your visitor is here" in str(gorush.notifications), description="the push")


def test_worker_killed_during_a_fan_out_loses_no_push(stack, gorush):
    stack.run_command("shell", "-c", CREATE_OWNERS)
    stack.start_api()
    worker = start_worker(stack)
    gorush.on_batch = worker.kill
    sign_in(stack, "staff").post("/announcements", json={"type": "alert", "title": "Fire drill", "body": "At noon."})
    worker.wait(timeout=60)
    assert len(gorush.notifications) < OWNER_COUNT

    # Stands in for the 30 s that the dead worker's claim lasts.
    run_sql(stack, "UPDATE notifications_notification SET push_due_at = now() WHERE push_due_at > now() RETURNING id")
    start_worker(stack)
    start_beat(stack)

    wait_until(
        lambda: len({push["tokens"][0] for push in gorush.notifications}) == OWNER_COUNT, description="all pushes"
    )


def test_web_process_killed_under_load_loses_and_repeats_no_write(stack):
    pid_path = stack.directory / "worker.pid"
    config_path = stack.directory / "gunicorn.conf.py"
    config_path.write_text(f"def post_fork(server, worker): open({str(pid_path)!r}, 'w').write(str(worker.pid))")
    stack.start_api(["--threads", "8", "--config", str(config_path)])
    owner = sign_in(stack, "owner")
    body = build_body(owner)

    def create_permit(index):
        if index in (30, 60):
            os.kill(int(pid_path.read_text()), signal.SIGKILL)
        for _ in range(10):
            with suppress(httpx.TransportError):
                return owner.post("/passes", json=body, headers={"Idempotency-Key": str(index)}).json()["id"]
        return None

    with ThreadPoolExecutor(8) as executor:
        acknowledged_ids = list(executor.map(create_permit, range(90)))

    assert sorted(acknowledged_ids) == sorted(row[0] for row in run_sql(stack, "SELECT id FROM gate_gatepass"))


def test_scans_answer_503_while_postgresql_is_down_and_then_recover(stack):
    database = install_proxy(stack, "DATABASE_URL", create_database_proxy)
    stack.start_api()
    owner, guard = sign_in(stack, "owner"), sign_in(stack, "guard")
    body = {"payload": owner.post("/passes", json=build_body(owner)).json()["payload"]}

    database.stop()
    responses = [guard.post("/scans", json=body), guard.post("/scans", json=body), guard.get("/health")]
    database.resume()

    assert {(response.status_code, response.json()["code"]) for response in responses} == {(503, "service_unavailable")}
    assert guard.post("/scans", json=body).json()["result"] == "ok"
