import json
from typing import Any

from django.core.management.base import BaseCommand

from geeran.accounts.models import User
from geeran.accounts.sessions import start_session


class Command(BaseCommand):
    help = "Start a session for every account and print the tokens by e-mail address, as JSON."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(json.dumps({user.email: start_session(user=user) for user in User.objects.all()}))
