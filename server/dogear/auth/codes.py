"""Six-digit sign-in codes."""

import hmac
import secrets
import unicodedata
from datetime import timedelta

from sqlalchemy import func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dogear.auth.models import SignInCode
from dogear.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5


def hash_code(settings: Settings, email: str, code: str) -> str:
    """Keyed, because a plain hash of six digits is reversed by trying them all."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"sign-in code:{email}:{code}".encode(), "sha256").hex()


def extract_digits(text: str) -> str:
    """Return the digits of `text` in ASCII, whatever their script and separators."""
    return "".join(str(unicodedata.decimal(char)) for char in text if char.isdecimal())


def create_code(session: Session, settings: Settings, email: str) -> str:
    """Return a new code for `email`, which replaces any earlier one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_code(settings, email, code),
        "attempt_count": 0,
        "expires_at": func.now() + CODE_LIFETIME,
    }
    session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    return code


def consume_code(session: Session, settings: Settings, email: str, code: str) -> bool:
    """Count one attempt and return whether `code` is valid. The caller commits in either case."""
    # The UPDATE locks the row, so concurrent attempts are counted one at a time.
    stored_code = session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > func.now(),
            SignInCode.attempt_count < MAX_ATTEMPTS,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode)
    )
    code_hash = hash_code(settings, email, extract_digits(code))
    if stored_code is None or not hmac.compare_digest(stored_code.code_hash, code_hash):
        return False
    session.delete(stored_code)
    return True
