"""Event sources and their tokens. Only a token's hash is stored."""

import hashlib
import secrets

from watchpost.sites.models import EventSource, Site

# 16 bytes encode to 22 characters, which fits the 64-character URL limit of some cameras.
SOURCE_TOKEN_BYTES = 16


def hash_source_token(token: str) -> str:
    # A 128-bit random token cannot be guessed, so it needs no salt and no slow hash.
    return hashlib.sha256(token.encode()).hexdigest()


def create_source(*, site: Site, name: str, kind: str) -> tuple[EventSource, str]:
    """Create a source and return it with its plaintext token."""
    source = EventSource(site=site, name=name, kind=kind)
    token = _assign_new_token(source)
    source.save()
    return source, token


def rotate_source_token(source: EventSource) -> str:
    """Invalidate the source's token and return the plaintext of its replacement."""
    token = _assign_new_token(source)
    source.save(update_fields=["token_hash"])
    return token


def find_source_by_token(token: str) -> EventSource | None:
    sources = EventSource.objects.select_related("site")
    return sources.filter(token_hash=hash_source_token(token)).first()


def _assign_new_token(source: EventSource) -> str:
    token = secrets.token_urlsafe(SOURCE_TOKEN_BYTES)
    source.token_hash = hash_source_token(token)
    return token
