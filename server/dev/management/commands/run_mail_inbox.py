import re
import threading
from email.message import Message
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message as MessageHandler
from django.conf import settings
from django.core.management.base import BaseCommand

INBOX_DIRECTORY = settings.DATA_DIRECTORY / "inbox"


class CodePrinter(MessageHandler):
    """Prints each sign-in code, and saves it in a file named after the recipient for the end-to-end tests."""

    def handle_message(self, message: Message) -> None:
        code = re.findall(rb"\b\d{6}\b", message.get_payload(decode=True))[0].decode()  # type: ignore[arg-type]
        (INBOX_DIRECTORY / message["To"].replace("/", "_")).write_text(code)
        print(f"Sign-in code for {message['To']}: {code}", flush=True)


class Command(BaseCommand):
    help = "Run an SMTP server at EMAIL_URL that prints sign-in codes and forwards nothing."

    def handle(self, *args: Any, **options: Any) -> None:
        INBOX_DIRECTORY.mkdir(parents=True, exist_ok=True)
        Controller(CodePrinter(), hostname=settings.EMAIL_HOST, port=settings.EMAIL_PORT).start()
        threading.Event().wait()
