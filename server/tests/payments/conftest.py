import pytest

from tests.support.processor import FaultyProcessor, start_failing_servers


@pytest.fixture(scope="session")
def failing_clients():
    with start_failing_servers() as clients:
        yield clients


@pytest.fixture
def processor(adapters, failing_clients, monkeypatch):
    faulty_processor = FaultyProcessor(adapters.payment_processor, failing_clients)
    monkeypatch.setattr(adapters, "payment_processor", faulty_processor)
    return faulty_processor
