"""Detects the format of an archive and reads its recipes one at a time."""

import base64
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from uuid import UUID
from zipfile import ZipInfo

from dogear.archives.bundle import RecipeBundle
from dogear.archives.container import Container, convert_decoding_errors, decode_entry_name
from dogear.archives.errors import EntryFailedError, JobFailedError
from dogear.archives.formats import dogear
from dogear.archives.formats.foreign import create_bundle
from dogear.archives.formats.mela import parse_mela_recipe
from dogear.archives.formats.paprika import parse_paprika_recipe
from dogear.imports.draft import MAX_TITLE_LENGTH, clean_line, shorten
from dogear.sync.records import CookbookRecord

RECIPE_SUFFIXES = (".paprikarecipe", ".melarecipe")
ARCHIVE_SUFFIXES = (".paprikarecipes", ".melarecipes", ".zip")

# Returns the bytes of a photo, or raises EntryFailedError.
PhotoLoader = Callable[[], bytes]


@dataclass(frozen=True)
class Membership:
    # Created unless the user has a cookbook of that name. Its id is not used.
    cookbook: CookbookRecord
    cover_loaders: list[PhotoLoader]
    # Orders the recipes that one archive adds to the cookbook.
    index: int


@dataclass(frozen=True)
class ArchivedRecipe:
    # The recipe's id is the same in every import of it.
    bundle: RecipeBundle
    photo_loaders: list[PhotoLoader]
    memberships: list[Membership]


class ForeignReader:
    """Reads Paprika's and Mela's files."""

    def __init__(self, container: Container, entries: list[ZipInfo | None]) -> None:
        self.container = container
        self.entries = entries
        # Not known before the entries are read.
        self.recipe_ids: set[UUID] = set()
        self.empty_cookbooks: list[Membership] = []

    def read_recipe(self, index: int, now: datetime) -> ArchivedRecipe:
        entry = self.entries[index]
        if entry and has_suffix(entry, ARCHIVE_SUFFIXES):
            raise EntryFailedError("nested_archive")
        document = self.container.read_document(entry)
        is_paprika = "name" in document or "directions" in document
        with convert_decoding_errors():
            foreign = (parse_paprika_recipe if is_paprika else parse_mela_recipe)(document)
            bundle = create_bundle(foreign, now)
        cookbooks = [
            CookbookRecord(id=bundle.recipe.id, name=name, created_at=now, updated_at=now)
            for name in foreign.list_cookbook_names()
        ]
        return ArchivedRecipe(
            bundle,
            [partial(decode_photo, photo) for photo in foreign.photos if photo],
            [Membership(cookbook, [], index) for cookbook in cookbooks],
        )


class DogearReader:
    """Reads our own export, whose manifest is in the directory `root`."""

    def __init__(self, container: Container, root: str, manifest: dogear.Manifest) -> None:
        self.container = container
        self.entries_by_name = {
            entry.filename.removeprefix(root): entry
            for entry in container.list_entries()
            if entry.filename.startswith(root)
        }
        self.entries: list[ZipInfo | None] = [
            entry
            for name, entry in self.entries_by_name.items()
            if name.startswith(f"{dogear.RECIPE_DIRECTORY}/") and name.endswith(".json")
        ]
        self.recipe_ids = dogear.parse_recipe_ids(self.entries_by_name)
        self.empty_cookbooks: list[Membership] = []
        self.memberships: defaultdict[UUID, list[Membership]] = defaultdict(list)
        for archived in manifest.cookbooks:
            cover_loaders = self.list_photo_loaders(archived.cookbook.cover_url)
            if not archived.recipe_ids:
                self.empty_cookbooks.append(Membership(archived.cookbook, cover_loaders, 0))
            for index, recipe_id in enumerate(archived.recipe_ids):
                self.memberships[recipe_id].append(
                    Membership(archived.cookbook, cover_loaders, index)
                )

    def read_recipe(self, index: int, now: datetime) -> ArchivedRecipe:
        document = self.container.read_document(self.entries[index])
        with convert_decoding_errors():
            bundle = RecipeBundle.model_validate(document.get(dogear.BUNDLE_KEY))
        photo_loaders = self.list_photo_loaders(bundle.recipe.image_url)
        return ArchivedRecipe(bundle, photo_loaders, self.memberships[bundle.recipe.id])

    def list_photo_loaders(self, image_url: str | None) -> list[PhotoLoader]:
        image_id = dogear.parse_image_id(image_url)
        return [partial(self.read_photo, image_id)] if image_id else []

    def read_photo(self, image_id: UUID) -> bytes:
        entry = self.entries_by_name.get(dogear.format_photo_name(image_id))
        if entry is None:
            raise EntryFailedError("invalid_photo")
        return self.container.read_bytes(entry)


ArchiveReader = ForeignReader | DogearReader


def create_reader(container: Container, now: datetime) -> ArchiveReader:
    """Raises JobFailedError if `container` is in none of the formats."""
    if container.zip_file is None:
        return create_single_file_reader(container, now)
    entries = container.list_entries()
    archive_entries = select_by_suffix(entries, ARCHIVE_SUFFIXES)
    if recipe_entries := select_by_suffix(entries, RECIPE_SUFFIXES):
        # Each nested archive fails by name, so that its recipes are not omitted silently.
        return ForeignReader(container, [*recipe_entries, *archive_entries])
    if manifest_entries := select_by_suffix(entries, (dogear.MANIFEST_NAME,)):
        return create_dogear_reader(container, manifest_entries[0])
    raise JobFailedError("nested_archive" if archive_entries else "unsupported_format")


def has_suffix(entry: ZipInfo, suffixes: tuple[str, ...]) -> bool:
    return entry.filename.lower().endswith(suffixes)


def select_by_suffix(entries: list[ZipInfo], suffixes: tuple[str, ...]) -> list[ZipInfo]:
    return [entry for entry in entries if has_suffix(entry, suffixes)]


def create_single_file_reader(container: Container, now: datetime) -> ForeignReader:
    reader = ForeignReader(container, [None])
    try:
        bundle = reader.read_recipe(0, now).bundle
    except EntryFailedError as error:
        raise JobFailedError("unsupported_format") from error
    # Any JSON object with a `name` or a `title` would otherwise be accepted as a recipe.
    if not bundle.ingredients and not bundle.steps:
        raise JobFailedError("unsupported_format")
    return reader


def create_dogear_reader(container: Container, manifest_entry: ZipInfo) -> DogearReader:
    try:
        document = container.read_document(manifest_entry)
        if document.get("format") != "dogear":
            raise JobFailedError("unsupported_format")
        if document.get("version") != dogear.FORMAT_VERSION:
            raise JobFailedError("unsupported_version")
        manifest = dogear.Manifest.model_validate(document)
    except (EntryFailedError, ValueError) as error:
        raise JobFailedError("corrupt_archive") from error
    return DogearReader(container, manifest_entry.filename[: -len(dogear.MANIFEST_NAME)], manifest)


def decode_photo(text: str) -> bytes:
    with convert_decoding_errors():
        # A data URI has its media type before a comma.
        return base64.b64decode(text.rpartition(",")[2])


def get_display_name(entry: ZipInfo | None) -> str:
    """Return the file name of `entry` without its extension, which is the recipe's title."""
    file_name = decode_entry_name(entry).rpartition("/")[2] if entry else ""
    return shorten(clean_line(file_name.rpartition(".")[0]), MAX_TITLE_LENGTH) or "Untitled recipe"
