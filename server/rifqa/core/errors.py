"""Errors that services raise. The app translates `code`; `message` is for developers."""

from typing import Any


class ApiError(Exception):
    status = 400

    def __init__(self, code: str, message: str, **details: Any) -> None:
        """`details` holds JSON values that the app interpolates into its translation of `code`."""
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class UnauthorizedError(ApiError):
    status = 401


class ForbiddenError(ApiError):
    status = 403


class NotFoundError(ApiError):
    status = 404

    def __init__(self) -> None:
        super().__init__("not_found", "The record does not exist or belongs to another user.")


class ConflictError(ApiError):
    status = 409


class InvalidFieldError(ApiError):
    status = 422

    def __init__(self, field: str, field_code: str, limit: float | None = None) -> None:
        """`field` is the camelCase name in the request."""
        super().__init__("invalid_input", f"Invalid value for {field}: {field_code}.")
        self.field = field
        self.field_code = field_code
        self.limit = limit


class RateLimitError(ApiError):
    status = 429


class UnavailableError(ApiError):
    status = 503
