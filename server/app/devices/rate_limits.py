"""Fixed-window rate limits per client address, counted in PostgreSQL for all workers."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address

from sqlalchemy import Connection, func, update
from sqlalchemy.dialects.postgresql import insert

from app.devices.models import rate_limit_counters as counters
from app.errors import RateLimitError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    action: str
    max_attempt_count: int
    window: timedelta


def normalize_client_address(client_address: str) -> str:
    """Reduce an IPv6 address to its /64 network, all of which belongs to one subscriber."""
    try:
        address = ip_address(client_address)
    except ValueError:
        return client_address
    if not isinstance(address, IPv6Address):
        return str(address)
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def hash_client_address(client_address: str) -> bytes:
    return hashlib.sha256(normalize_client_address(client_address).encode()).digest()


def consume_attempt(connection: Connection, limit: RateLimit, client_address: str) -> None:
    """Count one attempt, or raise `RateLimitError`.

    The counter's row stays locked until commit, so concurrent attempts cannot exceed `limit`.
    """
    counter = connection.execute(
        insert(counters)
        .values(
            action=limit.action,
            client_hash=hash_client_address(client_address),
            attempt_count=1,
            expires_at=func.now() + limit.window,
        )
        .on_conflict_do_update(
            constraint=counters.primary_key, set_={"attempt_count": counters.c.attempt_count + 1}
        )
        .returning(
            counters.c.attempt_count,
            (counters.c.expires_at - func.clock_timestamp()).label("remaining_time"),
        )
    ).one()
    if counter.attempt_count > limit.max_attempt_count:
        raise RateLimitError(max(1, math.ceil(counter.remaining_time.total_seconds())))


def refund_attempt(connection: Connection, limit: RateLimit, client_address: str) -> None:
    connection.execute(
        update(counters)
        .where(
            counters.c.action == limit.action,
            counters.c.client_hash == hash_client_address(client_address),
        )
        .values(attempt_count=counters.c.attempt_count - 1)
    )
