import json
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from geeran.accounts.models import User
from geeran.accounts.sessions import start_session


class Command(BaseCommand):
    help = "Start a session for the account of each given address, and print the tokens by e-mail address, as JSON."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("emails", nargs="+")

    def handle(self, *args: Any, **options: Any) -> None:
        users = User.objects.filter(email__in=options["emails"])
        self.stdout.write(json.dumps({user.email: start_session(user=user) for user in users}))
