from dogear.errors import ApiError


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class AccountDeletedError(UnauthorizedError):
    code = "account_deleted"


class InvalidCodeError(ApiError):
    code = "invalid_code"


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"


class EmailRefusedError(ApiError):
    status_code = 422
    code = "email_refused"


class InvalidIdentityTokenError(ApiError):
    code = "invalid_identity_token"


class EmailNotVerifiedError(ApiError):
    status_code = 403
    code = "email_not_verified"


class IdentityProviderUnavailableError(ApiError):
    status_code = 503
    code = "identity_provider_unavailable"
