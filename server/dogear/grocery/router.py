from fastapi import APIRouter, Depends, Request
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles

from dogear.auth.dependencies import CurrentUser
from dogear.database import DatabaseSession, SessionFactory
from dogear.dependencies import AppSettings
from dogear.grocery.page import render_list_page, render_missing_page
from dogear.grocery.schemas import GroceryListLink, GroceryListRequest
from dogear.grocery.service import create_list, find_list
from dogear.rate_limits import RateLimit, enforce_rate_limit

router = APIRouter(prefix="/grocery", tags=["grocery"])

# Mounted at /grocery/static, where the page's relative links point.
static_files = StaticFiles(packages=[("dogear.grocery", "static")])


def limit_request_rate(
    user: CurrentUser, settings: AppSettings, session_factory: SessionFactory
) -> None:
    limit = RateLimit("grocery lists", settings.grocery_lists_per_minute)
    enforce_rate_limit(session_factory, limit, str(user.id))


@router.post("", dependencies=[Depends(limit_request_rate)])
def create_grocery_list(
    body: GroceryListRequest, request: Request, user: CurrentUser, session: DatabaseSession
) -> GroceryListLink:
    """Store a list for 30 days. Anyone who has the returned URL can read it."""
    grocery_list = create_list(session, user.id, body)
    return GroceryListLink(url=str(request.url_for("get_grocery_page", list_id=grocery_list.id)))


@router.get("/{list_id}", include_in_schema=False)
def get_grocery_page(list_id: str, session: DatabaseSession) -> HTMLResponse:
    grocery_list = find_list(session, list_id)
    return render_list_page(grocery_list) if grocery_list else render_missing_page()
