"""The bodies of `GET /sync` and `POST /sync`, and the WebSocket's first message."""

from collections.abc import Iterable
from typing import Any, Literal, Self
from uuid import UUID

from pydantic import (
    AwareDatetime,
    Field,
    ModelWrapValidatorHandler,
    PrivateAttr,
    ValidationError,
    model_validator,
)
from pydantic.alias_generators import to_camel, to_snake

from dogear.schemas import Schema, contains_unstorable_text
from dogear.sync import records
from dogear.sync.fields import RecordType
from dogear.sync.records import KEY_SEPARATOR, RECORD_CLASSES, SyncedRecord
from dogear.sync.store import group_by_class

MAX_PUSH_RECORDS = 2_000

PushStatus = Literal["accepted", "superseded", "purged", "refused"]


class RecordLists(Schema):
    recipes: list[records.RecipeRecord] = []
    ingredients: list[records.IngredientRecord] = []
    steps: list[records.StepRecord] = []
    cookbooks: list[records.CookbookRecord] = []
    cookbook_entries: list[records.CookbookEntryRecord] = []
    pending_imports: list[records.PendingImportRecord] = []
    scheduled_recipes: list[records.ScheduledRecipeRecord] = []
    preferences: list[records.PreferenceRecord] = []
    record_conflicts: list[records.ConflictRecord] = []

    @classmethod
    def from_records(cls, synced_records: Iterable[SyncedRecord], **fields: Any) -> Self:
        groups = group_by_class(synced_records)
        lists = {record_class.type_name: group for record_class, group in groups.items()}
        return cls.model_validate({**lists, **fields})

    def get_records(self) -> list[SyncedRecord]:
        return [
            record
            for record_class in RECORD_CLASSES
            for record in getattr(self, to_snake(record_class.type_name))
        ]


class RecordReference(Schema):
    record_type: RecordType
    record_key: str = Field(description="The id, or `cookbookId:recipeId` for a cookbook entry.")


class PullResponse(RecordLists):
    tombstones: list[RecordReference] = Field(description="The records that were purged.")
    pulled_at: AwareDatetime = Field(description="The `since` of the next request.")
    has_more: bool
    total_count: int | None = Field(
        description="The number of records in all pages. Null unless `since` is absent."
    )
    is_since_unknown: bool = Field(
        description="`since` names no stored write, as after a restore from an older backup."
    )


class PushResult(RecordReference):
    status: PushStatus = Field(
        description=(
            "`superseded`: a newer version is stored. `purged`: the record's recipe was purged. "
            "`refused`: the record is invalid, as `error` describes."
        )
    )
    error: str | None = None


class PushResponse(Schema):
    results: list[PushResult]
    stored: RecordLists = Field(description="The stored version of each record that differs.")
    missing_image_urls: list[str] = Field(
        description="The images that pushed records refer to and the server does not have."
    )


class PushRequest(RecordLists):
    """At most 2,000 records. An invalid record is refused in its own result."""

    device_id: UUID | None = Field(
        default=None,
        description="Lets the server tell this device's earlier pushes from another device's.",
    )
    _refusals: list[PushResult] = PrivateAttr()

    def get_refusals(self) -> list[PushResult]:
        """Return the results of the records that failed validation and are not in the lists."""
        return self._refusals

    @model_validator(mode="wrap")
    @classmethod
    def validate_each_record(cls, body: Any, handler: ModelWrapValidatorHandler[Self]) -> Self:
        if not isinstance(body, dict):
            raise ValueError("must be a JSON object")
        items = [
            (record_class, item)
            for record_class in RECORD_CLASSES
            for item in get_list(body, record_class.type_name)
        ]
        if len(items) > MAX_PUSH_RECORDS:
            raise ValueError(f"must hold at most {MAX_PUSH_RECORDS} records, not {len(items)}")

        lists: dict[str, list[SyncedRecord]] = {}
        refusals = []
        for record_class, item in items:
            try:
                record = record_class.model_validate(item)
            except ValidationError as error:
                refusals.append(create_refusal(record_class, item, error))
            else:
                lists.setdefault(record_class.type_name, []).append(record)
        request = handler({**lists, "deviceId": body.get("deviceId")})
        request._refusals = refusals
        return request


def get_list(body: dict[str, Any], name: str) -> list[Any]:
    items = body.get(name, [])
    if not isinstance(items, list):
        raise ValueError(f"{name} must be a list")
    return items


def create_refusal(
    record_class: type[SyncedRecord], item: Any, error: ValidationError
) -> PushResult:
    fields = item if isinstance(item, dict) else {}
    key = KEY_SEPARATOR.join(
        str(fields.get(to_camel(name), "")) for name in record_class.key_fields
    )
    detail = error.errors()[0]
    field_name = detail["loc"][0] if detail["loc"] else "record"
    return PushResult(
        record_type=record_class.type_name,
        record_key="" if contains_unstorable_text(key) else key,
        status="refused",
        error=f"{field_name}: {detail['msg']}",
    )


class SocketCredentials(Schema):
    token: str
