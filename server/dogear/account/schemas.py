from datetime import datetime
from uuid import UUID

from dogear.schemas import Schema


class Account(Schema):
    id: UUID
    email: str
    created_at: datetime
