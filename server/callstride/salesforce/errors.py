from callstride.salesforce.models import ErrorCode


class SalesforceError(Exception):
    """A failure that ends a sync or an authorization. `message` holds no token or record data."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code: ErrorCode = code
