"""Creates and drops the database that DATABASE_URL names."""

import psycopg
from django.db import connection
from psycopg import sql


def connect_to_cluster() -> psycopg.Connection[tuple[object, ...]]:
    parameters = connection.get_connection_params()
    parameters["dbname"] = "postgres"
    return psycopg.connect(**parameters, autocommit=True)


def create_database_if_absent() -> None:
    name = connection.settings_dict["NAME"]
    with connect_to_cluster() as cluster:
        if not cluster.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            cluster.execute(sql.SQL("CREATE DATABASE {} ENCODING UTF8 TEMPLATE template0").format(sql.Identifier(name)))


def drop_database() -> None:
    name = connection.settings_dict["NAME"]
    with connect_to_cluster() as cluster:
        cluster.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))
