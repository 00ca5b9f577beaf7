"""Limits of an import's input. Those of its result are in draft.py."""

IMPORT_TIMEOUT_SECONDS = 18  # A busy server's response still arrives within 20 s.
MAX_PAGE_BYTES = 10 * 1024 * 1024
MAX_REDIRECTS = 5
MAX_TEXT_LENGTH = 50_000
MAX_URL_LENGTH = 2_048
