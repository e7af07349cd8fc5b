"""A table of status transitions, and the history that applying them leaves."""

from collections.abc import Callable, Collection, Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, Generic, Protocol, TypeVar
from uuid import UUID

from sqlalchemy import Identity, select
from sqlalchemy.orm import Mapped, mapped_column

from rifqa.core.database import Record, db
from rifqa.core.errors import ConflictError


class Actor(StrEnum):
    OWNER = "owner"
    PROVIDER = "provider"
    COURIER = "courier"
    MODERATOR = "moderator"
    SYSTEM = "system"


class StatusChange(Record):
    __tablename__ = "status_changes"

    subject_id: Mapped[UUID] = mapped_column(index=True)
    sequence: Mapped[int] = mapped_column(Identity())
    action: Mapped[str]
    status: Mapped[str]
    actor: Mapped[Actor]
    reason: Mapped[str | None]


class Subject(Protocol):
    id: Any
    status: Any


SubjectT = TypeVar("SubjectT", bound=Subject)
ActionT = TypeVar("ActionT", bound=StrEnum)


@dataclass(frozen=True)
class Transition(Generic[SubjectT]):
    sources: Collection[StrEnum]
    target: StrEnum
    actors: Collection[Actor]
    guard: Callable[[SubjectT], bool] | None = None

    def is_allowed(self, subject: SubjectT, actor: Actor) -> bool:
        return (
            subject.status in self.sources
            and actor in self.actors
            and (self.guard is None or self.guard(subject))
        )


@dataclass(frozen=True)
class StateMachine(Generic[SubjectT, ActionT]):
    transitions: Mapping[ActionT, Transition[SubjectT]]

    def is_allowed(self, subject: SubjectT, action: ActionT, actor: Actor) -> bool:
        return self.transitions[action].is_allowed(subject, actor)

    def list_allowed_actions(self, subject: SubjectT, actor: Actor) -> list[ActionT]:
        return [action for action in self.transitions if self.is_allowed(subject, action, actor)]

    def apply(
        self, subject: SubjectT, action: ActionT, actor: Actor, reason: str | None = None
    ) -> None:
        """Change and record the status of `subject`, whose row the caller has locked."""
        if not self.is_allowed(subject, action, actor):
            raise ConflictError(
                "action_not_allowed",
                f"Action {action} is not allowed for actor {actor} in status {subject.status}.",
            )
        subject.status = self.transitions[action].target
        db.session.add(
            StatusChange(
                subject_id=subject.id,
                action=action,
                status=subject.status,
                actor=actor,
                reason=reason,
            )
        )


def list_status_changes(subject_id: UUID) -> Sequence[StatusChange]:
    return db.session.scalars(
        select(StatusChange)
        .where(StatusChange.subject_id == subject_id)
        .order_by(StatusChange.sequence)
    ).all()
