"""Limits of an imported archive. The size of the upload is limited in body_limit.py."""

from dogear.body_limit import GB, MB

MAX_EXPANDED_BYTES = 8 * GB
MAX_ENTRY_COUNT = 50_000
MAX_ENTRY_BYTES = 64 * MB
# zipfile parses the whole central directory before the entries can be counted.
MAX_CENTRAL_DIRECTORY_BYTES = 12 * MB
MAX_TEXT_FIELD_LENGTH = 500_000
# Opening brackets and commas. Parsing 64 MB of `[],` would take 1.4 GB.
MAX_JSON_DELIMITER_COUNT = 1_000_000
MAX_CATEGORIES_PER_RECIPE = 100
