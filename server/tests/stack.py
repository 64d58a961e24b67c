"""Runs the production processes on loopback, with a temporary database, media directory and SMTP inbox."""

import os
import re
import secrets
import socket
import subprocess
import sys
import tempfile
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from email.message import Message
from pathlib import Path
from urllib.parse import urlsplit

import httpx
import psycopg
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message as MessageHandler
from psycopg import sql

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(is_ready: Callable[[], bool], *, description: str) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_ready():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {TIMEOUT_SECONDS} s waiting for {description}.")
        time.sleep(0.05)


def build_database_url(name: str) -> str:
    """Return the URL of the database `name` in the cluster of DATABASE_URL."""
    url = urlsplit(os.environ.get("DATABASE_URL", "postgres:///"))
    return f"{url.scheme}://{url.netloc}/{name}{'?' if url.query else ''}{url.query}"


@contextmanager
def create_temporary_database(template: str = "template0") -> Iterator[str]:
    """Yield the URL of a copy of the database `template`, which by default is empty."""
    name = f"geeran_stack_{secrets.token_hex(6)}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as cluster:
        statement = sql.SQL("CREATE DATABASE {} ENCODING UTF8 TEMPLATE {}")
        cluster.execute(statement.format(sql.Identifier(name), sql.Identifier(template)))
        try:
            yield build_database_url(name)
        finally:
            cluster.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))


class Inbox(MessageHandler):
    """Keeps the latest sign-in code of each recipient."""

    def __init__(self) -> None:
        super().__init__()
        self.codes: dict[str, str] = {}

    def handle_message(self, message: Message) -> None:
        body = message.get_payload(decode=True)
        assert isinstance(body, bytes)
        self.codes[message["To"]] = re.findall(rb"\b\d{6}\b", body)[0].decode()


@dataclass
class Stack:
    environment: dict[str, str]
    directory: Path
    inbox: Inbox
    api_port: int
    cleanup: ExitStack

    @property
    def api_url(self) -> str:
        return f"http://{HOST}:{self.api_port}"

    @property
    def log_path(self) -> Path:
        """The output of every process that start_process started."""
        return self.directory / "processes.log"

    def run_command(self, *arguments: str) -> str:
        """Run manage.py and return its standard output and error."""
        result = subprocess.run(
            [sys.executable, "manage.py", *arguments],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
        )
        assert result.returncode == 0, result.stdout
        return result.stdout

    def start_process(self, module: str, *arguments: str) -> subprocess.Popen[bytes]:
        """Run `python -m module`, such as celery or uvicorn, until the stack stops."""
        with self.log_path.open("ab") as log_file:
            command = [sys.executable, "-m", module, *arguments]
            process = subprocess.Popen(
                command, cwd=SERVER_DIRECTORY, env=self.environment, stdout=log_file, stderr=subprocess.STDOUT
            )
        self.cleanup.callback(process.wait, TIMEOUT_SECONDS)
        self.cleanup.callback(process.terminate)
        return process

    def start_api(self, arguments: Sequence[str] = ()) -> subprocess.Popen[bytes]:
        process = self.start_process("gunicorn", "config.wsgi", "--bind", f"{HOST}:{self.api_port}", *arguments)

        def is_answering() -> bool:
            assert process.poll() is None, self.log_path.read_text()
            try:
                return httpx.get(f"{self.api_url}/health", timeout=TIMEOUT_SECONDS, trust_env=False).is_success
            except httpx.TransportError:
                return False

        wait_until(is_answering, description="gunicorn to answer /health")
        return process

    def create_client(self, token: str | None = None) -> httpx.Client:
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        client = httpx.Client(base_url=self.api_url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False)
        return self.cleanup.enter_context(client)

    def sign_in(self, email: str) -> str:
        """Sign in with the e-mailed code and return the session token."""
        client = self.create_client()
        client.post("/auth/code", json={"email": email}).raise_for_status()
        response = client.post("/auth/verify", json={"email": email, "code": self.inbox.codes[email]})
        return str(response.raise_for_status().json()["token"])


@contextmanager
def prepare_stack(overrides: Mapping[str, str] | None = None) -> Iterator[Stack]:
    """Yield a stack whose database is empty and whose API is not started. `overrides` replace its variables."""
    overrides = overrides or {}
    with ExitStack() as cleanup:
        directory = Path(cleanup.enter_context(tempfile.TemporaryDirectory(prefix="geeran-stack-")))
        inbox = Inbox()
        mail_server = Controller(inbox, hostname=HOST, port=find_free_port())
        mail_server.start()
        cleanup.callback(mail_server.stop)
        environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "ALLOWED_HOSTS": HOST,
            "DATABASE_URL": overrides.get("DATABASE_URL") or cleanup.enter_context(create_temporary_database()),
            "REDIS_URL": os.environ.get("REDIS_URL", f"redis://{HOST}:6379/0"),
            "EMAIL_URL": f"smtp://{HOST}:{mail_server.port}",
            "MEDIA_ROOT": str(directory / "media"),
            # The caller's own bucket and gateway must not be reached.
            "S3_BUCKET": "",
            "PUSH_GATEWAY_URL": "",
            **overrides,
        }
        yield Stack(environment, directory, inbox, find_free_port(), cleanup)


@contextmanager
def start_stack(overrides: Mapping[str, str] | None = None, *, api_arguments: Sequence[str] = ()) -> Iterator[Stack]:
    """Yield a stack with a migrated database and gunicorn running with `api_arguments`."""
    with prepare_stack(overrides) as stack:
        stack.run_command("migrate")
        stack.start_api(api_arguments)
        yield stack
