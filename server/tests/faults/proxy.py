"""A loopback TCP proxy that can stop or freeze, so that a test never touches the real PostgreSQL or Redis."""

import socket
import threading
from contextlib import suppress
from urllib.parse import urlsplit

import psycopg

from tests.stack import HOST, find_free_port


class FaultProxy:
    def __init__(self, family, address):
        self.family, self.address = family, address
        self.port = find_free_port()
        self.is_forwarding = threading.Event()
        self.is_listening = False
        self.sockets = []

    def __enter__(self):
        self.resume()
        return self

    def __exit__(self, *exception):
        self.stop()

    def resume(self):
        self.is_forwarding.set()
        if not self.is_listening:
            self.is_listening = True
            listener = socket.create_server((HOST, self.port))
            self.sockets.insert(0, listener)
            threading.Thread(target=self.accept_clients, args=[listener], daemon=True).start()

    def freeze(self):
        """Keep accepting connections, and forward nothing."""
        self.is_forwarding.clear()

    def stop(self):
        """Refuse new connections, and drop the open ones."""
        self.is_listening = False
        while self.sockets:
            open_socket = self.sockets.pop(0)
            with suppress(OSError):
                open_socket.shutdown(socket.SHUT_RDWR)
            open_socket.close()

    def accept_clients(self, listener):
        with suppress(OSError):
            while True:
                client, upstream = listener.accept()[0], socket.socket(self.family)
                upstream.connect(self.address)
                self.sockets += [client, upstream]
                for pair in [(client, upstream), (upstream, client)]:
                    threading.Thread(target=self.forward_bytes, args=pair, daemon=True).start()

    def forward_bytes(self, source, destination):
        with suppress(OSError):
            while data := source.recv(65536):
                self.is_forwarding.wait()
                destination.sendall(data)
            destination.shutdown(socket.SHUT_RDWR)

    def rewrite_url(self, url):
        parts = urlsplit(url)
        credentials, separator, _ = parts.netloc.rpartition("@")
        return f"{parts.scheme}://{credentials}{separator}{HOST}:{self.port}{parts.path}"


def create_redis_proxy(redis_url):
    url = urlsplit(redis_url)
    return FaultProxy(socket.AF_INET, (url.hostname, url.port or 6379))


def create_database_proxy(database_url):
    with psycopg.connect(database_url) as connection:
        host, port = connection.info.host, connection.info.port
    if host.startswith("/"):
        return FaultProxy(socket.AF_UNIX, f"{host}/.s.PGSQL.{port}")
    return FaultProxy(socket.AF_INET, (host, port))
