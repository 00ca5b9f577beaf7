from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol
from uuid import UUID

import httpx

from dogear.concurrency_limits import ConcurrencyLimits
from dogear.imports.extracted_recipe import ExtractedRecipe


class ParserRunner(Protocol):
    """Runs a parser off the event loop."""

    async def __call__(self, parser: Callable[[], ExtractedRecipe], /) -> ExtractedRecipe: ...


@dataclass(frozen=True)
class ImportContext:
    transport: httpx.AsyncBaseTransport
    run_parser: ParserRunner
    concurrency_limits: ConcurrencyLimits
    media_directory: Path
    user_id: UUID
