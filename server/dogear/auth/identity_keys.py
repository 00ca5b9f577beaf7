"""The public keys with which Apple and Google sign identity tokens."""

import asyncio
import logging
import math
from collections import defaultdict
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from enum import StrEnum
from time import monotonic

import httpx
from joserfc.errors import JoseError
from joserfc.jwk import KeySet

from dogear.auth.errors import IdentityProviderUnavailableError

logger = logging.getLogger(__name__)


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


IdentityKeySource = Callable[[IdentityProvider], Awaitable[KeySet]]

KEY_SET_URLS = {
    IdentityProvider.APPLE: "https://appleid.apple.com/auth/keys",
    IdentityProvider.GOOGLE: "https://www.googleapis.com/oauth2/v3/certs",
}
MAX_KEY_AGE_SECONDS = 3600
MIN_FETCH_INTERVAL_SECONDS = 10


async def fetch_identity_keys(provider: IdentityProvider) -> KeySet:
    async with httpx.AsyncClient() as client:
        response = await client.get(KEY_SET_URLS[provider])
    return KeySet.import_key_set(response.raise_for_status().json())


@dataclass
class CacheEntry:
    key_set: KeySet | None = None
    expires_at: float = -math.inf
    next_fetch_at: float = -math.inf
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)

    def has_current_key(self, key_id: str | None) -> bool:
        if self.key_set is None or monotonic() >= self.expires_at:
            return False
        return any(key.kid == key_id for key in self.key_set)


class IdentityKeyCache:
    """Refetches keys when they expire or a token names an unknown one, as after a rotation.

    Fetches are throttled, since anyone can send an unknown key id. While a provider is
    unreachable, its last keys stay in use.
    """

    def __init__(self, source: IdentityKeySource) -> None:
        self._source = source
        self._entries: defaultdict[IdentityProvider, CacheEntry] = defaultdict(CacheEntry)

    async def get_key_set(self, provider: IdentityProvider, key_id: str | None) -> KeySet:
        entry = self._entries[provider]
        if not entry.has_current_key(key_id):
            async with entry.lock:
                if monotonic() >= entry.next_fetch_at:
                    await self._refresh_entry(provider, entry)
        if entry.key_set is None:
            raise IdentityProviderUnavailableError(f"The keys of {provider} could not be fetched.")
        return entry.key_set

    async def _refresh_entry(self, provider: IdentityProvider, entry: CacheEntry) -> None:
        try:
            entry.key_set = await self._source(provider)
            entry.expires_at = monotonic() + MAX_KEY_AGE_SECONDS
        except (httpx.HTTPError, JoseError, ValueError) as error:
            logger.error("Fetching the keys of %s failed: %r", provider, error)
        entry.next_fetch_at = monotonic() + MIN_FETCH_INTERVAL_SECONDS
