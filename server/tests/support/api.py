from concurrent.futures import ThreadPoolExecutor
from functools import partialmethod
from threading import Barrier

from flask import current_app

from rifqa.accounts.service import create_session
from rifqa.core.database import commit


class ApiClient:
    """Calls the API as `user`, or signed out. Each request has its own database session."""

    def __init__(self, user=None, language="en"):
        self.app = current_app._get_current_object()
        self.user = user
        self.token = user and create_session(user)
        self.language = language
        commit()

    def send(self, method, path, json=None, *, query=None, headers=None, **options):
        default_headers = {"Accept-Language": self.language}
        if self.token:
            default_headers["Authorization"] = f"Bearer {self.token}"
        if json is not None:
            options["json"] = json
        with self.app.app_context():
            return self.app.test_client().open(
                path,
                method=method,
                query_string=query,
                headers=default_headers | (headers or {}),
                **options,
            )

    get = partialmethod(send, "GET")
    post = partialmethod(send, "POST")
    put = partialmethod(send, "PUT")
    patch = partialmethod(send, "PATCH")
    delete = partialmethod(send, "DELETE")

    def list_all_pages(self, path, **query):
        page = self.get(path, query=query).json
        items = page["items"]
        while page["nextCursor"]:
            page = self.get(path, query=query | {"cursor": page["nextCursor"]}).json
            items += page["items"]
        return items


def get_error(response):
    return response.status_code, response.json["code"]


def run_concurrently(functions):
    """Start `functions` at once, each with its own thread and connection. Return their results."""
    app = current_app._get_current_object()
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        with app.app_context():
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def run_job(task, *args):
    """Run a Celery task in this process, with its own session as in the worker."""
    with current_app.app_context():
        task(*args)
