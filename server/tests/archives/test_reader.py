"""An untyped error would fail the whole job instead of one entry."""

import json
from datetime import UTC, datetime

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dogear.archives.container import open_container
from dogear.archives.errors import EntryFailedError, JobFailedError
from dogear.archives.formats.mela import MelaRecipe
from dogear.archives.formats.paprika import PaprikaRecipe
from dogear.archives.reader import create_reader, get_display_name

NOW = datetime(2027, 1, 1, tzinfo=UTC)
PROPERTY_SETTINGS = settings(
    derandomize=True, deadline=None, max_examples=200, suppress_health_check=list(HealthCheck)
)
FIELD_NAMES = [
    field.alias or name
    for model in (PaprikaRecipe, MelaRecipe)
    for name, field in model.model_fields.items()
]
TEXTS = st.text(st.characters() | st.sampled_from("#*:[]()\n 1/h\ud83d")) | st.sampled_from(
    ["http://[", "https://xn--/", "www.\0", "9999-12-31 23:59", "1e400", "½ h"]
)
VALUES = TEXTS | st.none() | st.floats() | st.integers() | st.lists(TEXTS | st.none(), max_size=3)


def read_titles(path, content):
    """Return the title of each recipe, or the name of its entry, or the job's error."""
    path.write_bytes(content)
    try:
        with open_container(path) as container:
            reader = create_reader(container, NOW)
            return [read_title(reader, index) for index in range(len(reader.entries))]
    except JobFailedError as error:
        return [error.reason]


def read_title(reader, index):
    try:
        return reader.read_recipe(index, NOW).bundle.recipe.title
    except EntryFailedError:
        return get_display_name(reader.entries[index])


@PROPERTY_SETTINGS
@given(document=st.dictionaries(st.sampled_from(FIELD_NAMES), VALUES, max_size=6))
def test_any_field_value_gives_a_recipe_or_a_named_failure(tmp_path, build_zip, document):
    [title] = read_titles(tmp_path / "upload", build_zip({"Dal.melarecipe": json.dumps(document)}))
    assert title


def test_any_corrupt_byte_gives_a_recipe_or_a_named_failure(tmp_path, build_paprika_archive):
    archive = build_paprika_archive("Dal")
    for offset in range(len(archive)):
        for byte in (b"\x00", b"\x01", b"\xff"):
            content = archive[:offset] + byte + archive[offset + 1 :]
            [title] = read_titles(tmp_path / "upload", content)
            assert title
