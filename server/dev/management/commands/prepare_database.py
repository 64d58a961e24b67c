from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser

from dev.database import create_database_if_absent
from dev.seeds import seed_sample_compound
from dev.seeds.large_compound import seed_large_compound
from geeran.accounts.models import User


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create the database if it is absent, migrate it, and seed it once."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--scale", type=int, default=0, help="Grow the sample to a multiple of the usual compound.")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            create_database_if_absent()
        except psycopg.Error as error:
            cause = str(error).splitlines()[0]
            raise CommandError(f"PostgreSQL is not usable. Start it or set DATABASE_URL. ({cause})") from error
        try:
            redis.Redis.from_url(settings.REDIS_URL, socket_timeout=2).ping()
        except redis.RedisError as error:
            raise CommandError("Redis is not reachable. Start it or set REDIS_URL.") from error
        call_command("migrate", verbosity=0)
        if User.objects.exists():
            return
        if options["scale"]:
            seed_large_compound(options["scale"])
        else:
            seed_sample_compound()
