"""Keeps tokens, sign-in codes and recipe text out of the logs of every library in the process."""

import logging
import re
import traceback
from typing import Any

from sqlalchemy.exc import OperationalError

# A query string holds search text, and the path of a grocery list is its secret.
PRIVATE_URL_PART = re.compile(r"(?<=/grocery/)(?!static/).+|\?.*", re.IGNORECASE)

# Their messages describe the machine. Any other message may quote the value that caused it.
PRINTABLE_ERRORS = (OSError, OperationalError)


def describe_error(error: BaseException) -> str:
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    return f"{name}: {error}" if isinstance(error, PRINTABLE_ERRORS) else name


def format_traceback(error: BaseException) -> str:
    """Return the stack frames and description of `error` and of each of its causes."""
    chain: list[BaseException] = []
    current: BaseException | None = error
    while current is not None and current not in chain:
        chain.append(current)
        current = current.__cause__ or current.__context__
    return "\nCaused by ".join(
        f"{describe_error(link)}\n{''.join(traceback.format_tb(link.__traceback__))}".rstrip()
        for link in chain
    )


def create_redacted_record(*args: Any, **kwargs: Any) -> logging.LogRecord:
    record = logging.LogRecord(*args, **kwargs)
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_info, record.exc_text = None, format_traceback(error)
    # Celery puts the repr of a task's exception into the message.
    if record.name == "celery.app.trace" and isinstance(record.args, dict):
        record.args = {**record.args, "exc": "[redacted]"}
    if record.name == "uvicorn.access" and isinstance(record.args, tuple):
        client_address, method, url, *remainder = record.args
        record.args = (client_address, method, PRIVATE_URL_PART.sub("…", str(url)), *remainder)
    return record


def install_log_redaction() -> None:
    """A record factory applies to every handler, including those of uvicorn and Celery."""
    logging.setLogRecordFactory(create_redacted_record)
    # At INFO, httpx logs each URL that a user imports.
    logging.getLogger("httpx").setLevel(logging.WARNING)
