from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

MAX_INPUT_LENGTH = 320


def normalize_email(text: str) -> str:
    """Return the address in `text` in lower case with an ASCII domain, or raise ValueError."""
    # test_environment skips the DNS lookup and admits the reserved .test domain.
    address = validate_email(text.strip(), test_environment=True)
    if "=?" in address.local_part:
        # Some mail servers decode an RFC 2047 encoded word and deliver to another mailbox.
        raise ValueError('The part before the @-sign must not contain "=?".')
    return f"{address.local_part}@{address.ascii_domain}".lower()


EmailAddress = Annotated[str, Field(max_length=MAX_INPUT_LENGTH), AfterValidator(normalize_email)]
