from typing import Any

from django.core.management.base import BaseCommand

from dev.database import drop_database


class Command(BaseCommand):
    help = "Drop the database that DATABASE_URL names."

    def handle(self, *args: Any, **options: Any) -> None:
        drop_database()
