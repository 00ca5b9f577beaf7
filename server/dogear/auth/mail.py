"""The message that carries a sign-in code, and its delivery over SMTP."""

import asyncio
import logging
from datetime import timedelta
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib
from jinja2 import Environment, PackageLoader, select_autoescape

from dogear.auth.codes import CODE_LIFETIME
from dogear.auth.errors import EmailRefusedError, MailUnavailableError
from dogear.settings import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10

templates = Environment(loader=PackageLoader("dogear.auth"), autoescape=select_autoescape())


def create_code_message(mail_from: str, email: str, code: str) -> EmailMessage:
    sender = Address("Dogear", *mail_from.split("@"))
    message = EmailMessage()
    message["From"] = sender
    message["To"] = Address("", *email.split("@"))
    message["Subject"] = f"{code} is your Dogear sign-in code"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message["Auto-Submitted"] = "auto-generated"

    context = {"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)}
    message.set_content(templates.get_template("sign_in_code.txt").render(context))
    message.add_alternative(templates.get_template("sign_in_code.html").render(context), "html")
    return message


async def send_code_message(settings: Settings, email: str, code: str) -> None:
    password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
    try:
        async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                create_code_message(settings.mail_from, email, code),
                recipients=[email],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
            )
    except aiosmtplib.SMTPRecipientsRefused as error:
        raise EmailRefusedError("The mail server refused the address in `email`.") from error
    except (aiosmtplib.SMTPException, OSError) as error:
        # A server's reply can quote the subject, which holds the code.
        reason = error.code if isinstance(error, aiosmtplib.SMTPResponseException) else error
        logger.error("SMTP delivery through %s failed: %r", settings.smtp_host, reason)
        raise MailUnavailableError("The sign-in code could not be sent.") from error
