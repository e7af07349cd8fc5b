"""The row type of the access table."""

import re
from dataclasses import dataclass, field
from typing import Any

from tests.security.actors import SIGNED_OUT, Actor


@dataclass
class Rule:
    """A valid request, and the actors for whom it succeeds. `{name}` is a key of Records.values."""

    request: str
    allowed: list[Actor]
    body: Any = None
    query: dict[str, Any] = field(default_factory=dict)
    # The status of each refusal that differs from the default in `get_expected_outcome`.
    refusals: dict[Actor, int] = field(default_factory=dict)

    def __str__(self):
        return self.request

    @property
    def operation(self):
        return normalize_operation(self.request)

    def get_expected_outcome(self, actor):
        """Return "success", 401 without a token, 404 for a stranger, or 403 for another role."""
        if actor in self.allowed:
            return "success"
        if actor in self.refusals:
            return self.refusals[actor]
        if actor == SIGNED_OUT:
            return 401
        return 404 if actor.role in {allowed.role for allowed in self.allowed} else 403


def normalize_operation(request):
    """Remove the names from "GET /pets/{id}", "GET /pets/{pet}" or "GET /pets/<uuid:id>"."""
    return re.sub(r"\{\w+\}|<[\w:]+>", "{}", request)


def refuse_with(status, *actors):
    return dict.fromkeys(actors, status)
