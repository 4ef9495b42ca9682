"""Generates and hashes tokens and codes."""

import hashlib
import secrets

TOKEN_BYTE_COUNT = 32
CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
# Crockford base32 decodes I and L as 1 and O as 0, and ignores hyphens.
CROCKFORD_TRANSLATION = str.maketrans("ILO", "110", "-")


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CROCKFORD_ALPHABET) for _ in range(length))


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def hash_code(code: str) -> bytes:
    """Hash the canonical form of `code`, so that every accepted spelling has the same hash."""
    return hash_token("".join(code.split()).upper().translate(CROCKFORD_TRANSLATION))
