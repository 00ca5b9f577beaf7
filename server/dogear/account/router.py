from fastapi import APIRouter

from dogear.account import service
from dogear.account.models import User
from dogear.account.schemas import Account
from dogear.auth.dependencies import CurrentUser
from dogear.database import DatabaseSession

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(user: CurrentUser, session: DatabaseSession) -> Account:
    return Account.model_validate(session.get_one(User, user.id))


@router.delete("", status_code=204)
def delete_account(user: CurrentUser, session: DatabaseSession) -> None:
    """Revoke every session and schedule the erasure of the user's rows and files."""
    service.request_deletion(session, user.id)
