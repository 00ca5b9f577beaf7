import asyncio

import httpx
import pytest
from joserfc.jwk import KeySet, OctKey

from dogear.auth import identity_keys
from dogear.auth.errors import IdentityProviderUnavailableError
from dogear.auth.identity_keys import (
    MAX_KEY_AGE_SECONDS,
    MIN_FETCH_INTERVAL_SECONDS,
    IdentityKeyCache,
    IdentityProvider,
)


class FakeProvider:
    def __init__(self):
        self.key_id = "first"
        self.is_reachable = True
        self.fetch_count = 0
        self.now = 0

    async def fetch_keys(self, provider):
        self.fetch_count += 1
        if not self.is_reachable:
            raise httpx.ConnectError("unreachable")
        return KeySet([OctKey.generate_key(parameters={"kid": self.key_id})])


@pytest.fixture
def provider(monkeypatch):
    provider = FakeProvider()
    monkeypatch.setattr(identity_keys, "monotonic", lambda: provider.now)
    return provider


@pytest.fixture
def cache(provider):
    return IdentityKeyCache(provider.fetch_keys)


def get_key_ids(cache, key_id):
    return [key.kid for key in asyncio.run(cache.get_key_set(IdentityProvider.APPLE, key_id))]


def test_known_key_is_fetched_once(cache, provider):
    get_key_ids(cache, "first")
    provider.now += MAX_KEY_AGE_SECONDS - 1
    get_key_ids(cache, "first")

    assert provider.fetch_count == 1


def test_rotated_key_is_fetched_when_a_token_names_it(cache, provider):
    get_key_ids(cache, "first")
    provider.key_id = "second"
    provider.now += MIN_FETCH_INTERVAL_SECONDS

    assert get_key_ids(cache, "second") == ["second"]


def test_withdrawn_key_is_dropped_when_the_cache_expires(cache, provider):
    get_key_ids(cache, "first")
    provider.key_id = "second"
    provider.now += MAX_KEY_AGE_SECONDS

    assert get_key_ids(cache, "first") == ["second"]


def test_fetches_for_unknown_keys_are_throttled(cache, provider):
    for key_id in ["a", "b", "c"]:
        get_key_ids(cache, key_id)

    assert provider.fetch_count == 1


def test_last_keys_are_used_while_the_provider_is_unreachable(cache, provider):
    get_key_ids(cache, "first")
    provider.is_reachable = False
    provider.now += MAX_KEY_AGE_SECONDS

    assert get_key_ids(cache, "first") == ["first"]


def test_unreachable_provider_without_cached_keys_raises(cache, provider):
    provider.is_reachable = False

    with pytest.raises(IdentityProviderUnavailableError):
        get_key_ids(cache, "first")
