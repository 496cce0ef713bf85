import pytest

from callstride.core.redaction import RedactedError


def test_task_exception_loses_its_message(app):
    @app.extensions["celery"].task(shared=False)
    def raise_error():
        raise ValueError("maya@northwind.example")

    with pytest.raises(RedactedError, match=r"^builtins\.ValueError$"):
        raise_error()
