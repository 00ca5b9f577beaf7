from typing import Annotated

from fastapi import APIRouter, Depends, Request

from dogear.auth.dependencies import CurrentUser
from dogear.concurrency_limits import AppConcurrencyLimits
from dogear.database import SessionFactory
from dogear.dependencies import AppSettings, HttpTransport
from dogear.imports.context import ImportContext, ParserRunner
from dogear.imports.importer import run_import
from dogear.imports.schemas import ImportRequest, ImportResult
from dogear.rate_limits import RateLimit, enforce_rate_limit

router = APIRouter(tags=["imports"])


async def get_parser_runner(request: Request) -> ParserRunner:
    run_parser: ParserRunner = request.app.state.run_parser
    return run_parser


def limit_import_rate(
    user: CurrentUser, session_factory: SessionFactory, settings: AppSettings
) -> None:
    limit = RateLimit("imports", settings.imports_per_minute)
    enforce_rate_limit(session_factory, limit, str(user.id))


@router.post("/import", dependencies=[Depends(limit_import_rate)])
async def import_recipe(
    body: ImportRequest,
    user: CurrentUser,
    settings: AppSettings,
    transport: HttpTransport,
    run_parser: Annotated[ParserRunner, Depends(get_parser_runner)],
    concurrency_limits: AppConcurrencyLimits,
) -> ImportResult:
    """Read a recipe from a link, a page or pasted text. A failed import has status 200."""
    context = ImportContext(
        transport, run_parser, concurrency_limits, settings.media_directory, user.id
    )
    return await run_import(context, body)
