from typing import Annotated

from fastapi import APIRouter, Depends, Query

from dogear.auth.dependencies import CurrentUser
from dogear.concurrency_limits import limit_concurrent_estimates
from dogear.database import SessionFactory
from dogear.dependencies import AppSettings
from dogear.nutrition import search, service
from dogear.nutrition.schemas import FoodSearchResults, NutritionEstimate, NutritionRequest
from dogear.rate_limits import RateLimit, enforce_rate_limit

MAX_QUERY_LENGTH = 100


def limit_request_rate(
    user: CurrentUser, settings: AppSettings, session_factory: SessionFactory
) -> None:
    limit = RateLimit("nutrition requests", settings.nutrition_requests_per_minute)
    enforce_rate_limit(session_factory, limit, str(user.id))


router = APIRouter(
    prefix="/nutrition",
    tags=["nutrition"],
    dependencies=[
        Depends(limit_request_rate),
        Depends(limit_concurrent_estimates, scope="function"),
    ],
)


@router.post("")
def estimate_nutrition(request: NutritionRequest) -> NutritionEstimate:
    """Estimate the whole recipe. `ingredients` in the response follow the request's order."""
    return service.estimate_recipe(request.ingredients)


@router.get("/foods")
def search_foods(query: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)]) -> FoodSearchResults:
    return FoodSearchResults(foods=list(map(service.summarize_food, search.search_foods(query))))
