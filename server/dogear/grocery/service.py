import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.orm import Session

from dogear.account.models import AccountDeletion
from dogear.grocery.aisles import find_aisle
from dogear.grocery.models import GroceryList
from dogear.grocery.schemas import GroceryListRequest, StoredGroceryItem

LIST_LIFETIME = timedelta(days=30)
LIST_ID_BYTES = 24


def create_list(session: Session, user_id: UUID, request: GroceryListRequest) -> GroceryList:
    items = [
        StoredGroceryItem(
            text=item.text, recipe_titles=item.recipe_titles, aisle=find_aisle(item.text)
        )
        for item in request.items
    ]
    grocery_list = GroceryList(
        id=secrets.token_hex(LIST_ID_BYTES),
        user_id=user_id,
        title=request.title,
        items=[item.model_dump(mode="json") for item in items],
        expires_at=datetime.now(UTC) + LIST_LIFETIME,
    )
    session.add(grocery_list)
    return grocery_list


def find_list(session: Session, list_id: str) -> GroceryList | None:
    """Return the list unless it has expired or its account is being erased."""
    if not list_id.isalnum():
        return None
    return session.scalar(
        select(GroceryList).where(
            GroceryList.id == list_id,
            GroceryList.expires_at > func.now(),
            ~exists().where(AccountDeletion.user_id == GroceryList.user_id),
        )
    )


def delete_expired_lists(session: Session) -> None:
    session.execute(delete(GroceryList).where(GroceryList.expires_at <= func.now()))
