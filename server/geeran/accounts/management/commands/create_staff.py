from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from geeran.accounts.models import Role
from geeran.accounts.serializers import CreateEmployeeSerializer
from geeran.accounts.services import create_employee
from geeran.common.errors import RefusalError


class Command(BaseCommand):
    help = "Create a staff account, which signs in with a code sent to --email."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--email", required=True)
        parser.add_argument("--full-name", required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        data = {"email": options["email"], "fullName": options["full_name"], "role": Role.STAFF}
        serializer = CreateEmployeeSerializer(data=data)
        if not serializer.is_valid():
            raise CommandError(" ".join(f"{field}: {errors[0]}" for field, errors in serializer.errors.items()))
        try:
            user = create_employee(**serializer.validated_data)
        except RefusalError as error:
            raise CommandError(error.reason.message) from error
        self.stdout.write(f"Created the staff account {user.email}.")
