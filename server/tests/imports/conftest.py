import asyncio
import json
from uuid import uuid4

import httpx
import pytest

from dev.sample_sites.transport import SampleSitesTransport
from dev.settings import DevSettings
from dogear.concurrency_limits import ConcurrencyLimits
from dogear.imports.context import ImportContext
from dogear.imports.importer import run_import
from dogear.imports.schemas import ImportRequest


@pytest.fixture
def responses():
    """Maps a URL to its response, or to an async function that returns one."""
    return {}


@pytest.fixture
def http_transport(responses):
    """Serves `responses`, then the sample sites."""
    sample_sites = SampleSitesTransport(DevSettings(_env_file=None, sample_sites_only=True))

    async def handle_request(request):
        response = responses.get(str(request.url))
        if response is None:
            return await sample_sites.handle_async_request(request)
        return await response(request) if callable(response) else response

    return httpx.MockTransport(handle_request)


@pytest.fixture
def import_source(http_transport, media_directory):
    """Runs an import with its parsers in threads, which start faster than processes."""

    def run(transport=http_transport, **body):
        context = ImportContext(
            transport, asyncio.to_thread, ConcurrencyLimits(), media_directory, uuid4()
        )
        return asyncio.run(run_import(context, ImportRequest(**body)))

    return run


@pytest.fixture
def render_page():
    def render(**properties):
        markup = {
            "@context": "https://schema.org",
            "@type": "Recipe",
            "name": "Bean Stew",
            "recipeIngredient": ["1 can beans", "1 onion"],
            "recipeInstructions": ["Simmer everything."],
            **properties,
        }
        return (
            f'<script type="application/ld+json">{json.dumps(markup, ensure_ascii=False)}</script>'
        )

    return render
