"""A TCP proxy that makes PostgreSQL appear to restart, without stopping the real server."""

import asyncio
from contextlib import contextmanager, suppress

from anyio.from_thread import start_blocking_portal

from scripts.server_process import find_free_port


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65_536):
            writer.write(chunk)
    writer.close()


class DatabaseProxy:
    def __init__(self, portal, database_url, connection_info):
        self._portal = portal
        self._upstream = (connection_info.host, connection_info.port)
        self._writers = []
        self.database_url = database_url.difference_update_query(["host", "port"]).set(
            host="127.0.0.1", port=find_free_port()
        )

    def start(self):
        self._server = self._portal.call(
            asyncio.start_server, self._forward_connection, "127.0.0.1", self.database_url.port
        )

    def stop(self):
        """Close every connection and refuse new ones."""
        self._portal.call(self._close_sockets)

    def _close_sockets(self):
        self._server.close()
        for writer in self._writers:
            writer.close()

    async def _forward_connection(self, client_reader, client_writer):
        self._writers.append(client_writer)
        host, port = self._upstream
        if host.startswith("/"):
            reader, writer = await asyncio.open_unix_connection(f"{host}/.s.PGSQL.{port}")
        else:
            reader, writer = await asyncio.open_connection(host, port)
        self._writers.append(writer)
        await asyncio.gather(copy_stream(client_reader, writer), copy_stream(reader, client_writer))


@contextmanager
def run_database_proxy(database_url, connection_info):
    with start_blocking_portal() as portal:
        proxy = DatabaseProxy(portal, database_url, connection_info)
        proxy.start()
        try:
            yield proxy
        finally:
            proxy.stop()
