"""APNs provider tokens, which Apple requires to be renewed at an age of 20 to 60 minutes."""

import logging
import time
from pathlib import Path
from typing import NamedTuple

import jwt
from django.core.cache import cache
from django.core.exceptions import ImproperlyConfigured
from redis import RedisError

logger = logging.getLogger(__name__)

RENEWAL_AGE_SECONDS = 40 * 60


class ProviderToken(NamedTuple):
    value: str
    issued_at: int

    def is_usable(self, expired_token: str | None) -> bool:
        return self.value != expired_token and time.time() - self.issued_at < RENEWAL_AGE_SECONDS


class ProviderTokenIssuer:
    def __init__(self, *, key_file: str, key_id: str, team_id: str) -> None:
        if not key_id or not team_id:
            raise ImproperlyConfigured("APNS_KEY_FILE requires APNS_KEY_ID and APNS_TEAM_ID")
        self._key_id = key_id
        self._team_id = team_id
        try:
            self._key = jwt.Key.load(Path(key_file).read_bytes(), "ES256")
        except (OSError, ValueError, jwt.InvalidKeyError) as error:
            raise ImproperlyConfigured(
                f"APNS_KEY_FILE={key_file} is not a readable .p8 key: {error}"
            ) from error

    def get_shared_token(self, expired_token: str | None) -> ProviderToken:
        """Return the token that all workers share, or an own one while the cache is down."""
        cache_key = f"push:apns-provider-token:{self._team_id}:{self._key_id}"
        try:
            token: ProviderToken | None = cache.get(cache_key)
            if token is None or not token.is_usable(expired_token):
                token = self._sign_token()
                cache.set(cache_key, token, RENEWAL_AGE_SECONDS)
        except RedisError as error:
            logger.warning("The APNs provider token cannot be shared: %r", error)
            return self._sign_token()
        return token

    def _sign_token(self) -> ProviderToken:
        issued_at = int(time.time())
        claims = {"iss": self._team_id, "iat": issued_at}
        value = jwt.encode(claims, self._key, headers={"kid": self._key_id})
        return ProviderToken(value, issued_at)
