from dogear.errors import ApiError


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class AccountDeletedError(UnauthorizedError):
    code = "account_deleted"
